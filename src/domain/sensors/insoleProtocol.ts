// The insole maker specifies the fields only. The UUIDs, byte order, codes and ranges in this
// module are assumptions, listed in docs/insole-protocol.md.
import type {Foot} from '../model/device';
import type {FootStrike} from '../model/sample';

/** A tracker advertises its foot's service, with one byte of service data: the battery level. */
export const INSOLE_SERVICE_UUIDS: Record<Foot, string> = {
  left: '7d1e0001-5b6c-4f0a-9c3e-2a8f6b41d950',
  right: '7d1e0002-5b6c-4f0a-9c3e-2a8f6b41d950',
};

/** Notifies one step frame per step, in either service. */
export const STEP_CHARACTERISTIC_UUID = '7d1e0010-5b6c-4f0a-9c3e-2a8f6b41d950';

/** Indexed by the frame's foot strike code. */
export const FOOT_STRIKES: readonly FootStrike[] = ['heel', 'mid', 'fore'];

const STEP_FRAME_BYTE_COUNT = 11;
const CONTACT_RANGE_MS = {min: 80, max: 2000};
const MAX_PRONATION_DEG = 45;

export interface StepFrame {
  /** On the tracker's own uint32 clock, which can wrap or restart. */
  timestampMs: number;
  contactMs: number;
  footStrike: FootStrike;
  /** Positive rolls inward. */
  pronationDeg: number;
  /** Decoded only: balance comes from contact time. */
  pressureBalance: number;
  batteryPct: number | null;
}

/** Returns null when `byte` is missing or above 100, which means unknown. */
export function parseBatteryPct(byte: number | undefined): number | null {
  return byte !== undefined && byte <= 100 ? byte : null;
}

/** Returns null when `bytes` is short or holds an out-of-range value. Ignores trailing bytes. */
export function parseStepFrame(bytes: Uint8Array): StepFrame | null {
  if (bytes.length < STEP_FRAME_BYTE_COUNT) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const contactMs = view.getUint16(4, true);
  const footStrike = FOOT_STRIKES[view.getUint8(6)];
  const pronationDeg = view.getInt16(7, true) / 10;
  if (
    contactMs < CONTACT_RANGE_MS.min ||
    contactMs > CONTACT_RANGE_MS.max ||
    footStrike === undefined ||
    Math.abs(pronationDeg) > MAX_PRONATION_DEG
  ) {
    return null;
  }
  return {
    timestampMs: view.getUint32(0, true),
    contactMs,
    footStrike,
    pronationDeg,
    pressureBalance: view.getUint8(9),
    batteryPct: parseBatteryPct(view.getUint8(10)),
  };
}
