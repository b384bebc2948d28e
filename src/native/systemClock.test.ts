import {systemClock} from './systemClock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [-120, 120],
  [0, 0],
])('timezone offset %d is UTC offset %d', (timezoneOffset, expectedMinutes) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(timezoneOffset);
  expect(systemClock.getUtcOffsetMinutes()).toBe(expectedMinutes);
});

test('a system clock change leaves the monotonic time unchanged', () => {
  const timeMs = systemClock.getMonotonicTimeMs();
  jest.setSystemTime(5000);
  expect(systemClock.getWallTimeMs()).toBe(5000);
  expect(systemClock.getMonotonicTimeMs()).toBe(timeMs);
});

test('an interval fires until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = systemClock.startInterval(listener, 1000);
  jest.advanceTimersByTime(2000);
  unsubscribe();
  jest.advanceTimersByTime(2000);
  expect(listener).toHaveBeenCalledTimes(2);
});
