import {METRES_PER_DEGREE} from '../../src/domain/distance/geometry';
import type {LocationFix} from '../../src/domain/model/sample';
import {Drift, type Random} from './random';

/** `accM` is what the receiver reports, and `errorM` is its real error per axis. */
const GPS_NOISE = {
  good: {accM: 5, errorM: 1, speedErrorMps: 0.08},
  urban: {accM: 14, errorM: 7, speedErrorMps: 0.45},
  /** Too inaccurate to start a run. */
  weak: {accM: 45, errorM: 25, speedErrorMps: 1},
} as const;

export type GpsQuality = keyof typeof GPS_NOISE | 'none';

const ORIGIN = {lat: 52.5145, lon: 13.3501};
const ERROR_TIME_CONSTANT_S = 25;
const TURN_TIME_CONSTANT_S = 20;
const TURN_RATE_RAD_PER_S = 0.015;

export interface SimulatedFix extends LocationFix {
  accM: number;
  speedMps: number;
}

/** A winding route, and the fixes that a phone reports along it. */
export class SimulatedGps {
  private northM = 0;
  private eastM = 0;
  private headingRad = 0;
  private readonly turnRate: Drift;
  private readonly northError: Drift;
  private readonly eastError: Drift;

  constructor(private readonly random: Random) {
    this.turnRate = new Drift(random, TURN_TIME_CONSTANT_S);
    this.northError = new Drift(random, ERROR_TIME_CONSTANT_S);
    this.eastError = new Drift(random, ERROR_TIME_CONSTANT_S);
  }

  /** Moves for one second. Returns null when `quality` is `none`. */
  advanceSecond(speedMps: number, quality: GpsQuality): SimulatedFix | null {
    this.headingRad += this.turnRate.advanceSecond(TURN_RATE_RAD_PER_S);
    this.northM += speedMps * Math.cos(this.headingRad);
    this.eastM += speedMps * Math.sin(this.headingRad);
    if (quality === 'none') {
      return null;
    }
    const {accM, errorM, speedErrorMps} = GPS_NOISE[quality];
    const northM = this.northM + this.northError.advanceSecond(errorM);
    const eastM = this.eastM + this.eastError.advanceSecond(errorM);
    return {
      lat: ORIGIN.lat + northM / METRES_PER_DEGREE,
      lon: ORIGIN.lon + eastM / (METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
      accM: Math.round(accM * this.random.drawBetween(0.8, 1.2)),
      speedMps: Math.max(0, speedMps + this.random.drawNormal(speedErrorMps)),
      ageMs: 0,
    };
  }
}
