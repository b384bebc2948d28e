import type {Dispatch} from '@reduxjs/toolkit';
import type {CueChannel} from '../../services/cueChannel';
import {cueHidden, cueShown} from '../../store/cueSlice';

/** Shows a cue until the next one arrives or `cancel` is called. */
export function createScreenChannel(dispatch: Dispatch): CueChannel {
  return {
    isAvailable: async () => true,
    deliver: async cue => {
      dispatch(cueShown(cue));
    },
    cancel: async () => {
      dispatch(cueHidden());
    },
  };
}
