import type {DeviceKind} from '../../../src/domain/model/device';
import type {PermissionName, PermissionStatus} from '../../../src/services/permissions';
import type {BluetoothState} from '../../../src/services/sensorSource';
import type {FormName} from '../../simulator/runningForm';
import {DEFAULT_CONTROLS, type RunnerControls} from '../../simulator/simulatedRunner';

type PermissionSettings = Record<`${PermissionName}Permission`, PermissionStatus>;

/** The state of the simulated runner and phone. */
export interface SimulatorSettings extends Omit<RunnerControls, 'form'>, PermissionSettings {
  form: FormName;
  /** Simulated seconds per real second. At 0, time passes only in `advanceSeconds`. */
  timeSpeed: number;
  outOfRangeDevices: DeviceKind[];
  /** These advertise, but refuse connections. */
  failingDevices: DeviceKind[];
  /** Simulated time that a connection attempt takes. */
  connectDelayMs: number;
  bluetoothState: BluetoothState;
  /** What the runner answers when the app asks for a `requestable` permission. */
  permissionAnswer: 'granted' | 'denied';
  isOnline: boolean;
  isBatteryOptimized: boolean;
  isDiskFull: boolean;
  areReadsFailing: boolean;
  /** Stops the app's timers, as a locked screen does. */
  areTimersFrozen: boolean;
  areHeadphonesConnected: boolean;
  isAntPlusConnected: boolean;
}

export const DEFAULT_SIMULATOR_SETTINGS: SimulatorSettings = {
  ...DEFAULT_CONTROLS,
  form: 'good',
  timeSpeed: 1,
  outOfRangeDevices: [],
  failingDevices: [],
  connectDelayMs: 0,
  bluetoothState: 'on',
  bluetoothPermission: 'requestable',
  locationPermission: 'requestable',
  notificationsPermission: 'requestable',
  permissionAnswer: 'granted',
  isOnline: true,
  isBatteryOptimized: false,
  isDiskFull: false,
  areReadsFailing: false,
  areTimersFrozen: false,
  areHeadphonesConnected: false,
  isAntPlusConnected: false,
};
