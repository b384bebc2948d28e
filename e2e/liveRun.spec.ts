import {startRun} from './support/actions';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

test('acceptance 10: when the left insole drops, a warning plays, balance is missing and recording continues', async ({
  app,
  page,
}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(60);
  await expect(page.getByTestId('live-balance')).toHaveText(/\d\d \/ \d\d/);
  const distanceKm = Number(await page.getByTestId('live-distance').textContent());

  await app.updateSimulator({outOfRangeDevices: ['insoleLeft']});
  await app.advanceSeconds(60);

  expect((await app.listCues('speech')).filter(cue => cue.type === 'warning')).toMatchObject([
    {code: 'insoleDisconnected', speechText: expect.stringContaining('Left insole')},
  ]);
  await expect(page.getByTestId('live-balance')).toHaveText('—');
  await expect(page.getByTestId('live-cadence')).toHaveText(/^1[67]\d$/);
  expect(Number(await page.getByTestId('live-distance').textContent())).toBeCloseTo(
    2 * distanceKm,
    1,
  );
});

test('the figures do not move when the banner changes', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor', targetPace: '4:00'});
  await app.advanceSeconds(20);
  const initialBox = await page.getByTestId('live-time').boundingBox();

  await app.updateSimulator({outOfRangeDevices: ['insoleLeft', 'hrStrap']});
  await app.advanceSeconds(5);

  await expect(page.getByTestId('coach-banner')).toContainText('disconnected');
  expect(await page.getByTestId('live-time').boundingBox()).toEqual(initialBox);
});

test('a pause adds no time', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(30);
  await getButton(page, 'Pause').click();
  await app.advanceSeconds(120);
  await getButton(page, 'Resume').click();
  await app.advanceSeconds(30);
  await getButton(page, 'Pause').click();

  await expect(page.getByTestId('live-time')).toHaveText('1:00');
});

test('a tap on Finish does not end the run', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await getButton(page, 'Hold to finish').click({delay: 100});
  await app.advanceSeconds(10);

  await expect(page.getByTestId('live-time')).toHaveText(/^0:(09|10)$/);
});

test('matching the treadmill speed replaces the estimate', async ({app, page}) => {
  await app.open('no-runs', {paceSPerKm: 300, paceDriftPct: 0});
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(40);
  await expect(page.getByText('Pace estimate')).toBeVisible();

  await getButton(page, 'Match treadmill speed').click();
  await page.getByRole('textbox', {name: 'Treadmill speed'}).fill('12,0');
  await getButton(page, 'Match speed').click();
  await app.advanceSeconds(15);

  await expect(page.getByText('Pace estimate')).toBeHidden();
  await expect(page.getByTestId('live-pace')).toHaveText(/^(4:5\d|5:0\d)$/);
});

test('after a reload mid-run, the run is offered paused, and resumes', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Outdoor'});
  await app.advanceSeconds(125);
  await app.reload();

  await expect(page.getByTestId('coach-banner')).toContainText('Your run is safe');
  await expect(page.getByTestId('live-time')).toHaveText(/^2:0[345]$/);
  await getButton(page, 'Resume').click();
  await app.advanceSeconds(60);
  await expect(page.getByTestId('live-time')).toHaveText(/^3:0[2-5]$/);
});

test.describe('a run under 60 s', () => {
  test.beforeEach(async ({app, page}) => {
    await app.open('no-runs');
    await startRun(app, page, {type: 'Indoor'});
    await app.advanceSeconds(40);
    await app.holdToFinish();
  });

  test('is deleted when the runner discards it', async ({app, page}) => {
    await getButton(page, 'Discard run').click();
    await app.openTab('Home');
    await expect(page.getByText('No runs yet')).toBeVisible();
  });

  test('is saved when the runner declines', async ({page}) => {
    await getButton(page, 'Keep run').click();
    await expect(page.getByRole('heading', {name: 'Run summary'})).toBeVisible();
  });
});

test('a finish that fails on a full disk can be retried', async ({app, page}) => {
  app.allowConsoleError(/disk is full/);
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.updateSimulator({isDiskFull: true});
  await app.advanceSeconds(90);
  await expect(page.getByTestId('coach-banner')).toContainText('Your phone can’t save');
  await app.holdToFinish();

  await app.updateSimulator({isDiskFull: false});
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('heading', {name: 'Run summary'})).toBeVisible();
});

test('Live run shows step length and heart rate', async ({app, page}) => {
  await app.open('no-runs', {heartRateBpm: 150});
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(15);

  await expect(page.getByTestId('live-step-length')).toHaveText(/^(9|10|11)\d$/);
  await expect(page.getByTestId('live-heart-rate')).toHaveText(/^1[45]\d$/);
});

test('a distance goal shows the time behind and the projected finish', async ({app, page}) => {
  await app.open('no-runs', {paceSPerKm: 360});
  await startRun(app, page, {type: 'Outdoor', race: {distance: '5K', finishTime: '25:00'}});
  await app.advanceSeconds(90);

  await expect(page.getByText('Behind', {exact: true})).toBeVisible();
  await expect(page.getByTestId('live-time-gap')).toHaveText(/^0:[12]\d$/);
  await expect(page.getByTestId('live-projected-finish')).toHaveText(/^(2[89]|3[01]):\d\d$/);
});
