import type {ComponentType} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Unsubscribe} from './unsubscribe';

export interface Connectivity {
  /** Calls `listener` with the current state, then on each change. Unknown counts as online. */
  watchOnline(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Never throws or blocks. `source` is a constant that names the failing component. */
  reportError(error: unknown, source: string): void;
}

export interface ScreenLock {
  setKeepAwake(isKeptAwake: boolean): void;
}

export interface AppInfo {
  version: string;
  apiBaseUrl: string;
}

export interface GradientProps {
  colors: string[];
  start: {x: number; y: number};
  end: {x: number; y: number};
  style: StyleProp<ViewStyle>;
}

/** A childless linear gradient. */
export type GradientComponent = ComponentType<GradientProps>;
