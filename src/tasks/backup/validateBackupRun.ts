import * as z from 'zod/mini';
import type {BackupRun} from '../../database/backupFile';
import type {RunAnalysis} from '../../domain/analysis/runAnalysis';
import {getLocalDate} from '../../domain/calendar/localDate';
import type {PaceResult} from '../../domain/coaching/paceResult';
import {calibrationEvidenceSchema} from '../../domain/distance/evidence';
import type {FormTargets, RunPause} from '../../domain/model/run';
import type {TechniqueTotals} from '../../domain/technique/totals';

// The tables' constraints check each column's type. These schemas check the dates and the JSON.

const number = z.number();
const nullableNumber = z.nullable(number);

const runSchema = z
  .object({
    startedAt: z.iso.datetime(),
    endedAt: z.iso.datetime(),
    utcOffsetMinutes: number,
    localDate: z.string(),
    distanceM: number,
    movingS: number,
    heightCm: number.check(z.positive()),
  })
  .check(
    z.refine(
      run => run.localDate === getLocalDate(Date.parse(run.startedAt), run.utcOffsetMinutes),
    ),
  );

const weightedSumSchema = z.object({sum: number, stepCount: number});

const footTotalsSchema = z.object({
  strikeCounts: z.object({heel: number, mid: number, fore: number}),
  contactSumMs: number,
  pronationSumDeg: number,
});

const techniqueSchema: z.ZodMiniType<TechniqueTotals> = z.object({
  sampledDistanceM: number,
  cadenceSpm: weightedSumSchema,
  stepLengthCm: weightedSumSchema,
  balanceLeftPct: weightedSumSchema,
  left: footTotalsSchema,
  right: footTotalsSchema,
});

const chartSchema = z.array(z.object({distanceM: number, value: nullableNumber}));

const footChangeSchema = z.object({
  contactMs: nullableNumber,
  pronationDeg: nullableNumber,
  heelStrikePct: nullableNumber,
});

const analysisSchema: z.ZodMiniType<RunAnalysis> = z.object({
  charts: z.object({paceSPerKm: chartSchema, cadenceSpm: chartSchema, hr: chartSchema}),
  heartRateHistogram: z.array(z.object({bpm: number, durationS: number})),
  formDrift: z.object({
    cadenceSpm: nullableNumber,
    left: footChangeSchema,
    right: footChangeSchema,
  }),
  gpsGapDistanceM: number,
  hasRoute: z.boolean(),
});

const paceResultSchema: z.ZodMiniType<PaceResult> = z.object({
  result: z.enum(['met', 'missed']),
  outcome: z.enum(['onTarget', 'tooFast', 'tooSlow', 'tooShort']),
  differenceS: nullableNumber,
  averagePaceSPerKm: nullableNumber,
  finishTimeS: nullableNumber,
  onTargetPct: nullableNumber,
});

const formTargetsSchema: z.ZodMiniType<FormTargets | null> = z.nullable(
  z.object({cadenceSpm: number, stepLengthCm: number}),
);

const lapTimesSchema = z.array(number);

const pausesSchema: z.ZodMiniType<RunPause[]> = z.array(z.object({t: number, durationS: number}));

/** Throws when the app could not read `backupRun` after a restore. */
export function validateBackupRun(backupRun: BackupRun): void {
  const {run, recording, analysisJson, resultJson} = backupRun;
  runSchema.parse(run);
  techniqueSchema.parse(JSON.parse(run.techniqueJson ?? 'null'));
  analysisSchema.parse(JSON.parse(analysisJson));
  formTargetsSchema.parse(JSON.parse(recording.formTargetsJson));
  lapTimesSchema.parse(JSON.parse(recording.lapTimesJson));
  pausesSchema.parse(JSON.parse(recording.pausesJson));
  calibrationEvidenceSchema.parse(JSON.parse(recording.evidenceJson));
  if (resultJson !== null) {
    paceResultSchema.parse(JSON.parse(resultJson));
  }
}
