import type {Page} from '@playwright/test';
import {startRun} from '../support/actions';
import {expect} from '../support/fixtures';
import {getButton, getVisibleText} from '../support/locators';
import {defineScreenshot} from '../support/screenshots';

function waitForBanner(page: Page, text: string): Promise<void> {
  return expect(page.getByTestId('coach-banner')).toContainText(text);
}

defineScreenshot('live-run-free', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Outdoor'});
  await app.advanceSeconds(200);
  await waitForBanner(page, 'Kilometre 1');
});

defineScreenshot('live-run-paused', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor', race: {distance: '10K', finishTime: '55:00'}});
  await app.advanceSeconds(90);
  await getButton(page, 'Pause').click();
  await waitForBanner(page, 'Paused');
});

defineScreenshot('live-run-estimate', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(45);
  await waitForBanner(page, 'Pace is an estimate');
});

defineScreenshot('live-run-too-slow', async ({app, page}) => {
  await app.open('two-runs', {paceSPerKm: 350});
  await startRun(app, page, {type: 'Outdoor', targetPace: '5:30'});
  await app.advanceSeconds(200);
  await waitForBanner(page, 'Too slow');
});

defineScreenshot('live-run-race-miles', async ({app, page}) => {
  await app.open('miles', {paceSPerKm: 378});
  await startRun(app, page, {type: 'Outdoor', race: {distance: 'Half', finishTime: '2:14'}});
  await app.advanceSeconds(400);
  await getButton(page, 'Mute speech').click();
  await expect(getVisibleText(page, 'Projected')).toBeVisible();
});

defineScreenshot('live-run-insole-lost', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(120);
  await app.updateSimulator({outOfRangeDevices: ['insoleLeft']});
  await app.advanceSeconds(12);
  await waitForBanner(page, 'Left insole disconnected');
});

defineScreenshot('live-run-gps-gap', async ({app, page}) => {
  await app.open('no-runs', {outOfRangeDevices: ['hrStrap']});
  await startRun(app, page, {type: 'Outdoor'});
  await app.advanceSeconds(60);
  await app.updateSimulator({gpsQuality: 'none'});
  await app.advanceSeconds(10);
  await waitForBanner(page, 'No GPS signal');
});

defineScreenshot('live-run-measuring', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Outdoor', targetPace: '5:30'});
  await app.updateSimulator({gpsQuality: 'urban'});
  await app.advanceSeconds(8);
  await waitForBanner(page, 'Measuring your stride');
});

defineScreenshot('live-run-lap', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Outdoor'});
  await app.advanceSeconds(130);
  await getButton(page, 'Lap').click();
  await app.advanceSeconds(2);
  await waitForBanner(page, 'Lap 1');
});

defineScreenshot('live-run-match-treadmill', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(30);
  await getButton(page, 'Match treadmill speed').click();
  await expect(getVisibleText(page, 'Match speed')).toBeVisible();
});

defineScreenshot('live-run-recovered', async ({app, page}) => {
  await app.open('recovered-run');
  await waitForBanner(page, 'Your run is safe');
});

defineScreenshot('live-run-discard', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(20);
  await app.holdToFinish();
  await expect(getVisibleText(page, 'Discard?')).toBeVisible();
});

defineScreenshot('live-run-save-failed', async ({app, page}) => {
  app.allowConsoleError(/disk is full/);
  await app.open('no-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(70);
  await app.updateSimulator({isDiskFull: true});
  await app.advanceSeconds(5);
  await app.holdToFinish();
  await expect(getVisibleText(page, 'We couldn’t save your run')).toBeVisible();
});
