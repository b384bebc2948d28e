import {createUniqueEmail} from '../support/appDriver';
import {expect} from '../support/fixtures';
import {defineScreenshot} from '../support/screenshots';
import {
  getButton,
  getVisibleText,
  pairDevice,
  saveSheetInput,
  skipOnboardingPages,
} from '../support/steps';

defineScreenshot('sign-in', async ({app, page}) => {
  await app.open(null);
  await page.getByRole('textbox').fill('runner@example.com');
});

defineScreenshot('sign-in-offline', async ({app, page}) => {
  await app.open(null, {isOnline: false});
  await page.route('**/auth/start', route => route.abort());
  await page.getByRole('textbox').fill('runner@example.com');
  await getButton(page, 'Send sign-in code').click();
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenshot('sign-in-code-unreachable', async ({app, page}) => {
  await app.open(null);
  await page.route('**/auth/verify', route => route.abort());
  await app.signIn(createUniqueEmail());
  await expect(getButton(page, 'Retry')).toBeVisible();
});

['units', 'body', 'birth-year', 'max-heart-rate'].forEach((name, pageIndex) => {
  defineScreenshot(`onboarding-${name}`, async ({app, page}) => {
    await app.open('new-runner');
    await skipOnboardingPages(page, pageIndex);
  });
});

defineScreenshot('onboarding-invalid-height', async ({app, page}) => {
  await app.open('new-runner');
  await skipOnboardingPages(page, 1);
  await getButton(page, 'Type your height').click();
  await saveSheetInput(page, '95');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenshot('pairing-one-tracker', async ({app, page}) => {
  await app.open('new-runner');
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left tracker');
  await expect(getVisibleText(page, /^Paired/)).toBeVisible();
});

defineScreenshot('pairing-complete', async ({app, page}) => {
  await app.open('new-runner');
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left tracker');
  await pairDevice(app, page, 'right tracker');
  await pairDevice(app, page, 'heart-rate strap');
});

defineScreenshot('pairing-connection-failed', async ({app, page}) => {
  await app.open('new-runner', {failingDevices: ['insoleLeft']});
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left tracker');
  await app.advanceSeconds(10);
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenshot('pairing-nothing-found', async ({app, page}) => {
  await app.open('new-runner', {outOfRangeDevices: ['insoleLeft', 'insoleRight', 'hrStrap']});
  await skipOnboardingPages(page);
  await expect(getVisibleText(page, 'Searching…')).toBeVisible();
  await app.advanceSeconds(16);
  await expect(getVisibleText(page, 'Nothing found nearby')).toBeVisible();
});

defineScreenshot('pairing-bluetooth-off', async ({app, page}) => {
  await app.open('new-runner', {bluetoothState: 'off'});
  await skipOnboardingPages(page);
  await expect(getVisibleText(page, 'Bluetooth is off')).toBeVisible();
});

defineScreenshot('pairing-permission-denied', async ({app, page}) => {
  await app.open('new-runner', {permissionAnswer: 'denied'});
  await skipOnboardingPages(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
});
