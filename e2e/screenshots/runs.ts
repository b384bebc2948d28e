import {expect} from '../support/fixtures';
import {defineScreenshot} from '../support/screenshots';
import {getButton, getVisibleText, openRun, saveSheetInput} from '../support/steps';

for (const scenarioName of ['history', 'miles'] as const) {
  defineScreenshot(
    `history-${scenarioName === 'history' ? 'weeks' : scenarioName}`,
    async ({app, page}) => {
      await app.open(scenarioName);
      await app.openTab('History');
      await expect(page.getByTestId('history-run').first()).toBeVisible();
    },
  );
}

defineScreenshot('history-empty', async ({app, page}) => {
  await app.open('no-runs');
  await app.openTab('History');
  await expect(getButton(page, 'Restore from a backup')).toBeVisible();
});

defineScreenshot('history-day', async ({app, page}) => {
  await app.open('two-runs');
  await app.openTab('History');
  await getButton(page, /^Wednesday 14 October/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

defineScreenshot('history-month-picker', async ({app, page}) => {
  await app.open('long-break');
  await app.openTab('History');
  await getButton(page, /^October 2026/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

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
