import {setUpRun, startRun, typeTarget} from './support/actions';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

test('acceptance 2: with one insole paired, Start is disabled and names the missing foot', async ({
  app,
  page,
}) => {
  await app.open('one-insole');
  await setUpRun(app, page, {type: 'Indoor'});

  await expect(getButton(page, 'Start')).toBeDisabled();
  await expect(page.getByText('Pair your right insole to start')).toBeVisible();
});

test('acceptance 11: with location denied, Outdoor is disabled and an indoor run works', async ({
  app,
  page,
}) => {
  await app.open('no-runs', {locationPermission: 'requestable', permissionAnswer: 'denied'});
  await app.openTab('Run');

  await expect(page.getByRole('radio', {name: 'Outdoor'})).toBeDisabled();
  await expect(page.getByText('Outdoor runs need your location')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect((await app.getState()).systemSettingsOpenCount).toBe(1);

  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  await app.advanceSeconds(90);
  await expect(page.getByTestId('live-distance')).toHaveText(/^0\.[23]\d$/);
  await app.holdToFinish();
  await expect(page.getByRole('heading', {name: 'Run summary'})).toBeVisible();
});

test('an outdoor run without a good fix can start anyway after 60 s', async ({app, page}) => {
  await app.open('no-runs', {gpsQuality: 'weak'});
  await setUpRun(app, page, {type: 'Outdoor'});
  await app.advanceSeconds(55);
  await expect(getButton(page, 'Start')).toBeDisabled();

  await app.advanceSeconds(3);
  await getButton(page, 'Start anyway').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('Start waits until Bluetooth is on again', async ({app, page}) => {
  await app.open('no-runs', {bluetoothState: 'off'});
  await setUpRun(app, page, {type: 'Indoor'});
  await expect(page.getByText('Bluetooth is off')).toBeVisible();
  await expect(getButton(page, 'Start')).toBeDisabled();

  await app.updateSimulator({bluetoothState: 'on'});
  await app.advanceSeconds(6);
  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('a target pace out of range is refused with the range in miles', async ({app, page}) => {
  await app.open('miles');
  await app.openTab('Run');
  await page.getByRole('radio', {name: 'Pace Coach'}).click();
  await typeTarget(page, '3,30');

  await expect(page.getByRole('alert')).toContainText('from 4:01 to 24:08 /mi');
});

test('a typed distance and time give the target pace', async ({app, page}) => {
  await app.open('no-runs');
  await setUpRun(app, page, {type: 'Indoor', race: {distance: '10K', finishTime: '50'}});
  await page.getByRole('radio', {name: 'Other'}).click();
  await page.getByRole('textbox', {name: 'Distance'}).fill(' 7,5 ');
  await getButton(page, 'Set distance').click();

  await expect(page.getByTestId('goal-value')).toHaveText('37:30');
  await expect(page.getByText(/^Aim for 5:00 \/km/)).toBeVisible();
});

test('the battery guide appears once', async ({app, page}) => {
  await app.open('no-runs', {isBatteryOptimized: true});
  await setUpRun(app, page, {type: 'Indoor'});
  await getButton(page, 'Start').click();
  await getButton(page, 'Open battery settings').click();

  await startRun(app, page, {type: 'Indoor'});
  await expect(page.getByRole('dialog')).toBeHidden();
});
