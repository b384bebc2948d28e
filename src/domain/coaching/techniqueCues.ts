import type {Cue} from '../model/cue';
import type {Sample} from '../model/sample';
import {findPronationAsymmetry} from '../technique/asymmetry';
import {computeTechniqueAverages, type FormMetrics} from '../technique/averages';
import {computeExpectedStepLengthCm} from '../technique/expectedForm';
import {
  computeFormPenalty,
  FORM_PENALTY_CODES,
  type FormPenaltyCode,
} from '../technique/formPenalties';
import {computeTechniqueTotals, countFootSteps, isRunningSample} from '../technique/totals';
import {isRunningPace} from '../units/pace';

const HOLD_S = 60;
const SAME_CODE_INTERVAL_S = 300;
const MAX_CUE_COUNT_PER_CODE = 3;

/** A reminder follows any technique cue by at least this, so that several faults do not cluster. */
const REMINDER_INTERVAL_S = 180;

/** The same window as the sample's other gait metrics. */
const STRIKE_WINDOW_S = 10;

interface CodeState {
  heldS: number;
  cueCount: number;
  announcedAtS: number;
}

function computeHeelStrikePct(samples: readonly Sample[]): number | null {
  let heelCount = 0;
  let stepCount = 0;
  for (const {left, right} of samples) {
    heelCount += (left?.strikeCounts.heel ?? 0) + (right?.strikeCounts.heel ?? 0);
    stepCount += (left ? countFootSteps(left) : 0) + (right ? countFootSteps(right) : 0);
  }
  return stepCount === 0 ? null : (100 * heelCount) / stepCount;
}

function computeFormMetrics(window: readonly Sample[], heightCm: number): FormMetrics {
  const {cadenceSpm, pronationDeg, balanceLeftPct, stepLengthCm, paceSPerKm} =
    window[window.length - 1];
  return {
    cadenceSpm,
    pronationDeg,
    balanceLeftPct,
    heelStrikePct: computeHeelStrikePct(window),
    stepLengthPctOfExpected:
      stepLengthCm !== null && isRunningPace(paceSPerKm)
        ? (100 * stepLengthCm) / computeExpectedStepLengthCm(1000 / paceSPerKm, heightCm)
        : null,
  };
}

function describeFault(
  code: FormPenaltyCode,
  window: readonly Sample[],
  heightCm: number,
): Pick<Cue, 'title' | 'detail'> {
  const run = {technique: computeTechniqueTotals(window), distanceM: 0, movingS: 0};
  const averages = computeTechniqueAverages([run], heightCm);
  switch (code) {
    case 'balance': {
      const foot = (averages.balanceLeftPct ?? 50) > 50 ? 'left' : 'right';
      return {title: 'Even out your stride', detail: `Lift your ${foot} foot a little sooner`};
    }
    case 'pronation': {
      const foot = findPronationAsymmetry(averages)?.foot;
      return foot
        ? {title: `Your ${foot} foot is rolling in`, detail: 'Point that knee straight ahead'}
        : {title: 'Your feet are rolling in', detail: 'Point your knees straight ahead'};
    }
    case 'overstride':
      return {title: 'Shorten your steps', detail: 'Land with your foot under your hips'};
    case 'cadence':
      return {title: 'Your cadence is low', detail: 'Take quicker, lighter steps'};
  }
}

/** Announces a form metric that has stayed past its Running Health threshold. */
export class TechniqueCueTracker {
  private readonly window: Sample[] = [];
  private readonly states = new Map<FormPenaltyCode, CodeState>(
    FORM_PENALTY_CODES.map(code => [code, {heldS: 0, cueCount: 0, announcedAtS: -Infinity}]),
  );
  private announcedAtS = -Infinity;

  /** Walking and standing neither count towards the 60 s nor reset them. */
  addSample(
    sample: Sample,
    {heightCm, minIntervalS}: {heightCm: number; minIntervalS: number},
  ): Cue | null {
    if (!isRunningSample(sample)) {
      return null;
    }
    this.window.push(sample);
    if (this.window.length > STRIKE_WINDOW_S) {
      this.window.shift();
    }
    const metrics = computeFormMetrics(this.window, heightCm);
    let cue: Cue | null = null;
    this.states.forEach((state, code) => {
      state.heldS = computeFormPenalty(code, metrics) > 0 ? state.heldS + 1 : 0;
      if (cue === null && this.isDue(state, sample.t, minIntervalS)) {
        state.cueCount += 1;
        state.announcedAtS = sample.t;
        this.announcedAtS = sample.t;
        const {title, detail} = describeFault(code, this.window, heightCm);
        cue = {type: 'technique', code, title, detail, speechText: `${title}. ${detail}.`};
      }
    });
    return cue;
  }

  private isDue(state: CodeState, t: number, minIntervalS: number): boolean {
    return (
      state.heldS >= HOLD_S &&
      state.cueCount < MAX_CUE_COUNT_PER_CODE &&
      t - state.announcedAtS >= SAME_CODE_INTERVAL_S &&
      t - this.announcedAtS >= Math.max(minIntervalS, state.cueCount > 0 ? REMINDER_INTERVAL_S : 0)
    );
  }
}
