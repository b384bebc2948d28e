import {expect, type Locator, type Page} from '@playwright/test';
import type {AppDriver} from './appDriver';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getSheetButton(page: Page, name: string): Locator {
  return page.getByRole('dialog').getByRole('button', {name, exact: true});
}

/** Screens that are not in front stay in the page, hidden. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({visible: true}).first();
}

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
  name: 'left tracker' | 'right tracker' | 'heart-rate strap',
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
