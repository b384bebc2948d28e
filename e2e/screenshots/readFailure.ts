import type {AppDriver} from '../support/appDriver';
import {expect} from '../support/fixtures';
import {getButton, getVisibleText} from '../support/locators';
import {defineScreenshot} from '../support/screenshots';

const SECONDS_UNTIL_TOMORROW = 6 * 3600;

/** The change of date makes Home and Insights read the runs again. */
async function failNextRead(app: AppDriver): Promise<void> {
  await app.open('unpaired', {paceSPerKm: null, gpsQuality: 'none', heartRateBpm: null});
  await app.updateSimulator({areReadsFailing: true});
  await app.advanceSeconds(SECONDS_UNTIL_TOMORROW);
}

defineScreenshot('home-error', async ({app, page}) => {
  await failNextRead(app);
  await expect(page.getByText('We couldn’t load your runs')).toBeVisible();
});

defineScreenshot('insights-error', async ({app, page}) => {
  await failNextRead(app);
  await app.openTab('Insights');
  await expect(page.getByText('We couldn’t load your insights')).toBeVisible();
});

defineScreenshot('history-error', async ({app, page}) => {
  await app.open('two-runs');
  await expect(getVisibleText(page, 'Need more runs')).toBeVisible();
  await app.updateSimulator({areReadsFailing: true});
  await app.openTab('History');
  await expect(getVisibleText(page, 'We couldn’t load your runs')).toBeVisible();
});

defineScreenshot('summary-error', async ({app, page}) => {
  await app.open('two-runs');
  await expect(getButton(page, /^Last run/i)).toBeVisible();
  await app.updateSimulator({areReadsFailing: true});
  await getButton(page, /^Last run/i).click();
  await expect(getVisibleText(page, 'We couldn’t load this run')).toBeVisible();
});

defineScreenshot('storage-failure', async ({app, page}) => {
  app.allowConsoleError(/I\/O error/);
  await app.open('two-runs');
  await app.updateSimulator({areReadsFailing: true});
  await app.reload();
  await expect(getVisibleText(page, 'We couldn’t open your runs')).toBeVisible();
});
