import {type ChartAxis, computeValueAxis} from '../../../domain/analysis/chartAxis';
import type {ChartPoint} from '../../../domain/analysis/chartSeries';
import {clampValue} from '../../../domain/arithmetic';
import {getTargetBandSPerKm} from '../../../domain/coaching/paceGoal';
import type {Units} from '../../../domain/model/profile';
import {convertPaceToUnits} from '../../../domain/units/conversion';
import {formatDuration, formatNumber} from '../../../domain/units/format';
import {computePaceSPerKm} from '../../../domain/units/pace';
import type {RunSummary} from '../../../tasks/library/runSummary';
import type {ColorName} from '../../../theme';

/** One chart, with every value in the runner's units. */
export interface ChartModel {
  title: string;
  unit: string;
  color: ColorName;
  points: ChartPoint[];
  average: number | null;
  axis: ChartAxis;
  /** Pace is drawn with its lowest, and fastest, value on top. */
  isInverted: boolean;
  targetBand: number[] | null;
  formatValue: (value: number) => string;
}

export function listReadings(points: ChartPoint[]): number[] {
  return points.flatMap(({value}) => value ?? []);
}

/** Returns 0 at the bottom of the plot and 1 at its top. A value beyond the axis stays at the edge. */
export function computeHeightFraction({axis, isInverted}: ChartModel, value: number): number {
  const fraction = clampValue((value - axis.min) / (axis.max - axis.min), 0, 1);
  return isInverted ? 1 - fraction : fraction;
}

/** Leaves out a chart with fewer than two readings. */
export function listChartModels(
  {run, charts, paceTarget, technique, heartRate}: RunSummary,
  units: Units,
): ChartModel[] {
  const convertPace = (paceSPerKm: number | null): number | null =>
    paceSPerKm && convertPaceToUnits(paceSPerKm, units);
  const countDefaults = {
    isInverted: false,
    targetBand: null,
    formatValue: (value: number) => formatNumber(value),
  };
  const models: Array<Omit<ChartModel, 'axis'>> = [
    {
      title: 'Pace',
      unit: `/${units}`,
      color: 'primary',
      points: charts.paceSPerKm.map(point => ({...point, value: convertPace(point.value)})),
      average: convertPace(computePaceSPerKm(run.distanceM, run.movingS)),
      isInverted: true,
      targetBand:
        paceTarget &&
        getTargetBandSPerKm(paceTarget).map(paceSPerKm => convertPaceToUnits(paceSPerKm, units)),
      formatValue: formatDuration,
    },
    {
      ...countDefaults,
      title: 'Cadence',
      unit: 'spm',
      color: 'cadence',
      points: charts.cadenceSpm,
      average: technique.cadenceSpm,
    },
    {
      ...countDefaults,
      title: 'Heart rate',
      unit: 'bpm',
      color: 'heartRate',
      points: charts.hr,
      average: heartRate && heartRate.averageBpm,
    },
  ];
  return models
    .filter(({points}) => listReadings(points).length >= 2)
    .map(model => ({
      ...model,
      axis: computeValueAxis(listReadings(model.points), model.targetBand ?? []),
    }));
}
