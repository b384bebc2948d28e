import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Cue} from '../domain/model/cue';

interface CueState {
  /** The cue on the screen channel. */
  visibleCue: Cue | null;
  isMuted: boolean;
}

const initialState: CueState = {visibleCue: null, isMuted: false};

export const cueSlice = createSlice({
  name: 'cue',
  initialState,
  reducers: {
    cueShown(state, action: PayloadAction<Cue>) {
      state.visibleCue = action.payload;
    },
    cueHidden(state) {
      state.visibleCue = null;
    },
    muteChanged(state, action: PayloadAction<boolean>) {
      state.isMuted = action.payload;
    },
  },
});

export const {cueShown, cueHidden, muteChanged} = cueSlice.actions;
