import {buildStepFrame} from '../../../dev/testing/scriptedRun';
import {StepDecoder} from './stepDecoder';

/** Decodes [timestampMs, arrivalMs, contactMs?] triples, and returns the last result. */
function decodeLastFrame(...frames) {
  const decoder = new StepDecoder('left');
  return frames
    .map(([timestampMs, arrivalMs, contactMs = 250]) =>
      decoder.decodeFrame(buildStepFrame(timestampMs, {contactMs}), arrivalMs),
    )
    .pop();
}

test('a repeat of a recent frame is dropped', () => {
  expect(decodeLastFrame([5000, 0], [5700, 700], [5000, 710])).toBeNull();
});

test("the stride comes from the tracker's clock, not from the arrival", () => {
  expect(decodeLastFrame([5000, 0], [5700, 1500]).strideMs).toBe(700);
});

test('a late frame is dated by its timestamp', () => {
  expect(decodeLastFrame([5000, 0], [5700, 1500]).timeMs).toBeCloseTo(700, -1);
});

test("the stride spans a wrap of the tracker's clock", () => {
  expect(decodeLastFrame([2 ** 32 - 300, 0], [400, 700]).strideMs).toBe(700);
});

test("a restart of the tracker's clock gives a step without a stride", () => {
  expect(decodeLastFrame([900_000, 0], [40, 700])).toMatchObject({timeMs: 700, strideMs: null});
});

test('strides resume after a restart', () => {
  expect(decodeLastFrame([900_000, 0], [40, 700], [740, 1400]).strideMs).toBe(700);
});

test('a lost frame does not double the stride', () => {
  expect(decodeLastFrame([0, 0], [700, 700], [2100, 2100]).strideMs).toBe(700);
});

test('a walking stride twice as long as the last running one is not a lost frame', () => {
  expect(decodeLastFrame([0, 0], [700, 700], [2100, 2100, 800]).strideMs).toBe(1400);
});

test('the first step after a stop has no stride', () => {
  expect(decodeLastFrame([0, 0], [700, 700], [9000, 9000]).strideMs).toBeNull();
});
