import {formatSpokenDuration, formatSpokenPace} from './speechText';

test('a pace is spoken in words', () => {
  expect(formatSpokenPace(330, 'km')).toBe('5 minutes 30 seconds per kilometre');
});

test.each([
  [0, '0 seconds'],
  [61, '1 minute 1 second'],
  [359.6, '6 minutes'],
  [3599.6, '1 hour'],
  [7325, '2 hours 2 minutes 5 seconds'],
])('%d s is spoken as "%s"', (durationS, expected) => {
  expect(formatSpokenDuration(durationS)).toBe(expected);
});
