import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import type {AppDriver} from './appDriver';
import {expect, test} from './fixtures';

const LARGE_PHONE = {width: 390, height: 844, insets: {top: 47, bottom: 34}};
const SMALL_PHONE = {width: 320, height: 568, insets: {top: 20, bottom: 0}};

type Phone = typeof LARGE_PHONE;

const ALL_VARIANTS = [
  {phone: LARGE_PHONE, colorScheme: 'light'},
  {phone: LARGE_PHONE, colorScheme: 'dark'},
  {phone: SMALL_PHONE, colorScheme: 'dark'},
  {phone: SMALL_PHONE, colorScheme: 'light'},
] as const;

/** With INSTEP_QUICK=1, only the first variant is captured. */
const VARIANTS = process.env.INSTEP_QUICK === '1' ? ALL_VARIANTS.slice(0, 1) : ALL_VARIANTS;

/** A list of years has no useful whole length. */
const MAX_FULL_HEIGHT_PX = 4000;
/** Layout events, then charts, follow a resize by a few frames. */
const SETTLE_TIME_MS = 400;

/** Returns the height that the visible scroll view hides. */
function measureOverflowPx(): number {
  const root = [...document.querySelectorAll('[aria-modal="true"]')].pop() ?? document.body;
  const overflows = [...root.querySelectorAll('div')]
    .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter(element => element.closest('[aria-hidden="true"], [inert]') === null)
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflows);
}

async function listAccessibilityFindings(page: Page): Promise<string[]> {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    // This rule is about keyboard focus in a browser; a phone scrolls by touch and screen reader.
    .disableRules(['scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}\n${node.failureSummary}`));
}

async function writeContactSheet(page: Page, images: Buffer[], filePath: string): Promise<void> {
  const sheetPage = await page.context().newPage();
  const tags = images.map(image => `<img src="data:image/png;base64,${image.toString('base64')}">`);
  await sheetPage.setContent(
    `<body style="display: inline-flex; align-items: start; gap: 16px; margin: 0; padding: 16px; background: gray">${tags.join('')}`,
  );
  await sheetPage.locator('body').screenshot({path: filePath});
  await sheetPage.close();
}

async function captureVariants(
  page: Page,
  setInsets: (phone: Phone) => Promise<unknown>,
  basePath: string,
): Promise<void> {
  async function captureImage(width: number, height: number, fileName: string): Promise<Buffer> {
    await page.setViewportSize({width, height});
    await page.waitForTimeout(SETTLE_TIME_MS);
    return page.screenshot({path: path.join(basePath, `${fileName}.png`)});
  }

  const images: Buffer[] = [];
  const fullImages: Buffer[] = [];
  for (const {phone, colorScheme} of VARIANTS) {
    const fileName = `${phone.width}-${colorScheme}`;
    await page.emulateMedia({colorScheme});
    await setInsets(phone);
    images.push(await captureImage(phone.width, phone.height, fileName));
    const overflowPx = await page.evaluate(measureOverflowPx);
    if (overflowPx > 1) {
      const fullHeight = Math.min(phone.height + overflowPx, MAX_FULL_HEIGHT_PX);
      fullImages.push(await captureImage(phone.width, fullHeight, `${fileName}-full`));
    }
    if (phone === LARGE_PHONE) {
      expect.soft(await listAccessibilityFindings(page), `accessibility, ${fileName}`).toEqual([]);
    }
  }
  await writeContactSheet(page, images, `${basePath}.png`);
  if (fullImages.length > 0) {
    await writeContactSheet(page, fullImages, `${basePath}-full.png`);
  }
}

/**
 * Declares one entry of `npm run screenshots`. `showState` brings the app into the state, and ends
 * by waiting for something that proves it.
 */
export function defineScreenshot(
  name: string,
  showState: (fixtures: {app: AppDriver; page: Page}) => Promise<void>,
): void {
  test(name, async ({app, page}) => {
    const devTools = await page.context().newCDPSession(page);
    const setInsets = ({insets}: Phone) =>
      devTools.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await setInsets(LARGE_PHONE);
    await showState({app, page});
    await captureVariants(page, setInsets, path.join('screenshots', name));
  });
}
