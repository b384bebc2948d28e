import {CoachedRun} from '../../../dev/testing/coachedRun';
import {createDistanceGoal, createPaceGoal} from './paceGoal';
import {computePaceResult} from './paceResult';

describe('a pace goal', () => {
  const goal = createPaceGoal(360);

  test.each([
    [370, 'met', 'onTarget', 10],
    [372, 'missed', 'tooSlow', 12],
    [340, 'missed', 'tooFast', -20],
  ])('an average of %i s/km is %s', (paceSPerKm, result, outcome, differenceS) => {
    expect(computePaceResult(goal, new CoachedRun().runFor(300, paceSPerKm).samples)).toMatchObject(
      {
        result,
        outcome,
        differenceS: expect.closeTo(differenceS),
      },
    );
  });

  test('standing does not count', () => {
    const {samples} = new CoachedRun().runFor(100, 360).standFor(100).runFor(100, 360);
    expect(computePaceResult(goal, samples)).toMatchObject({result: 'met', onTargetPct: 100});
  });

  test('onTargetPct is the share of rated seconds', () => {
    const {samples} = new CoachedRun().runFor(60, 360).standFor(5).runFor(31, 390);
    // Rated from 30 s: 31 seconds, then 11 more until the 30 s pace passes 370.8 s/km.
    expect(computePaceResult(goal, samples).onTargetPct).toBeCloseTo((100 * 42) / 62);
  });

  test('a run without samples is missed, with no figures', () => {
    expect(computePaceResult(goal, [])).toEqual({
      result: 'missed',
      outcome: 'tooShort',
      differenceS: null,
      averagePaceSPerKm: null,
      finishTimeS: null,
      onTargetPct: null,
    });
  });
});

describe('a distance-and-time goal', () => {
  const goal = createDistanceGoal(2000, 500);

  test('a cool-down does not change the result', () => {
    const {samples} = new CoachedRun().runFor(500, 250).runFor(600, 600);
    expect(computePaceResult(goal, samples)).toMatchObject({
      result: 'met',
      finishTimeS: 500,
      onTargetPct: 100,
    });
  });

  test('standing counts towards the finish time', () => {
    const {samples} = new CoachedRun().runFor(250, 250).standFor(60).runFor(250, 250);
    expect(computePaceResult(goal, samples)).toMatchObject({result: 'missed', differenceS: 60});
  });

  test('a run that ends 2% short is judged on its extrapolated time', () => {
    const {samples} = new CoachedRun().runFor(490, 250);
    expect(computePaceResult(goal, samples)).toMatchObject({result: 'met', finishTimeS: 500});
  });

  test('a run that ends more than 2% short is missed', () => {
    const {samples} = new CoachedRun().runFor(489, 250);
    expect(computePaceResult(goal, samples)).toMatchObject({result: 'missed', outcome: 'tooShort'});
  });
});
