import {readFile} from 'node:fs/promises';
import {
  openRun,
  openSetting,
  pairDevice,
  saveSheetInput,
  skipOnboardingPages,
  startRun,
} from './support/actions';
import {expect, test} from './support/fixtures';
import {getButton, getVisibleText} from './support/locators';

async function recordIndoorRun(app, page, durationS) {
  await startRun(app, page, {type: 'Indoor'});
  await app.advanceSeconds(durationS);
  await app.holdToFinish();
  await expect(page.getByTestId('summary-distance')).toBeVisible();
}

test('acceptance 3: a five-minute indoor run has a summary with all five technique metrics', async ({
  app,
  page,
}) => {
  await app.open(null);
  await app.signIn();
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left insole');
  await pairDevice(app, page, 'right insole');
  await getButton(page, 'Continue').click();
  await recordIndoorRun(app, page, 300);

  await expect(page.getByTestId('summary-time')).toHaveText('5:00');
  await expect(page.getByTestId('technique-cadence')).toContainText(/1[67]\d(\.\d)? spm/);
  await expect(page.getByTestId('technique-stepLength')).toContainText(/\d{2,3} cm/);
  await expect(page.getByTestId('technique-balance')).toContainText(/(49|50|51) \/ (49|50|51)/);
  await expect(page.getByTestId('technique-footStrike')).toContainText(/\d+% heel/);
  await expect(page.getByTestId('technique-pronation')).toContainText(/\d\.\d+°/);
});

test('acceptance 4: a treadmill distance of 5.0 km rescales distance and pace', async ({
  app,
  page,
}) => {
  await app.open('no-runs');
  await recordIndoorRun(app, page, 300);
  await getButton(page, /^Enter treadmill distance/).click();
  await saveSheetInput(page, '5.0');

  await expect(page.getByTestId('summary-distance')).toHaveText('5.00');
  await expect(page.getByTestId('summary-pace')).toHaveText('1:00');
});

test('a finished run is in History exactly once after a reload', async ({app, page}) => {
  await app.open('no-runs');
  await recordIndoorRun(app, page, 90);
  await app.reload();
  await app.openTab('History');

  await expect(page.getByTestId('history-run')).toHaveText([/1:30/]);
});

test.describe('a stored run', () => {
  test.beforeEach(({app}) => app.open('two-runs'));

  test('an edited title shows in History', async ({app, page}) => {
    const title = '=River "loop" <fast> 🏃';
    await openRun(app, page);
    await getButton(page, /^Edit title/).click();
    await saveSheetInput(page, title);
    await getButton(page, 'See all runs').click();

    await expect(page.getByTestId('history-run').first()).toContainText(title);
  });

  test('a note survives a reload', async ({app, page}) => {
    await openRun(app, page);
    await getButton(page, 'Add a note about this run').click();
    await saveSheetInput(page, 'Windy on the bridge');
    await expect(page.getByRole('dialog')).toBeHidden();
    await app.reload();
    await openRun(app, page);

    await expect(getVisibleText(page, 'Windy on the bridge')).toBeVisible();
  });

  test('a failed save keeps the typed text', async ({app, page}) => {
    await openRun(app, page);
    await app.updateSimulator({isDiskFull: true});
    await getButton(page, 'Add a note about this run').click();
    await saveSheetInput(page, 'Windy on the bridge');

    await expect(page.getByRole('alert')).toContainText('We couldn’t save that');
    await expect(page.getByRole('textbox')).toHaveValue('Windy on the bridge');
  });

  test('one cursor moves on all three charts', async ({app, page}) => {
    await openRun(app, page, 1);
    await page.getByRole('img', {name: /^Cadence over/}).click();

    await expect(page.getByText(/ at \d\.\d\d km$/)).toHaveCount(3);
  });

  test('after a change of units the splits are in miles', async ({app, page}) => {
    await openSetting(app, page, 'Units');
    await page.getByRole('radio', {name: 'Miles'}).click();
    await openRun(app, page);

    await expect(page.getByRole('group', {name: /^mi \d: pace/})).toHaveCount(3);
  });

  test('an indoor run offers no GPX export', async ({app, page}) => {
    await openRun(app, page, 1);
    await getButton(page, 'Export run').click();

    await expect(page.getByRole('dialog').getByText(/^(TCX|GPX|CSV)$/)).toHaveText(['TCX', 'CSV']);
  });

  test('the TCX export reaches the share sheet', async ({app, page}) => {
    await openRun(app, page);
    await getButton(page, 'Export run').click();
    const download = page.waitForEvent('download');
    await getButton(page, /^TCX/).click();

    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '<TrainingCenterDatabase',
    );
  });
});
