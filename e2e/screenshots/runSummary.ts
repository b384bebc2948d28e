import {openRun, saveSheetInput, startRun} from '../support/actions';
import {expect} from '../support/fixtures';
import {getButton, getVisibleText} from '../support/locators';
import {defineScreenshot} from '../support/screenshots';

defineScreenshot('summary-pace-coach', async ({app, page}) => {
  await app.open('history');
  await openRun(app, page);
  await page.getByRole('img', {name: /^Pace over/}).click({position: {x: 220, y: 50}});
  await expect(getVisibleText(page, / at \d/)).toBeVisible();
  await page.getByRole('button', {name: /^Edit title/}).scrollIntoViewIfNeeded();
});

defineScreenshot('summary-marathon-in-miles', async ({app, page}) => {
  await app.open('miles');
  await openRun(app, page);
});

defineScreenshot('summary-intervals', async ({app, page}) => {
  await app.open('miles');
  await openRun(app, page, 2);
});

defineScreenshot('summary-indoor', async ({app, page}) => {
  await app.open('two-runs');
  await openRun(app, page, 1);
});

defineScreenshot('summary-invalid-treadmill-distance', async ({app, page}) => {
  await app.open('two-runs');
  await openRun(app, page, 1);
  await getButton(page, /^Enter treadmill distance/).click();
  await saveSheetInput(page, '5,2,5');
  await expect(page.getByRole('alert')).toBeVisible();
});

for (const [name, buttonName] of [
  ['export', 'Export run'],
  ['delete', 'Delete run'],
  ['note', 'Add a note about this run'],
]) {
  defineScreenshot(`summary-${name}`, async ({app, page}) => {
    await app.open('two-runs');
    await openRun(app, page);
    await getButton(page, buttonName).click();
    await expect(page.getByRole('dialog')).toBeVisible();
  });
}

defineScreenshot('summary-corrected-treadmill', async ({app, page}) => {
  await app.open('two-runs');
  await openRun(app, page, 1);
  await getButton(page, /^Enter treadmill distance/).click();
  await saveSheetInput(page, '4.4');
  await expect(getVisibleText(page, 'Treadmill distance entered')).toBeVisible();
});

defineScreenshot('summary-missed-target-without-gps', async ({app, page}) => {
  await app.open('no-runs');
  await startRun(app, page, {type: 'Outdoor', targetPace: '5:00'});
  await app.advanceSeconds(150);
  await app.updateSimulator({gpsQuality: 'none'});
  await app.advanceSeconds(90);
  await app.holdToFinish();
  await expect(getVisibleText(page, 'without GPS')).toBeVisible();
  await expect(getVisibleText(page, 'Slower than target')).toBeVisible();
});
