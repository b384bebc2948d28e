import type {Units} from './profile';

export type RunType = 'outdoor' | 'indoor';
export type RunMode = 'free' | 'paceCoach';
export type RunState = 'recording' | 'paused' | 'finished' | 'discarded';

export interface Run {
  id: string;
  userId: string;
  type: RunType;
  mode: RunMode;
  state: RunState;
  /** ISO 8601, in UTC. */
  startedAt: string;
  endedAt: string | null;
  /** Local time minus UTC at the start: 60 in Paris in winter. */
  utcOffsetMinutes: number;
  /** The local date of the start, as YYYY-MM-DD. */
  localDate: string;
  distanceM: number;
  durationS: number;
  movingS: number;
  title: string;
  notes: string;
  load: number;
  healthSnapshot: number | null;
}

/** An ended pause. The time between a process death and the resumption counts as one. */
export interface RunPause {
  /** The recording time at which it began, in seconds. */
  t: number;
  /** Real seconds. */
  durationS: number;
}

export interface Split {
  runId: string;
  /** Starts at 1. */
  index: number;
  unit: Units;
  /** Less than one `unit` only for the last split. */
  distanceM: number;
  durationS: number;
  /** Moving seconds per `unit`. */
  paceS: number;
  cadenceSpm: number | null;
  hr: number | null;
}

export interface Lap {
  /** Starts at 1. */
  index: number;
  distanceM: number;
  durationS: number;
  paceSPerKm: number | null;
}

/** What the runner asked Pace Coach for. The distance and the time are both set or both null. */
export interface PaceGoal {
  /** Seconds per kilometre. */
  targetPaceS: number;
  targetDistanceM: number | null;
  targetTimeS: number | null;
  tolerancePct: number;
}

export interface PaceTarget extends PaceGoal {
  id: string;
  runId: string;
  result: 'met' | 'missed' | null;
}

export interface FormTargets {
  cadenceSpm: number;
  stepLengthCm: number;
}
