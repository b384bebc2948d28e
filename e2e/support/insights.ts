import type {Page} from '@playwright/test';
import type {AppDriver} from './appDriver';

export async function openInsights(
  app: AppDriver,
  page: Page,
  view: 'Technique' | 'Health' | 'Load',
): Promise<void> {
  await app.openTab('Insights');
  await page.getByRole('radio', {name: view}).click();
}
