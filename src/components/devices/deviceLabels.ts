import type {DeviceKind} from '../../domain/model/device';
import {MISSING_VALUE} from '../../domain/units/format';
import type {IconName} from '../Icon';

export const DEVICE_LABELS: Record<DeviceKind, {name: string; icon: IconName}> = {
  insoleLeft: {name: 'Left tracker', icon: 'shoe-prints'},
  insoleRight: {name: 'Right tracker', icon: 'shoe-prints'},
  hrStrap: {name: 'Heart-rate strap', icon: 'heart-pulse'},
};

export function formatBattery(batteryPct: number | null): string {
  return batteryPct === null ? MISSING_VALUE : `${batteryPct}%`;
}
