import {computeSum} from '../arithmetic';
import type {Lap, Run, RunPause} from '../model/run';
import type {Sample} from '../model/sample';

export interface ExportSource {
  run: Run;
  /** With any treadmill correction. */
  samples: readonly Sample[];
  laps: readonly Lap[];
  pauses: readonly RunPause[];
}

export interface TrackPoint {
  /** ISO 8601, in UTC. */
  time: string;
  distanceM: number;
  /** Supplies the position and the readings. */
  sample: Sample;
}

/** Sample times are whole seconds, so a pause counts from the sample before it. */
function computePausedS(pauses: readonly RunPause[], t: number): number {
  return Math.round(
    computeSum(pauses.filter(pause => Math.floor(pause.t) < t).map(pause => pause.durationS)),
  );
}

function formatTime(run: Run, elapsedS: number): string {
  const startedAtS = Math.floor(Date.parse(run.startedAt) / 1000);
  return new Date(1000 * (startedAtS + elapsedS)).toISOString().replace('.000Z', 'Z');
}

/** Returns the real time of sample `t`, which includes the pauses before it. */
export function formatSampleTime({run, pauses}: ExportSource, t: number): string {
  return formatTime(run, t + computePausedS(pauses, t));
}

/** Returns the real time at which the second after sample `t` began: after a pause at `t`. */
export function formatResumeTime({run, pauses}: ExportSource, t: number): string {
  return formatTime(run, t + computePausedS(pauses, t + 1));
}

/**
 * Returns one segment for each interval between pauses. A sample marks the end of its second, so
 * each segment opens with an extra point; the segments then add up to the run's time and distance.
 */
export function createTrackSegments(source: ExportSource): TrackPoint[][] {
  const {samples, pauses} = source;
  const segments: TrackPoint[][] = [];
  let previousPausedS: number | null = null;
  samples.forEach((sample, index) => {
    const pausedS = computePausedS(pauses, sample.t);
    if (pausedS !== previousPausedS) {
      const time = formatResumeTime(source, sample.t - 1);
      segments.push([{time, distanceM: samples[index - 1]?.distanceM ?? 0, sample}]);
      previousPausedS = pausedS;
    }
    const time = formatTime(source.run, sample.t + pausedS);
    segments[segments.length - 1].push({time, distanceM: sample.distanceM, sample});
  });
  return segments;
}

/** TCX and GPX count the steps of one foot, as an integer up to 254. */
export function convertToOneFootCadence(cadenceSpm: number | null): number | null {
  return cadenceSpm === null ? null : Math.min(254, Math.round(cadenceSpm / 2));
}

/** TCX and GPX store heart rate as an integer up to 255. */
export function convertToHeartRateByte(bpm: number | null): number | null {
  return bpm === null ? null : Math.min(255, Math.round(bpm));
}
