import {computeMean} from '../arithmetic';
import type {Foot} from '../model/device';
import type {FootSample, FootStrike, Sample} from '../model/sample';
import {FOOT_STRIKES} from '../sensors/insoleProtocol';
import {computeBalanceLeftPct} from './balance';
import {computeCadenceSpm} from './cadence';
import {STANDING_TIMEOUT_MS, type Step} from './step';

/** Current pace and the gait metrics cover this long. */
export const METRIC_WINDOW_S = 10;

type GaitMetrics = Pick<
  Sample,
  'cadenceSpm' | 'footStrike' | 'pronationDeg' | 'balanceLeftPct' | 'left' | 'right'
>;

/** Holds the steps of the last 10 s, and computes the gait metrics from them. */
export class GaitWindow {
  private steps: Step[] = [];
  private newSteps: Step[] = [];

  addStep(step: Step): void {
    this.steps.push(step);
    this.newSteps.push(step);
  }

  /** Removes `foot` from the rolling metrics, so that none of them shows a previous value. */
  clearFoot(foot: Foot): void {
    this.steps = this.steps.filter(step => step.foot !== foot);
  }

  closeSecond(t: number): GaitMetrics {
    const endMs = 1000 * t;
    this.steps = this.steps.filter(step => step.timeMs > endMs - 1000 * METRIC_WINDOW_S);
    const leftSteps = this.selectActiveSteps('left', endMs);
    const rightSteps = this.selectActiveSteps('right', endMs);
    const steps = leftSteps.concat(rightSteps);
    const metrics = {
      cadenceSpm: computeCadenceSpm(steps),
      footStrike: findDominantStrike(steps),
      pronationDeg: computeMean(steps.map(step => step.pronationDeg)),
      balanceLeftPct: computeBalanceLeftPct(
        computeMeanContactMs(leftSteps),
        computeMeanContactMs(rightSteps),
      ),
      left: buildFootSample(this.newSteps.filter(step => step.foot === 'left')),
      right: buildFootSample(this.newSteps.filter(step => step.foot === 'right')),
    };
    this.newSteps = [];
    return metrics;
  }

  /** Returns no steps when `foot` has not landed for 3 s. */
  private selectActiveSteps(foot: Foot, endMs: number): Step[] {
    const steps = this.steps.filter(step => step.foot === foot);
    const lastStep = steps.at(-1);
    return lastStep && endMs - lastStep.timeMs < STANDING_TIMEOUT_MS ? steps : [];
  }
}

function computeMeanContactMs(steps: readonly Step[]): number | null {
  return computeMean(steps.map(step => step.contactMs));
}

function countStrikes(steps: readonly Step[]): Record<FootStrike, number> {
  const strikeCounts = {heel: 0, mid: 0, fore: 0};
  for (const step of steps) {
    strikeCounts[step.footStrike] += 1;
  }
  return strikeCounts;
}

function findDominantStrike(steps: readonly Step[]): FootStrike | null {
  if (steps.length === 0) {
    return null;
  }
  const counts = countStrikes(steps);
  return FOOT_STRIKES.reduce((best, strike) => (counts[strike] > counts[best] ? strike : best));
}

function buildFootSample(steps: readonly Step[]): FootSample | null {
  const meanContactMs = computeMeanContactMs(steps);
  const meanPronationDeg = computeMean(steps.map(step => step.pronationDeg));
  if (meanContactMs === null || meanPronationDeg === null) {
    return null;
  }
  return {strikeCounts: countStrikes(steps), meanContactMs, meanPronationDeg};
}
