import {createAction, type UnknownAction} from '@reduxjs/toolkit';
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

export const liveRunChanged = createAction<LiveRun | null>('liveRun/changed');

/** A plain reducer: the action replaces the whole state every second, and needs no Immer draft. */
export function reduceLiveRun(state: LiveRun | null = null, action: UnknownAction): LiveRun | null {
  return liveRunChanged.match(action) ? action.payload : state;
}
