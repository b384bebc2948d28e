export type Foot = 'left' | 'right';

export type DeviceKind = 'insoleLeft' | 'insoleRight' | 'hrStrap';

export const FEET: readonly Foot[] = ['left', 'right'];

export const DEVICE_KINDS: readonly DeviceKind[] = ['insoleLeft', 'insoleRight', 'hrStrap'];

export const INSOLE_BY_FOOT = {left: 'insoleLeft', right: 'insoleRight'} as const satisfies Record<
  Foot,
  DeviceKind
>;

/** A paired device. An account has at most one of each `kind`. */
export interface Device {
  id: string;
  kind: DeviceKind;
  bleId: string;
  name: string;
  firmware: string | null;
  batteryPct: number | null;
  lastSeen: string;
}

export const DEVICE_NAMES: Record<DeviceKind, string> = {
  insoleLeft: 'Left insole',
  insoleRight: 'Right insole',
  hrStrap: 'Heart-rate strap',
};
