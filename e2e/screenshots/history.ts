import {expect} from '../support/fixtures';
import {getButton} from '../support/locators';
import {defineScreenshot} from '../support/screenshots';

for (const [name, scenarioName] of [
  ['weeks', 'history'],
  ['miles', 'miles'],
] as const) {
  defineScreenshot(`history-${name}`, async ({app, page}) => {
    await app.open(scenarioName);
    await app.openTab('History');
    await expect(page.getByTestId('history-run').first()).toBeVisible();
  });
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
