import {pairDevice, requestCode, saveSheetInput, skipOnboardingPages} from '../support/actions';
import {createUniqueEmail} from '../support/appDriver';
import {expect} from '../support/fixtures';
import {getButton, getVisibleText} from '../support/locators';
import {defineScreenshot} from '../support/screenshots';

defineScreenshot('sign-in', async ({app, page}) => {
  await app.open(null);
  await page.getByRole('textbox').fill('runner@example.com');
});

defineScreenshot('sign-in-offline', async ({app, page}) => {
  await app.open(null, {isOnline: false});
  await page.route('**/auth/start', route => route.abort());
  await requestCode(page, 'runner@example.com');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenshot('sign-in-code-unreachable', async ({app, page}) => {
  await app.open(null);
  await page.route('**/auth/verify', route => route.abort());
  await app.signIn(createUniqueEmail());
  await expect(getButton(page, 'Retry')).toBeVisible();
});

defineScreenshot('sign-in-wrong-code', async ({app, page}) => {
  const email = createUniqueEmail();
  await app.open(null);
  await requestCode(page, email);
  const wrongCode = (await app.readSignInCode(email)) === '000000' ? '111111' : '000000';
  await page.getByRole('textbox', {name: 'Sign-in code'}).fill(wrongCode);
  await expect(page.getByRole('alert')).toContainText('That code didn’t work');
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

defineScreenshot('pairing-one-insole', async ({app, page}) => {
  await app.open('new-runner');
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left insole');
  await expect(getVisibleText(page, /^Paired/)).toBeVisible();
});

defineScreenshot('pairing-complete', async ({app, page}) => {
  await app.open('new-runner');
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left insole');
  await pairDevice(app, page, 'right insole');
  await pairDevice(app, page, 'heart-rate strap');
});

defineScreenshot('pairing-connection-failed', async ({app, page}) => {
  await app.open('new-runner', {failingDevices: ['insoleLeft']});
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left insole');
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
