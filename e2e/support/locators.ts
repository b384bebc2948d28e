import {type Locator, type Page} from '@playwright/test';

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
