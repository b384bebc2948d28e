import fc from 'fast-check';
import {parseHeartRateBpm} from './heartRate';

test.each([
  ['an 8-bit rate', [0x00, 150], 150],
  ['a 16-bit rate', [0x01, 150, 0], 150],
  ['skin contact', [0x06, 150], 150],
  ['unsupported contact detection', [0x02, 150], 150],
  ['energy and RR intervals', [0x1e, 150, 0x10, 0x00, 0x99, 0x01], 150],
  ['no skin contact', [0x04, 150], null],
  ['a rate of 0', [0x00, 0], null],
  ['a rate of 255', [0x00, 255], null],
  ['a truncated 16-bit rate', [0x01, 150], null],
  ['no bytes', [], null],
])('a measurement with %s (%j) gives %s', (_, bytes, expected) => {
  expect(parseHeartRateBpm(Uint8Array.from(bytes))).toBe(expected);
});

test('arbitrary bytes give null or a rate of 1-250', () => {
  const property = fc.property(fc.uint8Array({maxLength: 8}), bytes => {
    const bpm = parseHeartRateBpm(bytes);
    return bpm === null || (bpm >= 1 && bpm <= 250);
  });
  expect(fc.check(property, {seed: 1, numRuns: 3000}).counterexample).toBeNull();
});
