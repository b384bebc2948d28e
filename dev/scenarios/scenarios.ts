import {createDistanceGoal} from '../../src/domain/coaching/paceGoal';
import {DEVICE_KINDS, type DeviceKind} from '../../src/domain/model/device';
import type {Profile} from '../../src/domain/model/profile';
import {FORM_PRESETS} from '../simulator/runningForm';
import {DEFAULT_PROFILE} from '../simulator/simulatedRunner';
import type {ScenarioRun} from './scenarioRun';
import {createEvenWeeks, createRun, createTwelveWeeks} from './trainingLogs';

export interface Scenario {
  label: string;
  /** Null has not been through onboarding. */
  profile: Profile | null;
  pairedDevices: readonly DeviceKind[];
  /** Oldest first. */
  runs: ScenarioRun[];
  /** Still recording when the app was last closed, a few minutes ago. */
  unfinishedRun?: ScenarioRun;
}

const PAIRED_RUNNER = {profile: DEFAULT_PROFILE, pairedDevices: DEVICE_KINDS, runs: []};

const MILES_RUNS = [
  createRun(9, 8, {
    workout: 'intervals',
    hasHeartRate: true,
    title: 'Wednesday night track session with the club, three by three-quarter mile',
  }),
  createRun(6, 5, {runType: 'indoor', title: 'Donaudampfschifffahrtsgesellschaftskapitänslauf'}),
  createRun(1, 42.6, {
    title: 'Lakeside Autumn Marathon, my first one ever, with Sam pacing the second half',
    notes:
      'Gels at miles 6, 12, 17 and 22. Went out on pace and paid for the hill at mile 19.\n\nNext time: more long runs, and socks without a seam.',
    startHour: 9,
    workout: 'rolling',
    paceSPerKm: 348,
    fatiguePerHour: 0.25,
    hasHeartRate: true,
    goal: createDistanceGoal(42_195, 4 * 3600),
  }),
];

export const SCENARIOS = {
  'new-runner': {label: 'New runner', profile: null, pairedDevices: [], runs: []},
  unpaired: {...PAIRED_RUNNER, label: 'No insoles', pairedDevices: []},
  'one-insole': {...PAIRED_RUNNER, label: 'One insole', pairedDevices: ['insoleLeft']},
  'no-runs': {...PAIRED_RUNNER, label: 'No runs yet'},
  'two-runs': {
    ...PAIRED_RUNNER,
    label: 'Two runs',
    runs: [
      createRun(3, 4.2, {runType: 'indoor', startHour: 18.5, hasHeartRate: true}),
      createRun(1, 5.3, {workout: 'rolling'}),
    ],
  },
  baseline: {
    ...PAIRED_RUNNER,
    label: 'Building a baseline',
    runs: createEvenWeeks([12, 16], {workout: 'rolling'}),
  },
  history: {...PAIRED_RUNNER, label: 'Twelve weeks', runs: createTwelveWeeks()},
  overload: {...PAIRED_RUNNER, label: 'Overload', runs: createEvenWeeks([20, 20, 20, 36])},
  'low-load': {...PAIRED_RUNNER, label: 'Low load', runs: createEvenWeeks([17, 17, 17, 9])},
  'moderate-risk': {
    ...PAIRED_RUNNER,
    label: 'Moderate risk',
    runs: createEvenWeeks([8, 8, 8, 22], {form: FORM_PRESETS.fair}),
  },
  'poor-form': {
    ...PAIRED_RUNNER,
    label: 'Poor form',
    runs: createEvenWeeks([12, 13, 12, 13], {
      form: FORM_PRESETS.poor,
      workout: 'rolling',
      fatiguePerHour: 1,
    }),
  },
  'long-break': {
    ...PAIRED_RUNNER,
    label: 'Long break',
    runs: [createRun(52, 5), createRun(48, 6), createRun(45, 7.5, {workout: 'rolling'})],
  },
  miles: {
    ...PAIRED_RUNNER,
    label: 'Marathon in miles',
    profile: {...DEFAULT_PROFILE, units: 'mi'},
    runs: MILES_RUNS,
  },
  'recovered-run': {
    ...PAIRED_RUNNER,
    label: 'Recovered run',
    unfinishedRun: createRun(0, 3.4, {hasHeartRate: true}),
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Returns null when `text` is null or empty, and throws when it names no scenario. */
export function parseScenarioName(text: string | null): ScenarioName | null {
  const name = SCENARIO_NAMES.find(candidate => candidate === text) ?? null;
  if (text && name === null) {
    throw new Error(`scenario must be one of ${SCENARIO_NAMES.join(', ')}; received ${text}`);
  }
  return name;
}
