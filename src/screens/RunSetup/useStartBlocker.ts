import {
  findStartBlocker,
  type InsoleState,
  type StartBlocker,
} from '../../domain/coaching/startBlocker';
import type {RunType} from '../../domain/model/run';
import type {DeviceStatus} from '../../store/devicesSlice';
import {useAccountSelector} from '../../store/hooks';

function getInsoleState({device, link}: DeviceStatus): InsoleState {
  if (device === null) {
    return 'unpaired';
  }
  return link === 'connected' ? 'connected' : 'disconnected';
}

export function useStartBlocker(runType: RunType): StartBlocker | null {
  const left = useAccountSelector(state => getInsoleState(state.devices.byKind.insoleLeft));
  const right = useAccountSelector(state => getInsoleState(state.devices.byKind.insoleRight));
  const bluetoothState = useAccountSelector(state => state.devices.bluetoothState);
  const isGpsReady = useAccountSelector(state => state.location.status === 'ready');
  const isBluetoothUsable = bluetoothState === 'on' || bluetoothState === 'unknown';
  return findStartBlocker({runType, insoles: {left, right}, isBluetoothUsable, isGpsReady});
}
