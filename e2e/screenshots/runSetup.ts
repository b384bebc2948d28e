import {setUpRun, typeTarget} from '../support/actions';
import {expect} from '../support/fixtures';
import {getButton, getVisibleText} from '../support/locators';
import {defineScreenshot} from '../support/screenshots';

defineScreenshot('run-setup-pace', async ({app, page}) => {
  await app.open('baseline');
  await setUpRun(app, page, {type: 'Outdoor', targetPace: '5:30'});
  await expect(getVisibleText(page, /Suggested/)).toBeVisible();
});

defineScreenshot('run-setup-race-miles', async ({app, page}) => {
  await app.open('miles');
  await setUpRun(app, page, {type: 'Outdoor', race: {distance: 'Marathon', finishTime: '3:45'}});
  await expect(getVisibleText(page, '3:45:00')).toBeVisible();
});

defineScreenshot('run-setup-invalid-pace', async ({app, page}) => {
  await app.open('no-runs');
  await app.openTab('Run');
  await page.getByRole('radio', {name: 'Pace Coach'}).click();
  await typeTarget(page, '1:30');
  await expect(getVisibleText(page, /from 2:30 to 15:00/)).toBeVisible();
});

defineScreenshot('run-setup-one-insole-no-location', async ({app, page}) => {
  await app.open('one-insole', {locationPermission: 'denied'});
  await app.openTab('Run');
  await expect(getVisibleText(page, 'Outdoor runs need your location')).toBeVisible();
});

defineScreenshot('run-setup-bluetooth-off', async ({app, page}) => {
  await app.open('no-runs', {bluetoothState: 'off'});
  await setUpRun(app, page, {type: 'Indoor', targetPace: '6:00'});
  await expect(getVisibleText(page, 'Bluetooth is off')).toBeVisible();
});

defineScreenshot('run-setup-weak-gps', async ({app, page}) => {
  await app.open('no-runs', {gpsQuality: 'weak', leftBatteryPct: 8});
  await setUpRun(app, page, {type: 'Outdoor'});
  await app.advanceSeconds(60);
  await expect(getVisibleText(page, 'Start anyway')).toBeVisible();
});

defineScreenshot('run-setup-battery-guide', async ({app, page}) => {
  await app.open('no-runs', {isBatteryOptimized: true});
  await setUpRun(app, page, {type: 'Indoor'});
  await getButton(page, 'Start').click();
  await expect(getVisibleText(page, 'Keep recording in your pocket')).toBeVisible();
});

defineScreenshot('cue-settings', async ({app, page}) => {
  await app.open('no-runs');
  await app.openTab('Run');
  await page.getByRole('button', {name: /Cues/}).click();
  await expect(getVisibleText(page, 'Where cues go')).toBeVisible();
});

defineScreenshot('cue-settings-watch-blocked', async ({app, page}) => {
  await app.open('no-runs', {notificationsPermission: 'denied'});
  await app.openTab('Run');
  await page.getByRole('button', {name: /Cues/}).click();
  await page.getByRole('switch', {name: /Watch/}).click();
  await getButton(page, 'Play a test cue').click();
  await expect(getVisibleText(page, 'Your watch needs notifications')).toBeVisible();
});
