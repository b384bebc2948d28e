import {CoachedRun} from '../../../dev/testing/coachedRun';
import {getHeartRateZone, getMaxHr} from './heartRateZones';

function listZoneCues(...readings) {
  const run = new CoachedRun();
  readings.forEach(([durationS, hr]) => run.runFor(durationS, 360, {hr}));
  return run.listCues('hrZone');
}

test.each([
  [94, null],
  [95, 1],
  [133, 3],
  [151, 3],
  [152, 4],
  [171, 5],
  [205, 5],
])('%i bpm with maxHr 190 is zone %s', (bpm, expected) => {
  expect(getHeartRateZone(bpm, 190)).toBe(expected);
});

test('maxHr defaults to 220 minus the age', () => {
  expect(getMaxHr({maxHr: null, birthYear: 1990}, 2027)).toBe(183);
});

test('each zone, including the first, is announced once it has held for 10 s', () => {
  expect(listZoneCues([60, 130], [60, 160])).toEqual(['10 zone2', '70 zone4']);
});

test('a zone held for 9 s is not announced, and neither is the return from it', () => {
  expect(listZoneCues([20, 130], [9, 160], [20, 130])).toEqual(['10 zone2']);
});

test('missing readings do not announce the same zone again', () => {
  expect(listZoneCues([20, 150], [300, null], [20, 150])).toEqual(['10 zone3']);
});

test('a heart rate under 50% of maxHr is not announced', () => {
  expect(listZoneCues([60, 80])).toEqual([]);
});

test('a return to zone 1 from under 50% is not announced again', () => {
  expect(listZoneCues([20, 100], [20, 85], [20, 100])).toEqual(['10 zone1']);
});
