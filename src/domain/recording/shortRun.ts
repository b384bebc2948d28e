import type {Sample} from '../model/sample';

const MIN_DURATION_S = 60;
const MIN_DISTANCE_M = 100;

/** A short run asks "Discard?" at finish. `lastSample` is null during the first second. */
export function isShortRun(lastSample: Pick<Sample, 't' | 'distanceM'> | null): boolean {
  return (
    lastSample === null || lastSample.t < MIN_DURATION_S || lastSample.distanceM < MIN_DISTANCE_M
  );
}
