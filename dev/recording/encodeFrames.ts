import type {FootStrike} from '../../src/domain/model/sample';

export interface StepFields {
  /** On the tracker's own clock; wraps at 2^32. */
  timestampMs: number;
  contactMs: number;
  footStrike: FootStrike;
  pronationDeg: number;
  batteryPct: number;
}

const FRAME_LENGTH_BYTES = 20;
const FOOT_STRIKE_CODES: Record<FootStrike, number> = {heel: 0, mid: 1, fore: 2};
const NEUTRAL_PRESSURE_BALANCE = 50;
/** Contact detection supported, contact detected, 8-bit value. */
const HEART_RATE_FLAGS = 0b110;

/** Returns the bytes that an insole sends for one step. */
export function encodeStepFrame(step: StepFields): Uint8Array {
  const view = new DataView(new ArrayBuffer(FRAME_LENGTH_BYTES));
  view.setUint32(0, Math.round(step.timestampMs), true);
  view.setUint16(4, Math.round(step.contactMs), true);
  view.setUint8(6, FOOT_STRIKE_CODES[step.footStrike]);
  view.setInt16(7, Math.round(10 * step.pronationDeg), true);
  view.setUint8(9, NEUTRAL_PRESSURE_BALANCE);
  view.setUint8(10, Math.round(step.batteryPct));
  return new Uint8Array(view.buffer);
}

/** Returns the bytes of a standard Heart Rate Measurement. */
export function encodeHeartRate(heartRateBpm: number): Uint8Array {
  return Uint8Array.of(HEART_RATE_FLAGS, Math.round(heartRateBpm));
}
