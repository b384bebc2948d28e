import {
  chooseFile,
  createAccount,
  openSetting,
  restoreBackup,
  saveBackup,
} from '../support/actions';
import {expect} from '../support/fixtures';
import {getButton, getSheetButton, getVisibleText} from '../support/locators';
import {defineScreenshot} from '../support/screenshots';

defineScreenshot('settings', async ({app, page}) => {
  await app.open('no-runs');
  await app.openTab('Settings');
  await expect(getVisibleText(page, 'Your data')).toBeVisible();
});

for (const title of [
  'Profile',
  'Units',
  'Devices',
  'Back up and restore',
  'Sign out',
  'Delete all data',
  'Delete account',
]) {
  defineScreenshot(`settings-${title.toLowerCase().replaceAll(' ', '-')}`, async ({app, page}) => {
    await app.open('one-insole');
    await openSetting(app, page, title);
  });
}

defineScreenshot('settings-delete-account-offline', async ({app, page}) => {
  await app.open('no-runs', {isOnline: false});
  await openSetting(app, page, 'Delete account');
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenshot('settings-sign-in-again', async ({app, page}) => {
  await app.open('no-runs');
  await openSetting(app, page, 'Delete account');
  await getSheetButton(page, 'Delete account').click();
  await expect(getSheetButton(page, 'Email me a sign-in code')).toBeVisible();
});

defineScreenshot('settings-restore-refused', async ({app, page}) => {
  await app.open('no-runs');
  await openSetting(app, page, 'Back up and restore');
  await chooseFile(
    page,
    'Choose a backup',
    'notes.txt',
    Buffer.from('shopping list\n'.repeat(100)),
  );
  await expect(page.getByRole('alert')).toBeVisible();
});

defineScreenshot('account-deleted-on-another-phone', async ({app, page}) => {
  await app.open('two-runs');
  await app.emitPushMessage({type: 'accountDeleted'});
  await expect(getSheetButton(page, 'Back up my runs')).toBeVisible();
});

defineScreenshot('settings-restore-complete', async ({app, page}) => {
  await app.open('two-runs');
  const bytes = await saveBackup(app, page);
  await app.open('no-runs');
  await restoreBackup(app, page, bytes);
  await expect(page.getByRole('alert')).toContainText('2 runs restored');
});

defineScreenshot('settings-profile-with-photo', async ({app, page}) => {
  await app.open(null);
  await createAccount(app, page);
  const photoBytes = await page.screenshot({clip: {x: 95, y: 120, width: 200, height: 200}});
  await openSetting(app, page, 'Profile');
  await chooseFile(page, 'Add a photo', 'me.png', photoBytes, 'image/png');
  await expect(getButton(page, 'Change photo')).toBeVisible();
});
