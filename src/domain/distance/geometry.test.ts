import {computeChord} from './geometry';

test.each([
  ['north', {lat: 0, lon: 0}, {lat: 0.001, lon: 0}, 111.2],
  ['east at 60° north', {lat: 60, lon: 0}, {lat: 60, lon: 0.001}, 55.6],
  ['across the antimeridian', {lat: 0, lon: 179.9995}, {lat: 0, lon: -179.9995}, 111.2],
])('the length of a chord of 0.001° %s', (_, from, to, expectedM) => {
  expect(computeChord({...from, timeMs: 0}, {...to, timeMs: 1000}).lengthM).toBeCloseTo(
    expectedM,
    1,
  );
});
