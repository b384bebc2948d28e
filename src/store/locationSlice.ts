import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LocationFailure} from '../services/locationSource';
import type {PermissionStatus} from '../services/permissions';

interface LocationState {
  /** Null until it has been checked. */
  permission: PermissionStatus | null;
  /** `ready`: a fresh fix passes the accuracy gate. `idle`: nothing is watching, or no permission. */
  status: 'idle' | 'searching' | 'ready';
  /** Of the latest fresh fix, in whole metres; also while `searching`. */
  accuracyM: number | null;
  failure: LocationFailure | null;
  /** True once the watch is 60 s old. */
  canStartAnyway: boolean;
}

const initialState: LocationState = {
  permission: null,
  status: 'idle',
  accuracyM: null,
  failure: null,
  canStartAnyway: false,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    locationChanged(state, action: PayloadAction<Partial<LocationState>>) {
      // Immer keeps the state's identity when every value is unchanged.
      Object.assign(state, action.payload);
    },
  },
});

export const {locationChanged} = locationSlice.actions;
