import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CueSettings} from '../domain/model/cue';
import type {PaceGoal, RunMode, RunType} from '../domain/model/run';

export interface RunSetupChoice {
  type: RunType;
  mode: RunMode;
  goal: PaceGoal | null;
}

export interface Settings {
  cues: CueSettings;
  isScreenKeptOn: boolean;
  hasFinishedOnboarding: boolean;
  hasSeenBatteryGuide: boolean;
  /** ISO 8601. */
  lastBackupAt: string | null;
  lastRunSetup: RunSetupChoice | null;
}

export const DEFAULT_SETTINGS: Settings = {
  cues: {
    channels: {
      screen: true,
      speech: true,
      vibration: true,
      watch: false,
      headphones: true,
      antPlus: false,
    },
    types: {split: true, hrZone: true, pace: true, technique: true},
    minIntervalS: 30,
  },
  // A lit screen drains the battery, and stops an Apple Watch from mirroring cues.
  isScreenKeptOn: false,
  hasFinishedOnboarding: false,
  hasSeenBatteryGuide: false,
  lastBackupAt: null,
  lastRunSetup: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {settingsChanged} = settingsSlice.actions;
