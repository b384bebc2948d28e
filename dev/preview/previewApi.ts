import type {Cue, CueChannelName} from '../../src/domain/model/cue';
import type {BackgroundAction} from '../../src/services/backgroundSession';
import type {PushMessage} from '../../src/services/pushGateway';
import type {ScenarioName} from '../scenarios/scenarios';
import type {SimulatorSettings} from './simulator/settings';

export interface LoggedCue extends Cue {
  channel: CueChannelName;
  /** The run's elapsed time at the start of the delivery. Null outside a run. */
  runTimeS: number | null;
}

export interface PreviewState {
  /** Null for a real sign-in. */
  scenarioName: ScenarioName | null;
  settings: SimulatorSettings;
  wallTimeMs: number;
  /** Oldest first, since the page loaded. */
  cues: LoggedCue[];
  /** The text of the run's system notification. Null when there is none. */
  notificationText: string | null;
  isScreenKeptAwake: boolean;
  systemSettingsOpenCount: number;
}

/** What the simulator panel and the end-to-end tests can do to the app's page. */
export interface PreviewApi {
  getState(): PreviewState;
  updateSettings(patch: Partial<SimulatorSettings>): void;
  /** Plays `durationS` of simulated time as fast as the app can process it. */
  advanceSeconds(durationS: number): Promise<void>;
  emitPushMessage(message: PushMessage): void;
  pressNotificationAction(action: BackgroundAction): void;
}

declare global {
  interface Window {
    /** Set once the app has rendered. */
    instep?: PreviewApi;
  }
}
