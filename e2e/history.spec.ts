import {expect, test} from './support/fixtures';
import {getButton, getVisibleText} from './support/locators';

test('the empty state leads to Run', async ({app, page}) => {
  await app.open('no-runs');
  await app.openTab('History');
  await getButton(page, 'Start first run').click();

  await expect(getVisibleText(page, 'New run')).toBeVisible();
});

test('runs are listed newest first', async ({app, page}) => {
  await app.open('two-runs');
  await app.openTab('History');

  await expect(page.getByTestId('history-run')).toHaveText([/Wed 14/, /Mon 12/]);
});

test('a day of the calendar leads to its run', async ({app, page}) => {
  await app.open('two-runs');
  await app.openTab('History');
  await getButton(page, /^Monday 12 October/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: /treadmill/})
    .click();

  await expect(getVisibleText(page, /^Monday 12 October, 18:30 · Indoor/)).toBeVisible();
});

test('the list starts at the month that the calendar shows', async ({app, page}) => {
  await app.open('overload');
  await app.openTab('History');
  await expect(getVisibleText(page, /^This week$/)).toBeVisible();
  await getButton(page, 'Previous month').click();

  await expect(page.getByRole('heading', {name: /week$|–/}).first()).toHaveText('28 Sep – 4 Oct');
});
