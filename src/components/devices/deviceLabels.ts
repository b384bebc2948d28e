import {isBatteryLow} from '../../domain/coaching/warnings';
import type {DeviceKind, Foot} from '../../domain/model/device';
import {MISSING_VALUE} from '../../domain/units/format';
import type {DevicesState} from '../../store/devicesSlice';
import type {IconName} from '../Icon';

export const FOOT_NAMES: Record<Foot, string> = {left: 'Left', right: 'Right'};

export const DEVICE_ICONS: Record<DeviceKind, IconName> = {
  insoleLeft: 'shoe-prints',
  insoleRight: 'shoe-prints',
  hrStrap: 'heart-pulse',
};

export function formatBattery(batteryPct: number | null): string {
  return batteryPct === null ? MISSING_VALUE : `${batteryPct}%`;
}

/** Returns "your right insole" or "both insoles". */
export function formatInsoleNames(feet: readonly Foot[]): string {
  return feet.length === 1 ? `your ${feet[0]} insole` : 'both insoles';
}

/** Returns "Pair right insole" or "Pair insoles". */
export function formatPairLabel(feet: readonly Foot[]): string {
  return feet.length === 1 ? `Pair ${feet[0]} insole` : 'Pair insoles';
}

export function describeInsoleBatteries({byKind}: DevicesState): {
  label: string;
  spokenLabel: string;
  isLow: boolean;
} {
  const batteriesPct = [byKind.insoleLeft, byKind.insoleRight].map(
    ({device}) => device?.batteryPct ?? null,
  );
  const [left, right] = batteriesPct.map(formatBattery);
  return {
    label: `L ${left} · R ${right}`,
    spokenLabel: `Battery: left ${left}, right ${right}`,
    isLow: batteriesPct.some(isBatteryLow),
  };
}
