import {
  RunCoach,
  type CoachContext,
  type RunCoachOptions,
} from '../../src/domain/coaching/runCoach';
import type {Cue, CueType} from '../../src/domain/model/cue';
import type {FootSample, FootStrike, Sample} from '../../src/domain/model/sample';
import {computeStepLengthCm} from '../../src/domain/gait/cadence';
import {CADENCE_SPM, NO_READINGS} from './steadySamples';

export function createFootSample(strike: FootStrike, meanPronationDeg = 5): FootSample {
  const strikeCounts = {heel: 0, mid: 0, fore: 0, [strike]: 1};
  return {strikeCounts, meanContactMs: 250, meanPronationDeg};
}

/** Feeds noise-free samples of a runner with good form to a `RunCoach`, and keeps its cues. */
export class CoachedRun {
  readonly coach: RunCoach;
  readonly samples: Sample[];
  readonly cues: Array<Cue & {t: number}> = [];
  readonly context: CoachContext = {
    profile: {heightCm: 175, weightKg: 68, birthYear: 1990, maxHr: 190, units: 'km'},
    minIntervalS: 30,
    isScaleEstablished: true,
    todayYear: 2027,
  };

  constructor(options: Partial<RunCoachOptions> = {}) {
    this.coach = new RunCoach({goal: null, formTargets: null, ...options});
    this.samples = [...(options.resumeFrom ?? [])];
  }

  runFor(durationS: number, paceSPerKm: number, overrides: Partial<Sample> = {}): this {
    const speedMps = 1000 / paceSPerKm;
    const cadenceSpm = overrides.cadenceSpm ?? CADENCE_SPM;
    return this.addSamples(durationS, speedMps, {
      paceSPerKm,
      cadenceSpm,
      stepLengthCm: computeStepLengthCm(speedMps, cadenceSpm),
      footStrike: 'mid',
      pronationDeg: 5,
      balanceLeftPct: 50,
      left: createFootSample('mid'),
      right: createFootSample('mid'),
      ...overrides,
    });
  }

  standFor(durationS: number): this {
    return this.addSamples(durationS, 0, {});
  }

  /** Returns entries such as "30 tooSlow": the sample's `t` and the cue's `code`. */
  listCues(type: CueType): string[] {
    return this.cues.filter(cue => cue.type === type).map(cue => `${cue.t} ${cue.code}`);
  }

  private addSamples(durationS: number, speedMps: number, fields: Partial<Sample>): this {
    for (let index = 0; index < durationS; index++) {
      const previous = this.samples[this.samples.length - 1] ?? {t: 0, distanceM: 0, movingS: 0};
      const sample: Sample = {
        ...NO_READINGS,
        t: previous.t + 1,
        distanceM: previous.distanceM + speedMps,
        movingS: previous.movingS + (speedMps > 0 ? 1 : 0),
        ...fields,
      };
      this.samples.push(sample);
      this.cues.push(
        ...this.coach.addSample(sample, this.context).map(cue => ({...cue, t: sample.t})),
      );
    }
    return this;
  }
}
