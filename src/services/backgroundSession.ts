import type {RunType} from '../domain/model/run';
import type {Unsubscribe} from './unsubscribe';

export interface BackgroundStatus {
  runType: RunType;
  isPaused: boolean;
  /** Ready to display: "23:31 · 4.26 km". */
  text: string;
}

export type BackgroundAction = 'pause' | 'resume';

/** Keeps a run alive with the screen locked: the Android foreground service and its notification. */
export interface BackgroundSession {
  /** Starts the session, or updates it. The first call must happen while the app is visible. */
  show(status: BackgroundStatus): Promise<void>;
  stop(): Promise<void>;
  onAction(listener: (action: BackgroundAction) => void): Unsubscribe;
  /** Always false on iOS. */
  isBatteryOptimized(): Promise<boolean>;
  openBatterySettings(): Promise<void>;
}
