import type {Page} from '@playwright/test';
import {expect} from '../support/fixtures';
import {setUpRun, startRun, typeTarget} from '../support/runActions';
import {getButton} from '../support/steps';
import {defineScreenshot} from '../support/screenshots';

function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return expect(page.getByText(text).filter({visible: true}).last()).toBeVisible();
}

function waitForBanner(page: Page, text: string): Promise<void> {
  return expect(page.getByTestId('coach-banner')).toContainText(text);
}

defineScreenshot('run-setup-pace', async ({app, page}) => {
  await app.open('baseline');
  await setUpRun({app, page}, {type: 'Outdoor', targetPace: '5:30'});
  await waitForText(page, /Suggested/);
});

defineScreenshot('run-setup-race-miles', async ({app, page}) => {
  await app.open('miles');
  await setUpRun({app, page}, {type: 'Outdoor', race: {distance: 'Marathon', finishTime: '3:45'}});
  await waitForText(page, '3:45:00');
});

defineScreenshot('run-setup-invalid-pace', async ({app, page}) => {
  await app.open('no-runs');
  await app.openTab('Run');
  await page.getByRole('radio', {name: 'Pace Coach'}).click();
  await typeTarget(page, '1:30');
  await waitForText(page, /from 2:30 to 15:00/);
});

defineScreenshot('run-setup-one-insole-no-location', async ({app, page}) => {
  await app.open('one-insole', {locationPermission: 'denied'});
  await app.openTab('Run');
  await waitForText(page, 'Outdoor runs need your location');
});

defineScreenshot('run-setup-bluetooth-off', async ({app, page}) => {
  await app.open('no-runs', {bluetoothState: 'off'});
  await setUpRun({app, page}, {type: 'Indoor', targetPace: '6:00'});
  await waitForText(page, 'Bluetooth is off');
});

defineScreenshot('run-setup-weak-gps', async ({app, page}) => {
  await app.open('no-runs', {gpsQuality: 'weak', leftBatteryPct: 8});
  await setUpRun({app, page}, {type: 'Outdoor'});
  await app.advanceSeconds(60);
  await waitForText(page, 'Start anyway');
});

defineScreenshot('run-setup-battery-guide', async ({app, page}) => {
  await app.open('no-runs', {isBatteryOptimized: true});
  await setUpRun({app, page}, {type: 'Indoor'});
  await getButton(page, 'Start').click();
  await waitForText(page, 'Keep recording in your pocket');
});

defineScreenshot('live-run-too-slow', async ({app, page}) => {
  await app.open('two-runs', {paceSPerKm: 350});
  await startRun({app, page}, {type: 'Outdoor', targetPace: '5:30'});
  await app.advanceSeconds(200);
  await waitForBanner(page, 'Too slow');
});

defineScreenshot('live-run-race-miles', async ({app, page}) => {
  await app.open('miles', {paceSPerKm: 378});
  await startRun({app, page}, {type: 'Outdoor', race: {distance: 'Half', finishTime: '2:14'}});
  await app.advanceSeconds(400);
  await getButton(page, 'Mute speech').click();
  await waitForText(page, 'Projected');
});

defineScreenshot('live-run-insole-lost', async ({app, page}) => {
  await app.open('no-runs');
  await startRun({app, page}, {type: 'Indoor'});
  await app.advanceSeconds(120);
  await app.updateSimulator({outOfRangeDevices: ['insoleLeft']});
  await app.advanceSeconds(12);
  await waitForBanner(page, 'Left insole disconnected');
});

defineScreenshot('live-run-gps-gap', async ({app, page}) => {
  await app.open('no-runs', {outOfRangeDevices: ['hrStrap']});
  await startRun({app, page}, {type: 'Outdoor'});
  await app.advanceSeconds(60);
  await app.updateSimulator({gpsQuality: 'none'});
  await app.advanceSeconds(10);
  await waitForBanner(page, 'No GPS signal');
});

defineScreenshot('live-run-measuring', async ({app, page}) => {
  await app.open('no-runs');
  await startRun({app, page}, {type: 'Outdoor', targetPace: '5:30'});
  await app.updateSimulator({gpsQuality: 'urban'});
  await app.advanceSeconds(8);
  await waitForBanner(page, 'Measuring your stride');
});

defineScreenshot('live-run-lap', async ({app, page}) => {
  await app.open('no-runs');
  await startRun({app, page}, {type: 'Outdoor'});
  await app.advanceSeconds(130);
  await getButton(page, 'Lap').click();
  await app.advanceSeconds(2);
  await waitForBanner(page, 'Lap 1');
});

defineScreenshot('live-run-match-treadmill', async ({app, page}) => {
  await app.open('no-runs');
  await startRun({app, page}, {type: 'Indoor'});
  await app.advanceSeconds(30);
  await getButton(page, 'Match treadmill speed').click();
  await waitForText(page, 'Match speed');
});

defineScreenshot('live-run-recovered', async ({app, page}) => {
  await app.open('recovered-run');
  await waitForBanner(page, 'Your run is safe');
});

defineScreenshot('live-run-discard', async ({app, page}) => {
  await app.open('no-runs');
  await startRun({app, page}, {type: 'Indoor'});
  await app.advanceSeconds(20);
  await app.holdToFinish();
  await waitForText(page, 'Discard?');
});

defineScreenshot('live-run-save-failed', async ({app, page}) => {
  app.allowConsoleError(/disk is full/);
  await app.open('no-runs');
  await startRun({app, page}, {type: 'Indoor'});
  await app.advanceSeconds(70);
  await app.updateSimulator({isDiskFull: true});
  await app.advanceSeconds(5);
  await app.holdToFinish();
  await waitForText(page, 'We couldn’t save your run');
});

defineScreenshot('cue-settings', async ({app, page}) => {
  await app.open('no-runs');
  await app.openTab('Run');
  await page.getByRole('button', {name: /Cues/}).click();
  await waitForText(page, 'Where cues go');
});

defineScreenshot('cue-settings-watch-blocked', async ({app, page}) => {
  await app.open('no-runs', {notificationsPermission: 'denied'});
  await app.openTab('Run');
  await page.getByRole('button', {name: /Cues/}).click();
  await page.getByRole('switch', {name: /Watch/}).click();
  await getButton(page, 'Play a test cue').click();
  await waitForText(page, 'Your watch needs notifications');
});
