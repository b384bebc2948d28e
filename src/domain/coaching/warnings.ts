import type {Cue} from '../model/cue';
import {DEVICE_NAMES, type DeviceKind, type Foot, INSOLE_BY_FOOT} from '../model/device';
import type {RunType} from '../model/run';

/** A battery at or under this level gets one warning per run. */
const LOW_BATTERY_PCT = 10;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct <= LOW_BATTERY_PCT;
}

function createWarning(code: string, title: string, detail: string, spokenDetail = ''): Cue {
  return {type: 'warning', code, title, detail, speechText: `${title}. ${spokenDetail}`.trim()};
}

export function createInsoleDisconnectedCue(foot: Foot): Cue {
  return createWarning(
    'insoleDisconnected',
    `${DEVICE_NAMES[INSOLE_BY_FOOT[foot]]} disconnected`,
    'Still recording. Reconnecting…',
    'Still recording.',
  );
}

export function createBothInsolesDisconnectedCue(runType: RunType): Cue {
  const detail = runType === 'outdoor' ? 'Still recording with GPS.' : 'Only time counts for now.';
  return createWarning('insoleDisconnected', 'Both insoles disconnected', detail, detail);
}

export function createInsoleReconnectedCue(foot: Foot): Cue {
  return createWarning(
    'insoleReconnected',
    `${DEVICE_NAMES[INSOLE_BY_FOOT[foot]]} reconnected`,
    'Its steps count again.',
  );
}

export function createStrapDisconnectedCue(): Cue {
  return createWarning(
    'strapDisconnected',
    'Heart-rate strap disconnected',
    'Still recording. Reconnecting…',
  );
}

export function createStrapReconnectedCue(): Cue {
  return createWarning('strapReconnected', 'Heart-rate strap reconnected', 'Heart rate is back.');
}

export function createBatteryLowCue(kind: DeviceKind, batteryPct: number): Cue {
  return createWarning(
    'batteryLow',
    `${DEVICE_NAMES[kind]} battery low`,
    `${batteryPct}% left. Charge it after this run.`,
    `${batteryPct} percent left.`,
  );
}

export function createStorageFailureCue(): Cue {
  const detail = 'Still recording. Free up some space.';
  return createWarning('storageFailed', 'Your phone can’t save', detail, detail);
}

export function createLocationRevokedCue(): Cue {
  const detail = 'Your steps measure the distance.';
  return createWarning('locationRevoked', 'Location is off', detail, detail);
}
