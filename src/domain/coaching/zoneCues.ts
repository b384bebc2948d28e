import type {Cue} from '../model/cue';
import {getHeartRateZone, HEART_RATE_ZONE_NAMES, type HeartRateZone} from './heartRateZones';

const ZONE_HOLD_S = 10;

/** Announces a heart-rate zone once it has replaced the previous one for 10 consecutive seconds. */
export class ZoneCueTracker {
  private confirmedZone: HeartRateZone | null = null;
  private candidateZone: HeartRateZone | null = null;
  private heldS = 0;

  addReading(bpm: number | null, maxHr: number): Cue | null {
    if (bpm === null) {
      this.restartHold();
      return null;
    }
    const zone = getHeartRateZone(bpm, maxHr);
    this.heldS = zone === this.candidateZone ? this.heldS + 1 : 1;
    this.candidateZone = zone;
    if (this.heldS < ZONE_HOLD_S || zone === null || zone === this.confirmedZone) {
      return null;
    }
    this.confirmedZone = zone;
    return createZoneCue(zone, bpm);
  }

  restartHold(): void {
    this.heldS = 0;
  }
}

function createZoneCue(zone: HeartRateZone, bpm: number): Cue {
  return {
    type: 'hrZone',
    code: `zone${zone}`,
    title: `Heart-rate zone ${zone}`,
    detail: `${HEART_RATE_ZONE_NAMES[zone]} effort · ${Math.round(bpm)} bpm`,
    speechText: `Heart rate zone ${zone}.`,
  };
}
