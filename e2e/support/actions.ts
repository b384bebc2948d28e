import {expect, type Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import type {AppDriver} from './appDriver';
import {getButton, getSheetButton} from './locators';

/** Accepts the defaults of `pageCount` onboarding pages. Pairing follows the fourth. */
export async function skipOnboardingPages(page: Page, pageCount = 4): Promise<void> {
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    await expect(page.getByLabel(`Step ${pageNumber} of 5`)).toBeVisible();
    await getButton(page, 'Next').click();
  }
}

export async function pairDevice(
  app: AppDriver,
  page: Page,
  name: 'left insole' | 'right insole' | 'heart-rate strap',
): Promise<void> {
  const row = getButton(page, new RegExp(`^Pair ${name},`));
  await expect(async () => {
    await app.advanceSeconds(1);
    await expect(row).toBeVisible({timeout: 500});
  }).toPass();
  await row.click();
  await app.advanceSeconds(1);
}

/** From the sign-in screen to Home, with no device paired. Returns the email address. */
export async function createAccount(app: AppDriver, page: Page): Promise<string> {
  const email = await app.signIn();
  await skipOnboardingPages(page);
  await getButton(page, 'Pair later').click();
  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  return email;
}

/** `index` 0 is the newest run. */
export async function openRun(app: AppDriver, page: Page, index = 0): Promise<void> {
  await app.openTab('History');
  await page.getByTestId('history-run').nth(index).click();
  await expect(page.getByTestId('summary-distance')).toBeVisible();
}

export async function openSetting(app: AppDriver, page: Page, title: string): Promise<void> {
  await app.openTab('Settings');
  await getButton(page, new RegExp(`^${title}`)).click();
}

/** Types into the open sheet's only field, and saves. */
export async function saveSheetInput(page: Page, text: string): Promise<void> {
  await page.getByRole('dialog').getByRole('textbox').fill(text);
  await getSheetButton(page, 'Save').click();
}

export async function chooseFile(
  page: Page,
  buttonName: string,
  name: string,
  buffer: Buffer,
  mimeType = 'application/octet-stream',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles({name, mimeType, buffer});
}

export async function openInsights(
  app: AppDriver,
  page: Page,
  view: 'Technique' | 'Health' | 'Load',
): Promise<void> {
  await app.openTab('Insights');
  await page.getByRole('radio', {name: view}).click();
}

export async function saveBackup(app: AppDriver, page: Page): Promise<Buffer> {
  await openSetting(app, page, 'Back up and restore');
  const download = page.waitForEvent('download');
  await getButton(page, 'Save a backup').click();
  return readFile(await (await download).path());
}

export async function restoreBackup(app: AppDriver, page: Page, bytes: Buffer): Promise<void> {
  await openSetting(app, page, 'Back up and restore');
  await chooseFile(page, 'Choose a backup', 'backup.sqlite', bytes);
}

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await getButton(page, 'Send sign-in code').click();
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
  app: AppDriver,
  page: Page,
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

export async function startRun(app: AppDriver, page: Page, options: RunOptions): Promise<void> {
  await setUpRun(app, page, options);
  await getButton(page, 'Start').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
}
