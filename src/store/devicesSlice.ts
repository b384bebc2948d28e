import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  FEET,
  type Foot,
  INSOLE_BY_FOOT,
  type Device,
  type DeviceKind,
} from '../domain/model/device';
import type {BluetoothState} from '../services/sensorSource';

/** `connecting` covers the first attempt only. Automatic retries stay `disconnected`, so nothing flickers. */
export type LinkState = 'disconnected' | 'connecting' | 'connected';

export interface DeviceStatus {
  /** Null when no device of this kind is paired. */
  device: Device | null;
  link: LinkState;
}

export interface DevicesState {
  /** `unknown` until a device is paired or a scan starts. */
  bluetoothState: BluetoothState;
  byKind: Record<DeviceKind, DeviceStatus>;
  /** Null during a run, which has its heart rate in `liveRun.sample`. */
  heartRateBpm: number | null;
}

const UNPAIRED: DeviceStatus = {device: null, link: 'disconnected'};

const initialState: DevicesState = {
  bluetoothState: 'unknown',
  byKind: {insoleLeft: UNPAIRED, insoleRight: UNPAIRED, hrStrap: UNPAIRED},
  heartRateBpm: null,
};

export const devicesSlice = createSlice({
  name: 'devices',
  initialState,
  reducers: {
    bluetoothStateChanged(state, action: PayloadAction<BluetoothState>) {
      state.bluetoothState = action.payload;
    },
    deviceStatusChanged(state, action: PayloadAction<DeviceStatus & {kind: DeviceKind}>) {
      const {kind, device, link} = action.payload;
      state.byKind[kind] = {device, link};
    },
    heartRateChanged(state, action: PayloadAction<number | null>) {
      state.heartRateBpm = action.payload;
    },
  },
});

export const {bluetoothStateChanged, deviceStatusChanged, heartRateChanged} = devicesSlice.actions;

export function selectUnpairedFeet({byKind}: DevicesState): Foot[] {
  return FEET.filter(foot => byKind[INSOLE_BY_FOOT[foot]].device === null);
}

/** Includes a foot that is unpaired or still connecting. */
export function selectDisconnectedFeet({byKind}: DevicesState): Foot[] {
  return FEET.filter(foot => byKind[INSOLE_BY_FOOT[foot]].link !== 'connected');
}

export function selectIsBluetoothUsable({bluetoothState}: DevicesState): boolean {
  return bluetoothState === 'on' || bluetoothState === 'unknown';
}
