import type {AppDriver} from '../support/appDriver';
import {expect} from '../support/fixtures';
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
