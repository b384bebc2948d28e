import {KalmanFilter} from './kalmanFilter';

const UNIT_PRIOR = {mean: 0, sigma: 1};

test('a measurement as certain as the prior moves the mean halfway', () => {
  const filter = new KalmanFilter([UNIT_PRIOR]);
  filter.addMeasurement([[0, 1]], 10, 1);
  expect(filter.getMean([[0, 1]])).toBe(5);
});

test('measuring a derived state updates the state that it came from', () => {
  const filter = new KalmanFilter([UNIT_PRIOR, UNIT_PRIOR]);
  filter.assignState(1, [[0, 2]]);
  filter.addMeasurement([[1, 1]], 10, 1e-9);
  expect(filter.getMean([[0, 1]])).toBeCloseTo(5);
});

test('a fully decayed state is independent of the others', () => {
  const filter = new KalmanFilter([UNIT_PRIOR, UNIT_PRIOR]);
  filter.assignState(1, [[0, 2]]);
  filter.decayState(1, 0, 1);
  filter.addMeasurement([[1, 1]], 10, 1);
  expect(filter.getMean([[0, 1]])).toBe(0);
});
