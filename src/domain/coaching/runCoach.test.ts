import {CoachedRun} from '../../../dev/testing/coachedRun';
import {computeSplits} from '../analysis/splits';
import {formatDuration} from '../units/format';
import {createDistanceGoal, createPaceGoal} from './paceGoal';

describe('split cues', () => {
  test('each boundary is announced once, and the remainder is not', () => {
    expect(new CoachedRun().runFor(775, 250).listCues('split')).toEqual([
      '250 split',
      '500 split',
      '750 split',
    ]);
  });

  test('speech and the split table agree on a boundary at 299.75 s', () => {
    const run = new CoachedRun().runFor(299, 299 / 0.997).runFor(1, 250);
    expect(run.cues[0].speechText).toBe('Kilometre 1. 5 minutes per kilometre.');
    expect(formatDuration(computeSplits(run.samples, 'km')[0].paceS)).toBe('5:00');
  });

  test('a steady 5:00/km is announced as 8:03 per mile at 1,609.344 m', () => {
    const run = new CoachedRun();
    run.context.profile.units = 'mi';
    expect(run.runFor(500, 300).cues).toMatchObject([
      {t: 483, speechText: 'Mile 1. 8 minutes 3 seconds per mile.'},
    ]);
  });

  test('the split pace excludes standing', () => {
    const run = new CoachedRun().runFor(100, 250).standFor(60).runFor(150, 250);
    expect(run.cues[0]).toMatchObject({title: 'Kilometre 1 · 4:10 /km', detail: '5:10 in total'});
  });

  test('a recovered run announces only its next split, measured from the stored boundary', () => {
    const resumeFrom = new CoachedRun().runFor(375, 250).samples;
    expect(new CoachedRun({resumeFrom}).runFor(250, 500).cues).toMatchObject([
      {speechText: 'Kilometre 2. 6 minutes 15 seconds per kilometre.'},
    ]);
  });
});

describe('a distance-and-time goal', () => {
  const goal = createDistanceGoal(2000, 520);

  test('time ahead and the projected finish follow the pace', () => {
    expect(new CoachedRun({goal}).runFor(250, 250).coach.getStatus().progress).toEqual({
      aheadS: 10,
      projectedFinishS: 500,
      isReached: false,
    });
  });

  test('standing reduces the time ahead', () => {
    const run = new CoachedRun({goal}).runFor(250, 250).standFor(30);
    expect(run.coach.getStatus().progress).toMatchObject({aheadS: -20, projectedFinishS: 530});
  });

  test('a split cue includes the time ahead', () => {
    const splitCue = new CoachedRun({goal}).runFor(250, 250).cues.find(cue => cue.type === 'split');
    expect(splitCue.speechText).toMatch(/10 seconds ahead\.$/);
  });

  test('the finish is announced within minIntervalS of another pace cue', () => {
    const run = new CoachedRun({goal: createDistanceGoal(160, 60)}).runFor(40, 250);
    expect(run.listCues('pace')).toEqual(['30 tooFast', '40 targetReached']);
  });

  test('a cool-down gets no pace cue', () => {
    const run = new CoachedRun({goal: createDistanceGoal(2000, 500)})
      .runFor(500, 250)
      .runFor(300, 500);
    expect(run.listCues('pace')).toEqual(['500 targetReached']);
  });

  test('a run recovered after its finish does not announce it again', () => {
    const resumeFrom = new CoachedRun({goal}).runFor(510, 250).samples;
    expect(new CoachedRun({goal, resumeFrom}).runFor(60, 400).cues).toEqual([]);
  });
});

test('minIntervalS suppresses neither a split nor a zone', () => {
  const run = new CoachedRun({goal: createPaceGoal(360)});
  run.context.minIntervalS = 300;
  run.runFor(240, 250).runFor(10, 250, {hr: 160});
  expect(run.cues.map(cue => cue.code)).toEqual(['tooFast', 'split', 'zone4']);
});
