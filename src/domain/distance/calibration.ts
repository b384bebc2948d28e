import * as z from 'zod/mini';

export const CALIBRATION_RUN_COUNT = 20;

export const calibrationEvidenceSchema = z.object({modelM: z.number(), recordedM: z.number()});

/** What one run says about the runner's step length. Opaque outside this directory. */
export type CalibrationEvidence = z.infer<typeof calibrationEvidenceSchema>;

export interface Calibration {
  scale: number | null;
}

export function createEmptyEvidence(): CalibrationEvidence {
  return {modelM: 0, recordedM: 0};
}

/** `runs` is newest first. `correctionRatio` is the typed distance over the recorded one. */
export function computeCalibration(
  runs: ReadonlyArray<{evidence: CalibrationEvidence; correctionRatio: number | null}>,
): Calibration {
  for (const {evidence, correctionRatio} of runs) {
    if (correctionRatio !== null && correctionRatio >= 0.67 && correctionRatio <= 1.5) {
      return {scale: (correctionRatio * evidence.recordedM) / evidence.modelM};
    }
  }
  return {scale: null};
}
