import {chooseFile, createAccount, openSetting, restoreBackup, saveBackup} from './support/actions';
import {expect, test} from './support/fixtures';
import {getButton, getSheetButton, getVisibleText} from './support/locators';

async function confirmSetting(app, page, title) {
  await openSetting(app, page, title);
  await getSheetButton(page, title).click();
}

test('a backup restores its runs into a new account', async ({app, page}) => {
  await app.open('two-runs');
  const bytes = await saveBackup(app, page);
  await app.open(null);
  await createAccount(app, page);
  await restoreBackup(app, page, bytes);
  await expect(page.getByRole('alert')).toContainText('2 runs restored');
  await getButton(page, 'Back').click();
  await app.openTab('History');

  await expect(page.getByTestId('history-run')).toHaveCount(2);
});

test('a truncated backup is refused with the reason', async ({app, page}) => {
  await app.open('two-runs');
  const bytes = await saveBackup(app, page);
  await chooseFile(page, 'Choose a backup', 'backup.sqlite', bytes.subarray(0, bytes.length / 2));

  await expect(getVisibleText(page, 'That backup is incomplete or damaged')).toBeVisible();
});

test('a second account sees no run of the first', async ({app, page}) => {
  await app.open('two-runs');
  await confirmSetting(app, page, 'Sign out');
  await createAccount(app, page);

  await expect(getVisibleText(page, 'No runs yet')).toBeVisible();
});

test('Delete all data works offline, and returns to onboarding', async ({app, page}) => {
  await app.open('two-runs', {isOnline: false});
  await confirmSetting(app, page, 'Delete all data');

  await expect(getVisibleText(page, 'Welcome to Instep')).toBeVisible();
});

test('Delete account is disabled offline, with the reason', async ({app, page}) => {
  await app.open('no-runs', {isOnline: false});
  await openSetting(app, page, 'Delete account');

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(getSheetButton(page, 'Delete account')).toBeDisabled();
});

test('Delete account returns to sign-in', async ({app, page}) => {
  await app.open(null);
  await createAccount(app, page);
  await confirmSetting(app, page, 'Delete account');

  await expect(getButton(page, 'Send sign-in code')).toBeVisible();
});

test('an account deleted on another phone keeps its runs, and offers a backup', async ({
  app,
  page,
}) => {
  await app.open('two-runs');
  await app.emitPushMessage({type: 'accountDeleted'});
  await expect(getSheetButton(page, 'Back up my runs')).toBeVisible();
  await getSheetButton(page, 'Not now').click();
  await app.openTab('History');

  await expect(page.getByTestId('history-run')).toHaveCount(2);
});

test('a forgotten insole can be paired again', async ({app, page}) => {
  await app.open('no-runs');
  await openSetting(app, page, 'Devices');
  await getButton(page, 'Forget left insole').click();
  await getSheetButton(page, 'Forget').click();

  await expect(getButton(page, 'Pair left insole')).toBeVisible();
});

test.describe('photo', () => {
  test.beforeEach(async ({app, page}) => {
    await app.open(null);
    await createAccount(app, page);
    await openSetting(app, page, 'Profile');
  });

  test('an uploaded photo is shown', async ({page}) => {
    await chooseFile(page, 'Add a photo', 'me.png', await page.screenshot(), 'image/png');

    await expect(getButton(page, 'Change photo')).toBeVisible();
  });

  test('a photo is removed after a confirmation', async ({page}) => {
    await chooseFile(page, 'Add a photo', 'me.png', await page.screenshot(), 'image/png');
    await getButton(page, 'Remove').click();
    await getSheetButton(page, 'Remove photo').click();

    await expect(getButton(page, 'Add a photo')).toBeVisible();
  });

  test('a file that is not an image is refused', async ({page}) => {
    await chooseFile(page, 'Add a photo', 'me.png', Buffer.from('not an image'), 'image/png');

    await expect(page.getByRole('alert')).toContainText('Choose a JPEG or PNG photo');
  });
});
