import {RollingMedian} from './rollingMedian';

test('the median covers only the latest values', () => {
  const median = new RollingMedian(3);
  [9, 9, 1, 5, 2].forEach(value => median.addValue(value));
  expect(median.getMedian()).toBe(2);
});
