import {computeStandardDeviation} from '../arithmetic';
import {formatNumber} from '../units/format';
import {computeTechniqueAverages, type TechniqueAverages, type TechniqueRun} from './averages';
import {computeStrength, summarizeFeetChange, type Finding} from './finding';
import {formatMetric} from './metricFormat';
import {rateMetric} from './ratings';

const MIN_BASELINE_RUN_COUNT = 3;
/** About 3 minutes. The averages of a shorter run are dominated by its start. */
const MIN_STEP_COUNT = 500;
const MIN_STANDARD_DEVIATIONS = 2;

interface Comparison {
  current: TechniqueAverages;
  usual: TechniqueAverages;
  earlier: TechniqueAverages[];
}

/** Returns null when the difference is within the runner's ordinary run-to-run variation. */
function computeUnusualChange(
  {current, usual, earlier}: Comparison,
  getValue: (averages: TechniqueAverages) => number | null | undefined,
): number | null {
  const currentValue = getValue(current) ?? null;
  const usualValue = getValue(usual) ?? null;
  const earlierValues = earlier.flatMap(averages => getValue(averages) ?? []);
  if (
    currentValue === null ||
    usualValue === null ||
    earlierValues.length < MIN_BASELINE_RUN_COUNT
  ) {
    return null;
  }
  const change = currentValue - usualValue;
  const minChange = MIN_STANDARD_DEVIATIONS * computeStandardDeviation(earlierValues);
  return Math.abs(change) > minChange ? change : null;
}

/**
 * Cadence minus the expected cadence at the same speed, so that a faster run is not a change of form.
 * At one speed, cadence is inversely proportional to step length.
 */
function computeCadenceOffsetSpm(averages: TechniqueAverages): number | null {
  const {cadenceSpm, stepLengthPctOfExpected} = averages;
  return cadenceSpm === null || stepLengthPctOfExpected === null
    ? null
    : cadenceSpm * (1 - stepLengthPctOfExpected / 100);
}

function findCadenceChange(comparison: Comparison): Finding | null {
  const change = computeUnusualChange(comparison, computeCadenceOffsetSpm);
  // A treadmill distance error shifts the offset too, so the measured cadence must agree.
  const measuredChange = (comparison.current.cadenceSpm ?? 0) - (comparison.usual.cadenceSpm ?? 0);
  if (change === null || change * measuredChange <= 0) {
    return null;
  }
  const magnitude = Math.min(Math.abs(change), Math.abs(measuredChange));
  const strength = computeStrength('cadence', magnitude);
  const isLower = change < 0;
  return strength < 1
    ? null
    : {
        source: 'usual',
        metric: 'cadence',
        tone: isLower ? 'caution' : 'positive',
        title: isLower ? 'Slower steps than usual' : 'Quicker steps than usual',
        detail: `${formatNumber(magnitude)} spm ${isLower ? 'below' : 'above'} your 30-day cadence, allowing for pace.`,
        strength,
      };
}

function findPronationChange(comparison: Comparison): Finding | null {
  const feetChange = summarizeFeetChange('pronation', foot =>
    computeUnusualChange(comparison, averages => averages[foot]?.pronationDeg),
  );
  if (feetChange === null) {
    return null;
  }
  const {subject, change} = feetChange;
  const magnitude = `${formatNumber(Math.abs(change), 1)}°`;
  const isImprovement = change < 0 && rateMetric('pronation', comparison.usual) !== 'good';
  const decreaseTone = isImprovement ? 'positive' : 'neutral';
  return {
    source: 'usual',
    metric: 'pronation',
    tone: change > 0 ? 'caution' : decreaseTone,
    title: `${subject} rolled in ${change > 0 ? 'more' : 'less'} than usual`,
    detail:
      change > 0
        ? `${magnitude} above your 30-day average. Tired legs, other shoes or a sloping road can do this.`
        : `${magnitude} below your 30-day average.`,
    strength: computeStrength('pronation', change),
  };
}

function findHeelStrikeChange(comparison: Comparison): Finding | null {
  const change = computeUnusualChange(comparison, averages => averages.heelStrikePct);
  if (change === null || computeStrength('heelStrike', change) < 1) {
    return null;
  }
  const {current, usual} = comparison;
  return {
    source: 'usual',
    metric: 'heelStrike',
    tone: change > 0 && rateMetric('footStrike', current) !== 'good' ? 'caution' : 'neutral',
    title: `${change > 0 ? 'More' : 'Fewer'} heel landings than usual`,
    detail: `${formatMetric('footStrike', current).value} of your steps, against ${formatMetric('footStrike', usual).value} over 30 days.`,
    strength: computeStrength('heelStrike', change),
  };
}

function findBalanceChange(comparison: Comparison): Finding | null {
  const change = computeUnusualChange(comparison, averages => averages.balanceLeftPct);
  if (change === null || computeStrength('balance', change) < 1) {
    return null;
  }
  const {current, usual} = comparison;
  const [currentOffset, usualOffset] = [current, usual].map(
    averages => (averages.balanceLeftPct ?? 50) - 50,
  );
  const isMoreEven = Math.abs(currentOffset) < Math.abs(usualOffset);
  return {
    source: 'usual',
    metric: 'balance',
    tone: isMoreEven ? 'positive' : 'caution',
    title: isMoreEven
      ? 'A more even stride than usual'
      : `More time on your ${change > 0 ? 'left' : 'right'} foot than usual`,
    detail: `${formatMetric('balance', current).value} left to right, against ${formatMetric('balance', usual).value} over 30 days.`,
    strength: computeStrength('balance', change),
  };
}

function hasEnoughSteps(run: TechniqueRun): boolean {
  return run.technique.cadenceSpm.stepCount >= MIN_STEP_COUNT;
}

export function listUsualFormFindings(
  run: TechniqueRun,
  precedingRuns: readonly TechniqueRun[],
  heightCm: number,
): Finding[] {
  if (!hasEnoughSteps(run)) {
    return [];
  }
  const baselineRuns = precedingRuns.filter(hasEnoughSteps);
  const comparison = {
    current: computeTechniqueAverages([run], heightCm),
    usual: computeTechniqueAverages(baselineRuns, heightCm),
    earlier: baselineRuns.map(baselineRun => computeTechniqueAverages([baselineRun], heightCm)),
  };
  return [findCadenceChange, findPronationChange, findHeelStrikeChange, findBalanceChange]
    .map(findChange => findChange(comparison))
    .filter(finding => finding !== null);
}
