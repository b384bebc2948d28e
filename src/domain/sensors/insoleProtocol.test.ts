import fc from 'fast-check';
import {parseBatteryPct, parseStepFrame} from './insoleProtocol';

const parseHex = hex => parseStepFrame(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

test('a frame is little-endian', () => {
  expect(parseHex('e8030000 fa00 01 d3ff 32 56')).toEqual({
    timestampMs: 1000,
    contactMs: 250,
    footStrike: 'mid',
    pronationDeg: -4.5,
    pressureBalance: 50,
    batteryPct: 86,
  });
});

test('bytes after the eleventh are ignored', () => {
  expect(parseHex('e8030000 fa00 01 d3ff 32 56 ffffff')).toEqual(
    parseHex('e8030000 fa00 01 d3ff 32 56'),
  );
});

test('the timestamp is unsigned', () => {
  expect(parseHex('ffffffff fa00 01 d3ff 32 56').timestampMs).toBe(2 ** 32 - 1);
});

test.each([
  ['10 bytes', 'e8030000 fa00 01 d3ff 32'],
  ['a contact time of 79 ms', 'e8030000 4f00 01 d3ff 32 56'],
  ['a contact time of 2,001 ms', 'e8030000 d107 01 d3ff 32 56'],
  ['foot strike code 3', 'e8030000 fa00 03 d3ff 32 56'],
  ['a pronation of 45.1°', 'e8030000 fa00 01 c301 32 56'],
  ['a pronation of -45.1°', 'e8030000 fa00 01 3dfe 32 56'],
])('a frame with %s is dropped', (_, hex) => {
  expect(parseHex(hex)).toBeNull();
});

test.each([
  ['e8030000 5000 00 3efe 32 00', {contactMs: 80, footStrike: 'heel', pronationDeg: -45}],
  ['e8030000 d007 02 c201 32 64', {contactMs: 2000, footStrike: 'fore', pronationDeg: 45}],
])('the limits of each range are valid: %s', (hex, expected) => {
  expect(parseHex(hex)).toMatchObject(expected);
});

test.each([
  [0, 0],
  [100, 100],
  [101, null],
  [undefined, null],
])('battery byte %s is %s', (byte, expected) => {
  expect(parseBatteryPct(byte)).toBe(expected);
});

test('arbitrary bytes give null or a frame within range', () => {
  // Mostly small bytes, so that many of the frames are valid.
  const byte = fc.oneof({arbitrary: fc.nat(2), weight: 2}, fc.nat(255));
  const isValid = bytes => {
    const frame = parseStepFrame(Uint8Array.from(bytes));
    return (
      frame === null ||
      (frame.contactMs >= 80 && frame.contactMs <= 2000 && Math.abs(frame.pronationDeg) <= 45)
    );
  };
  const property = fc.property(fc.array(byte, {maxLength: 24, size: 'max'}), isValid);
  expect(fc.check(property, {seed: 1, numRuns: 3000}).counterexample).toBeNull();
});
