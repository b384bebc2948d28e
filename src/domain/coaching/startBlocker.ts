import {FEET, type Foot} from '../model/device';
import type {RunType} from '../model/run';

export type InsoleState = 'unpaired' | 'disconnected' | 'connected';

interface StartConditions {
  runType: RunType;
  insoles: Record<Foot, InsoleState>;
  isBluetoothUsable: boolean;
  isGpsReady: boolean;
}

/** Only `gps` may be overridden, by "Start anyway". */
export type StartBlocker =
  {reason: 'unpaired' | 'disconnected'; feet: Foot[]} | {reason: 'bluetooth' | 'gps'};

/** Returns the first thing that the runner must fix, or null when the run can start. */
export function findStartBlocker(conditions: StartConditions): StartBlocker | null {
  const {runType, insoles, isBluetoothUsable, isGpsReady} = conditions;
  const unpairedFeet = FEET.filter(foot => insoles[foot] === 'unpaired');
  const disconnectedFeet = FEET.filter(foot => insoles[foot] === 'disconnected');
  if (unpairedFeet.length > 0) {
    return {reason: 'unpaired', feet: unpairedFeet};
  }
  if (disconnectedFeet.length > 0) {
    return isBluetoothUsable
      ? {reason: 'disconnected', feet: disconnectedFeet}
      : {reason: 'bluetooth'};
  }
  return runType === 'outdoor' && !isGpsReady ? {reason: 'gps'} : null;
}
