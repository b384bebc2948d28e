import {expect, type Page} from '@playwright/test';
import type {AppDriver} from './appDriver';
import {getButton} from './steps';

interface Fixtures {
  app: AppDriver;
  page: Page;
}

interface RunOptions {
  type: 'Outdoor' | 'Indoor';
  /** Selects Pace Coach, with this text typed as the pace. */
  targetPace?: string;
  /** Selects Pace Coach, with this distance chip and this text typed as the finish time. */
  race?: {distance: string; finishTime: string};
}

export async function typeTarget(page: Page, text: string): Promise<void> {
  await page.getByRole('button', {name: /\. Edit$/}).click();
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await getButton(page, 'Set target').click();
}

/** Opens Run setup, makes the choices, and lets GPS find a fix. */
export async function setUpRun(
  {app, page}: Fixtures,
  {type, targetPace, race}: RunOptions,
): Promise<void> {
  await app.openTab('Run');
  await page.getByRole('radio', {name: type}).click();
  if (targetPace || race) {
    await page.getByRole('radio', {name: 'Pace Coach'}).click();
  }
  if (targetPace) {
    await typeTarget(page, targetPace);
  }
  if (race) {
    await getButton(page, 'Use distance and time').click();
    await page.getByRole('radio', {name: race.distance, exact: true}).click();
    await typeTarget(page, race.finishTime);
  }
  await app.advanceSeconds(3);
}

export async function startRun(fixtures: Fixtures, options: RunOptions): Promise<void> {
  await setUpRun(fixtures, options);
  await getButton(fixtures.page, 'Start').click();
  await expect(getButton(fixtures.page, 'Pause')).toBeVisible();
}
