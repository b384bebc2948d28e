import {defineConfig} from '@playwright/test';
import {findChromium} from './e2e/support/chromium';
import {getPreviewUrl, isReusingServers, listWebServers} from './e2e/support/servers';

// Workers load this file again, and inherit the variable.
process.env.INSTEP_TEST_PID ??= String(process.pid);

export default defineConfig({
  // A run empties its output directory, so concurrent runs on shared servers each need their own.
  outputDir: isReusingServers ? `test-results/${process.env.INSTEP_TEST_PID}` : 'test-results',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: isReusingServers ? 1 : '50%',
  timeout: 180_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  webServer: listWebServers(),
  use: {
    baseURL: getPreviewUrl(),
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      use: {contextOptions: {reducedMotion: 'reduce'}},
    },
  ],
});
