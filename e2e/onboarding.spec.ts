import {pairDevice, saveSheetInput, skipOnboardingPages} from './support/actions';
import {expect, test} from './support/fixtures';
import {getButton, getSheetButton, getVisibleText} from './support/locators';

test.describe('profile', () => {
  test.beforeEach(async ({app, page}) => {
    await app.open('new-runner');
    await skipOnboardingPages(page, 1);
  });

  test('a weight of 68,5 is 68.5 kg', async ({page}) => {
    await getButton(page, 'Type your weight').click();
    await saveSheetInput(page, '68,5');

    await expect(page.getByTestId('weightKg')).toHaveText('68.5');
  });

  test('a height of 95 is refused with the allowed range', async ({page}) => {
    await getButton(page, 'Type your height').click();
    await saveSheetInput(page, '95');

    await expect(page.getByRole('alert')).toContainText('100 to 230 cm');
  });

  test('closing a sheet with edited text asks first', async ({page}) => {
    await getButton(page, 'Type your height').click();
    await page.getByRole('textbox').fill('181');
    await getSheetButton(page, 'Close').click();

    await expect(getSheetButton(page, 'Discard change')).toBeVisible();
  });

  test('dragging the ruler to the left raises the value', async ({page}) => {
    const {x, y} = await page.getByRole('slider', {name: 'Height'}).boundingBox();
    await page.mouse.move(x + 200, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 100, y + 20, {steps: 20});
    await page.mouse.up();

    await expect(page.getByTestId('heightCm')).toHaveText(/^18[0-2]$/);
  });
});

test.describe('pairing', () => {
  test('one insole does not complete the pair', async ({app, page}) => {
    await app.open('new-runner');
    await skipOnboardingPages(page);
    await pairDevice(app, page, 'left insole');

    await expect(getButton(page, 'Pair your right insole to continue')).toBeDisabled();
  });

  test('a denied permission links to the system settings', async ({app, page}) => {
    await app.open('new-runner', {permissionAnswer: 'denied'});
    await skipOnboardingPages(page);

    await expect(getButton(page, 'Open settings')).toBeVisible();
  });

  test('the scan starts when Bluetooth is switched on', async ({app, page}) => {
    await app.open('new-runner', {bluetoothState: 'off'});
    await skipOnboardingPages(page);
    await expect(getVisibleText(page, 'Bluetooth is off')).toBeVisible();
    await app.updateSimulator({bluetoothState: 'on'});
    await pairDevice(app, page, 'left insole');

    await expect(getVisibleText(page, /^Paired · \d+%/)).toBeVisible();
  });

  test('a failed connection can be retried', async ({app, page}) => {
    await app.open('new-runner', {failingDevices: ['insoleLeft']});
    await skipOnboardingPages(page);
    await pairDevice(app, page, 'left insole');
    await app.advanceSeconds(10);
    await expect(page.getByRole('alert')).toContainText('We couldn’t connect to the left insole');
    await app.updateSimulator({failingDevices: []});
    await pairDevice(app, page, 'left insole');

    await expect(getVisibleText(page, /^Paired/)).toBeVisible();
  });
});
