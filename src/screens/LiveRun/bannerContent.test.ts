import {CoachedRun} from '../../../dev/testing/coachedRun';
import {createPaceGoal} from '../../domain/coaching/paceGoal';
import {createInsoleDisconnectedCue} from '../../domain/coaching/warnings';
import {selectBannerContent} from './bannerContent';

/** Selects the banner after 50 s at 4:10/km: 200 m. */
function selectBanner({goal = null, cue = null, lostFeet = [], ...runOverrides}) {
  const {coach, samples} = new CoachedRun({goal}).runFor(50, 250);
  const run = {
    type: 'outdoor',
    state: 'recording',
    goal,
    laps: [],
    sample: samples[49],
    coachStatus: coach.getStatus(),
    ...runOverrides,
  };
  return selectBannerContent({run, cue, lostFeet, units: 'km'});
}

const GOAL = createPaceGoal(360);

function createLaps(durationS) {
  return [{index: 1, distanceM: 4 * durationS, durationS, paceSPerKm: 250}];
}

test('a free run shows the distance to the next split', () => {
  expect(selectBanner({})).toMatchObject({title: 'Kilometre 1', detail: '0.80 km to go'});
});

test('a lap is shown for 6 s', () => {
  expect(selectBanner({laps: createLaps(45)}).title).toBe('Lap 1 · 0:45');
  expect(selectBanner({laps: createLaps(44)}).title).toBe('Kilometre 1');
});

test('a warning cue replaces the pace status', () => {
  expect(selectBanner({goal: GOAL, cue: createInsoleDisconnectedCue('left')}).title).toBe(
    'Left insole disconnected',
  );
});

test('the pace status returns while one insole is still missing', () => {
  expect(selectBanner({goal: GOAL, lostFeet: ['left']}).title).toBe('Too fast');
});

test('the loss of both insoles stays in place of the pace status', () => {
  expect(selectBanner({goal: GOAL, lostFeet: ['left', 'right']}).title).toBe(
    'Both insoles disconnected',
  );
});

test('a storage fault stays visible during a pause', () => {
  expect(selectBanner({state: 'paused', hasStorageFault: true})).toMatchObject({
    title: 'Your phone can’t save',
    detail: 'Paused. Free up some space.',
  });
});
