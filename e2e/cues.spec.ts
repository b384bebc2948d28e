import type {Page} from '@playwright/test';
import {CUE_CHANNEL_NAMES} from '../src/domain/model/cue';
import {startRun} from './support/actions';
import type {AppDriver} from './support/appDriver';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

async function openCueSettings(app: AppDriver, page: Page): Promise<void> {
  await app.openTab('Run');
  await page.getByRole('button', {name: /Cues/}).click();
}

async function listSpokenCodes(app: AppDriver, type: string): Promise<string[]> {
  return (await app.listCues('speech')).filter(cue => cue.type === type).map(cue => cue.code);
}

test('acceptance 5: passing 1,000 m outdoors speaks the pace of split 1 and stores it', async ({
  app,
  page,
}) => {
  await app.open('no-runs', {paceSPerKm: 330, paceDriftPct: 0});
  await startRun(app, page, {type: 'Outdoor'});
  await app.advanceSeconds(380);

  const splitCues = (await app.listCues('speech')).filter(cue => cue.type === 'split');
  expect(splitCues).toHaveLength(1);
  const spokenSeconds = /^Kilometre 1\. 5 minutes (\d\d) seconds per kilometre\.$/.exec(
    splitCues[0].speechText,
  )?.[1];
  expect(Math.abs(Number(spokenSeconds) - 30)).toBeLessThan(10);

  await app.holdToFinish();
  await expect(page.getByRole('group', {name: `km 1: pace 5:${spokenSeconds}`})).toBeVisible();
});

test('acceptance 6: 6:30/km for 30 s against a 6:00 target gives "too slow" on each enabled channel', async ({
  app,
  page,
}) => {
  await app.open('no-runs', {
    paceSPerKm: 390,
    paceDriftPct: 0,
    areHeadphonesConnected: true,
    isAntPlusConnected: true,
  });
  await openCueSettings(app, page);
  await page.getByRole('switch', {name: /Watch/}).click();
  await page.getByRole('switch', {name: /ANT\+/}).click();
  await getButton(page, 'Back').click();
  await startRun(app, page, {type: 'Outdoor', targetPace: '6:00'});

  await app.advanceSeconds(31);
  await expect(page.getByTestId('coach-banner')).toContainText('Too slow');
  // Headphones are logged once the shared utterance has ended.
  await app.advanceSeconds(10);

  const cues = (await app.getState()).cues.filter(cue => cue.code === 'tooSlow');
  expect(cues.map(cue => cue.channel).sort()).toEqual([...CUE_CHANNEL_NAMES].sort());
});

test('acceptance 7: heart rate rising from 130 to 160 and holding for 10 s announces zone 4', async ({
  app,
  page,
}) => {
  await app.open('no-runs', {heartRateBpm: 130});
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(30);
  await app.updateSimulator({heartRateBpm: 160});
  await app.advanceSeconds(8);
  expect(await listSpokenCodes(app, 'hrZone')).toEqual(['zone2']);

  await app.advanceSeconds(4);
  expect(await listSpokenCodes(app, 'hrZone')).toEqual(['zone2', 'zone4']);
  await expect(page.getByTestId('coach-banner')).toContainText('Heart-rate zone 4');
});

test('one tap mutes speech and leaves vibration on', async ({app, page}) => {
  await app.open('no-runs', {heartRateBpm: 130});
  await startRun(app, page, {type: 'Indoor'});
  await getButton(page, 'Mute speech').click();
  await app.advanceSeconds(20);

  expect(await app.listCues('speech')).toEqual([]);
  expect(await app.listCues('vibration')).toMatchObject([{code: 'zone2'}]);
});

test('the test cue plays on the enabled channels only', async ({app, page}) => {
  await app.open('no-runs');
  await openCueSettings(app, page);
  await page.getByRole('switch', {name: /Phone vibration/}).click();
  await getButton(page, 'Play a test cue').click();
  await expect(page.getByRole('alert')).toContainText('Test cue');

  expect((await app.getState()).cues.map(cue => cue.channel).sort()).toEqual(['screen', 'speech']);
});

test('cue settings survive a reload', async ({app, page}) => {
  await app.open('no-runs');
  await openCueSettings(app, page);
  await page.getByRole('switch', {name: /Technique/}).click();
  const slider = page.getByRole('slider');
  await slider.hover();
  const {width, height} = (await slider.boundingBox())!;
  await slider.click({position: {x: width - 2, y: height / 2}});
  await expect(page.getByText('3 min', {exact: true})).toBeVisible();
  await app.reload();
  await openCueSettings(app, page);

  await expect(page.getByRole('switch', {name: /Technique/})).not.toBeChecked();
  await expect(page.getByText('3 min', {exact: true})).toBeVisible();
});
