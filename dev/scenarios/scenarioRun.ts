import type {PaceGoal, RunType} from '../../src/domain/model/run';
import type {RunSegment} from '../simulator/runPlan';
import type {RunningForm} from '../simulator/runningForm';

/**
 * `steady`: one pace. `tempo`: one pace, but for a slow start and a hill. `rolling`: a pace that
 * follows hills. `intervals`: fast and slow parts, each a lap. `city`: traffic lights, and a
 * stretch without GPS.
 */
type Workout = 'steady' | 'tempo' | 'rolling' | 'intervals' | 'city';

export interface ScenarioRun {
  daysAgo: number;
  /** Local time; 7.5 is 07:30. */
  startHour: number;
  runType: RunType;
  workout: Workout;
  distanceKm: number;
  paceSPerKm: number;
  form: RunningForm;
  fatiguePerHour: number;
  hasHeartRate: boolean;
  goal: PaceGoal | null;
  title?: string;
  notes?: string;
}

/** The share of the distance, and the pace as a multiple of the run's, of each part. */
const PARTS_BY_WORKOUT: Record<Workout, Array<[share: number, paceFactor: number]>> = {
  steady: [[1, 1]],
  tempo: [
    [0.08, 1.05],
    [0.4, 0.99],
    [0.1, 1.045],
    [0.42, 0.985],
  ],
  rolling: [
    [0.1, 1.07],
    [0.2, 1],
    [0.12, 1.06],
    [0.13, 0.95],
    [0.2, 1],
    [0.1, 1.04],
    [0.15, 0.93],
  ],
  intervals: [
    [0.2, 1.1],
    [0.16, 0.85],
    [0.06, 1.25],
    [0.16, 0.84],
    [0.06, 1.25],
    [0.16, 0.83],
    [0.2, 1.13],
  ],
  city: [
    [0.25, 1.02],
    [0.3, 0.99],
    [0.08, 1],
    [0.37, 0.99],
  ],
};

const TRAFFIC_LIGHT_WAIT_S = 25;
const UNDERPASS_PART_INDEX = 2;

export function listSegments(run: ScenarioRun): RunSegment[] {
  const {workout, form, fatiguePerHour} = run;
  return PARTS_BY_WORKOUT[workout].flatMap(([share, paceFactor], index): RunSegment[] => {
    const paceSPerKm = run.paceSPerKm * paceFactor;
    const segment: RunSegment = {
      durationS: Math.round(share * run.distanceKm * paceSPerKm),
      paceSPerKm,
      paceDriftPct: workout === 'steady' || workout === 'tempo' ? 1 : 1.8,
      heartRateBpm: run.hasHeartRate ? 'auto' : null,
      gpsQuality: workout === 'city' && index === UNDERPASS_PART_INDEX ? 'none' : 'good',
      form,
      fatiguePerHour,
    };
    return workout === 'city' && index < UNDERPASS_PART_INDEX
      ? [segment, {durationS: TRAFFIC_LIGHT_WAIT_S, paceSPerKm: null}]
      : [segment];
  });
}

/** The runner presses Lap after each part of an interval workout but the last. */
export function listLapTimesS(run: ScenarioRun): number[] {
  let endS = 0;
  const lappedSegments = run.workout === 'intervals' ? listSegments(run).slice(0, -1) : [];
  return lappedSegments.map(segment => (endS += segment.durationS));
}
