import {createAccount, startRun} from './support/actions';
import {createUniqueEmail} from './support/appDriver';
import {expect, test} from './support/fixtures';
import {getVisibleText} from './support/locators';

test('a run that has just finished survives a reload, and the scenario is not seeded again', async ({
  app,
  page,
}) => {
  await app.open('two-runs');
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(70);
  await app.holdToFinish();

  await app.reload();

  await app.openTab('History');
  await expect(page.getByTestId('history-run')).toHaveCount(3);
});

test('the simulated clock and settings survive a reload', async ({app}) => {
  await app.open('no-runs');
  await app.updateSimulator({paceSPerKm: 400});
  await app.advanceSeconds(600);
  const {wallTimeMs} = await app.getState();

  await app.reload();

  const state = await app.getState();
  expect(state.settings.paceSPerKm).toBe(400);
  expect(state.wallTimeMs).toBeGreaterThanOrEqual(wallTimeMs);
});

test('a scenario leaves a real sign-in and its data untouched', async ({app, page}) => {
  await app.open(null);
  const email = await createAccount(app, page);

  await app.open('two-runs');
  await app.open(null);

  await expect(getVisibleText(page, 'No runs yet')).toBeVisible();
  await app.openTab('Settings');
  await expect(getVisibleText(page, email)).toBeVisible();
});

test('with the network switched off, a request does not reach the server', async ({app, page}) => {
  await app.open(null, {isOnline: false});

  await page.getByRole('textbox', {name: 'Email'}).fill(createUniqueEmail());
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Sign-in code'})).toBeHidden();
});

test.describe('in a wide window', () => {
  test.use({viewport: {width: 1440, height: 900}});

  test('the panel switches scenarios and controls the app beside it', async ({page}) => {
    const phone = page.frameLocator('iframe');
    await page.goto('/?scenario=new-runner');
    await page.getByRole('button', {name: 'No runs yet'}).click({timeout: 120_000});
    await phone.getByRole('tab', {name: 'Run'}).click({timeout: 60_000});
    await phone.getByRole('radio', {name: 'Indoor'}).click();
    await phone.getByRole('button', {name: 'Start', exact: true}).click();
    await expect(phone.getByRole('button', {name: 'Pause'})).toBeVisible();

    await page
      .getByRole('group', {name: 'Left insole'})
      .getByRole('button', {name: 'Lost'})
      .click();

    await expect(page.getByRole('listitem').filter({hasText: /left insole/i})).toBeVisible();
  });
});
