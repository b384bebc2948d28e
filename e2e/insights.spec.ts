import type {Page} from '@playwright/test';
import {openInsights, startRun} from './support/actions';
import {expect, test} from './support/fixtures';
import {getButton} from './support/locators';

async function readCurrentWeekLoad(page: Page): Promise<number> {
  const summary = await page.getByRole('img', {name: /^Weekly load/}).getAttribute('aria-label');
  return Number(/week of 12 Oct, (\d+)$/.exec(summary ?? '')?.[1]);
}

test('acceptance 8: two runs show "Need more runs", and a third gives a range', async ({
  app,
  page,
}) => {
  await app.open('two-runs');
  await openInsights(app, page, 'Load');
  await expect(page.getByRole('heading', {name: 'Need more runs'})).toBeVisible();

  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(180);
  await app.holdToFinish();
  await getButton(page, 'See all runs').click();
  await openInsights(app, page, 'Load');

  await expect(page.getByTestId('recommended-range')).toHaveText(/^\d+\.\d–\d+\.\d$/);
  await expect(page.getByRole('heading', {name: 'Need more runs'})).toBeHidden();
});

test('acceptance 9: a load ratio of 1.5 lowers the score and adds a factor with advice', async ({
  app,
  page,
}) => {
  await app.open('overload');
  await openInsights(app, page, 'Health');

  await expect(page.getByTestId('health-score')).toHaveText('88');
  const factor = page.getByTestId('factor-loadHigh');
  await expect(factor).toContainText('1.50× your usual week');
  await expect(factor).toContainText('−12');
  await expect(factor).toContainText('keep the next few runs short and easy');
});

test('acceptance 12: a deleted run leaves History, and the weekly load updates', async ({
  app,
  page,
}) => {
  await app.open('two-runs');
  await openInsights(app, page, 'Load');
  const initialLoad = await readCurrentWeekLoad(page);

  await app.openTab('History');
  await expect(page.getByTestId('history-run')).toHaveCount(2);
  await page.getByTestId('history-run').first().click();
  const distanceKm = Number(await page.getByTestId('summary-distance').textContent());
  await getButton(page, 'Delete run').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByTestId('history-run')).toHaveCount(1);
  await openInsights(app, page, 'Load');
  // The chart rounds each load, and the run's intensity is close to 1.
  await expect.poll(() => readCurrentWeekLoad(page)).toBeLessThan(initialLoad - distanceKm + 1.5);
  expect(await readCurrentWeekLoad(page)).toBeGreaterThan(0);
});

test('the technique report puts the metric that needs work first, and names the foot', async ({
  app,
  page,
}) => {
  await app.open('poor-form');
  await openInsights(app, page, 'Technique');

  const cards = page.getByTestId('metric-card');
  await expect(cards).toHaveCount(5);
  await expect(cards.first()).toContainText('Poor');
  await expect(
    cards.filter({hasText: 'Try this drill'}).filter({hasText: 'calf raises on your left leg'}),
  ).toHaveCount(1);
});

test('with a high load, Run setup suggests rest and leaves Start enabled', async ({app, page}) => {
  await app.open('overload');
  await app.openTab('Run');
  await page.getByRole('radio', {name: 'Indoor'}).click();

  await expect(page.getByText(/^Rest, or up to \d\.\d km easy$/)).toBeVisible();
  await expect(getButton(page, 'Start')).toBeEnabled();
});

test('the selected view survives a visit to another tab', async ({app, page}) => {
  await app.open('two-runs');
  await openInsights(app, page, 'Load');
  await app.openTab('Home');
  await app.openTab('Insights');

  await expect(page.getByRole('radio', {name: 'Load'})).toBeChecked();
});

test('a Home card opens its view again after another view was selected', async ({app, page}) => {
  await app.open('two-runs');
  const ring = page.getByRole('button', {name: /^Running Health/});
  await ring.click();
  await page.getByRole('radio', {name: 'Load'}).click();
  await app.openTab('Home');
  await ring.click();

  await expect(page.getByRole('radio', {name: 'Health'})).toBeChecked();
});
