import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RunReadout} from '../domain/recording/runSampler';
import type {FormTargets, PaceGoal, RunType} from '../domain/model/run';

export interface LiveRun extends RunReadout {
  id: string;
  type: RunType;
  startedAt: string;
  goal: PaceGoal | null;
  formTargets: FormTargets | null;
  state: 'recording' | 'paused';
  /** True for a run that was loaded after the process died, until it is resumed. */
  isRecovered: boolean;
  /** True while writes fail. The unwritten samples are kept in memory and retried. */
  hasStorageFault: boolean;
  isLocationRevoked: boolean;
}

export const liveRunSlice = createSlice({
  name: 'liveRun',
  initialState: null as LiveRun | null,
  reducers: {
    // Immer skips a frozen value. Its deep freeze would otherwise run every recorded second.
    liveRunChanged: (_state, action: PayloadAction<LiveRun | null>) =>
      Object.freeze(action.payload),
  },
});

export const {liveRunChanged} = liveRunSlice.actions;
