import {test as baseTest, expect, type ConsoleMessage} from '@playwright/test';
import {AppDriver} from './appDriver';
import {getPreviewUrl} from './servers';

/** Chromium logs each failed request. For the API, that is an answer which the app handles. */
function isApiRequestLog(message: ConsoleMessage): boolean {
  return (
    message.text().startsWith('WebSocket connection to') ||
    (message.text().startsWith('Failed to load resource') &&
      !message.location().url.startsWith(getPreviewUrl()))
  );
}

const LEAKED_VALUE_PATTERN = /\b(undefined|null|NaN|Infinity)\b|\[object /;

/**
 * Every test fails on an uncaught exception, on a console error that it has not allowed, and on a
 * raw JavaScript value in the final screen's text.
 */
export const test = baseTest.extend<{app: AppDriver}>({
  app: [
    async ({page}, provideFixture) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack ?? String(error)));
      page.on('console', message => {
        if (message.type() === 'error' && !isApiRequestLog(message)) {
          errors.push(message.text());
        }
      });
      const app = new AppDriver(page);
      await provideFixture(app);
      const unexpectedErrors = errors.filter(error => !app.isErrorAllowed(error));
      expect(unexpectedErrors, 'console and page errors').toEqual([]);
      await expect(page.locator('body')).not.toContainText(LEAKED_VALUE_PATTERN, {
        useInnerText: true,
      });
    },
    {auto: true},
  ],
});

export {expect};
