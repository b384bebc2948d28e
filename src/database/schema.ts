import type {Generated, Kysely} from 'kysely';
import type {Device} from '../domain/model/device';
import type {User} from '../domain/model/profile';
import type {Lap, PaceGoal, Run, Split} from '../domain/model/run';

/** Tables refer to a run by this integer, because its UUID would add half to each sample's size. */
interface RunReference {
  runKey: number;
}

interface RunsTable extends Run {
  runKey: Generated<number>;
  /** The runner's height at the start, so that a later profile edit changes no `healthSnapshot`. */
  heightCm: number;
  recordedDistanceM: number;
  correctedDistanceM: number | null;
  /** Null until the run is finished. */
  techniqueJson: string | null;
}

interface RecordingsTable extends RunReference {
  formTargetsJson: string;
  lapTimesJson: string;
  pausesJson: string;
  evidenceJson: string;
}

/** A column with the suffix `E2` or `E7` holds the `Sample` field times 10^2 or 10^7, rounded. */
export interface SampleRow {
  t: number;
  distanceM: number;
  movingS: number;
  latE7: number | null;
  lonE7: number | null;
  accE2: number | null;
  paceE2: number | null;
  cadenceE2: number | null;
  stepLengthE2: number | null;
  footStrike: number | null;
  pronationE2: number | null;
  balanceLeftE2: number | null;
  hr: number | null;
  isGpsGap: number;
  leftHeelCount: number;
  leftMidCount: number;
  leftForeCount: number;
  leftContactE2: number | null;
  leftPronationE2: number | null;
  rightHeelCount: number;
  rightMidCount: number;
  rightForeCount: number;
  rightContactE2: number | null;
  rightPronationE2: number | null;
}

export interface Tables {
  users: User & {rowKey: 1};
  devices: Device;
  runs: RunsTable;
  recordings: RecordingsTable;
  samples: RunReference & SampleRow;
  paceTargets: RunReference & PaceGoal & {id: string; resultJson: string};
  splits: RunReference & Omit<Split, 'runId'>;
  laps: RunReference & Lap;
  analyses: RunReference & {analysisJson: string};
}

/** The open database, or a transaction on it. */
export type Database = Kysely<Tables>;
