// Bluetooth SIG Heart Rate service (0x180D) and Heart Rate Measurement characteristic (0x2A37).
export const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';
export const HEART_RATE_CHARACTERISTIC_UUID = '00002a37-0000-1000-8000-00805f9b34fb';

const UINT16_FORMAT_FLAG = 0b001;
const CONTACT_STATUS_MASK = 0b110;
const NO_CONTACT_STATUS = 0b100;

/** A larger value is a sensor fault, such as 0xFF for "invalid". */
const MAX_HEART_RATE_BPM = 250;

/** Returns null when `bytes` is short, the strap has no skin contact, or the rate is 0 or over 250. */
export function parseHeartRateBpm(bytes: Uint8Array): number | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const flags = bytes[0] ?? 0;
  const isUint16 = (flags & UINT16_FORMAT_FLAG) !== 0;
  const hasNoContact = (flags & CONTACT_STATUS_MASK) === NO_CONTACT_STATUS;
  if (hasNoContact || bytes.length < (isUint16 ? 3 : 2)) {
    return null;
  }
  const bpm = isUint16 ? view.getUint16(1, true) : view.getUint8(1);
  return bpm > 0 && bpm <= MAX_HEART_RATE_BPM ? bpm : null;
}
