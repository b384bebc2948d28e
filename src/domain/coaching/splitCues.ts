import {START_PROGRESS, type RunProgress} from '../analysis/progress';
import {computeSplitPaceS, findSplitBoundaries} from '../analysis/splits';
import type {Cue} from '../model/cue';
import type {Units} from '../model/profile';
import {convertPaceFromUnits, METRES_PER_UNIT} from '../units/conversion';
import {formatDuration, formatPaceWithUnit} from '../units/format';
import {isDisplayablePace} from '../units/pace';
import {formatSpokenTimeGap, type GoalProgress} from './goalProgress';
import {formatSpokenPace} from './speechText';

export const SPLIT_NAMES: Record<Units, string> = {km: 'Kilometre', mi: 'Mile'};

interface CompletedSplit {
  /** Starts at 1. */
  index: number;
  units: Units;
  paceSPerKm: number;
  endS: number;
}

/** Returns the split in progress at `distanceM`. `fraction` is its completed part, from 0 to 1. */
export function getSplitProgress(
  distanceM: number,
  units: Units,
): {index: number; fraction: number; remainingM: number} {
  const unitM = METRES_PER_UNIT[units];
  const index = Math.floor(distanceM / unitM) + 1;
  const remainingM = index * unitM - distanceM;
  return {index, fraction: 1 - remainingM / unitM, remainingM};
}

/** Detects the boundaries of one unit as a run's points arrive. */
export class SplitTracker {
  private lastPoint = START_PROGRESS;
  private lastBoundary = START_PROGRESS;

  constructor(private readonly units: Units) {}

  /** Returns the latest split that ended between the previous point and `point`. */
  addPoint(point: RunProgress): CompletedSplit | null {
    let split: CompletedSplit | null = null;
    for (const boundary of findSplitBoundaries(this.lastPoint, point, this.units)) {
      const paceS = computeSplitPaceS(this.lastBoundary, boundary, this.units);
      split = {
        index: boundary.index,
        units: this.units,
        paceSPerKm: convertPaceFromUnits(paceS, this.units),
        endS: boundary.t,
      };
      this.lastBoundary = boundary;
    }
    this.lastPoint = point;
    return split;
  }
}

export function createSplitCue(split: CompletedSplit, progress: GoalProgress | null): Cue {
  const {index, units, paceSPerKm, endS} = split;
  const name = `${SPLIT_NAMES[units]} ${index}`;
  const spokenPace = isDisplayablePace(paceSPerKm) ? [formatSpokenPace(paceSPerKm, units)] : [];
  const timeGap =
    progress === null || progress.isReached ? [] : [formatSpokenTimeGap(progress.aheadS)];
  return {
    type: 'split',
    code: 'split',
    title: `${name} · ${formatPaceWithUnit(paceSPerKm, units)}`,
    detail: timeGap[0] ?? `${formatDuration(endS)} in total`,
    speechText: `${[name, ...spokenPace, ...timeGap].join('. ')}.`,
  };
}
