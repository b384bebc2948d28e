import {
  findStartBlocker,
  type InsoleState,
  type StartBlocker,
} from '../../domain/coaching/startBlocker';
import type {RunType} from '../../domain/model/run';
import {selectIsBluetoothUsable, type DeviceStatus} from '../../store/devicesSlice';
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
  const isBluetoothUsable = useAccountSelector(state => selectIsBluetoothUsable(state.devices));
  const isGpsReady = useAccountSelector(state => state.location.status === 'ready');

  return findStartBlocker({runType, insoles: {left, right}, isBluetoothUsable, isGpsReady});
}
