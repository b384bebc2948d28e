import {createAccount, pairDevice, requestCode, skipOnboardingPages} from './support/actions';
import {createUniqueEmail} from './support/appDriver';
import {expect, test} from './support/fixtures';
import {getButton, getVisibleText} from './support/locators';

test.beforeEach(({app}) => app.open(null));

test('acceptance 1: a fresh install signs in, finishes onboarding and shows "No runs yet"', async ({
  app,
  page,
}) => {
  await app.signIn();
  await skipOnboardingPages(page);
  await pairDevice(app, page, 'left insole');
  await pairDevice(app, page, 'right insole');
  await getButton(page, 'Continue').click();

  await expect(getVisibleText(page, 'No runs yet')).toBeVisible();
});

test('the app opens without the server after the first sign-in', async ({app, page}) => {
  await createAccount(app, page);
  await page.route(/\/(auth|account)\b(?!.*\.bundle)/, route => route.abort());
  await app.reload();

  await expect(getVisibleText(page, 'No runs yet')).toBeVisible();
});

test('an email with capitals and a code with spaces sign in', async ({app, page}) => {
  const email = createUniqueEmail();
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await app.readSignInCode(email);
  await page
    .getByRole('textbox', {name: 'Sign-in code'})
    .fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(getVisibleText(page, 'Welcome to Instep')).toBeVisible();
});

test('a wrong code shows a message, and the correct code still signs in', async ({app, page}) => {
  const email = createUniqueEmail();
  await requestCode(page, email);
  const code = await app.readSignInCode(email);
  const codeInput = page.getByRole('textbox', {name: 'Sign-in code'});
  await codeInput.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('That code didn’t work');
  await codeInput.fill(code);

  await expect(getVisibleText(page, 'Welcome to Instep')).toBeVisible();
});

test('a rate limit names the wait, and leads to the code that was already sent', async ({page}) => {
  await requestCode(page, createUniqueEmail());
  await getButton(page, 'Back').click();
  await getButton(page, 'Send sign-in code').click();
  await expect(page.getByRole('alert')).toContainText(/Please wait \d+ seconds?/);
  await getButton(page, 'I already have a code').click();

  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
});

test('an unreachable server shows a message, and Retry succeeds', async ({page}) => {
  await page.route('**/auth/start', route => route.abort(), {times: 1});
  await requestCode(page, createUniqueEmail());
  await expect(page.getByRole('alert')).toContainText('We couldn’t reach Instep');
  await getButton(page, 'Retry').click();

  await expect(getVisibleText(page, 'Check your email')).toBeVisible();
});

test('a request that gets no response times out with a message', async ({page}) => {
  await page.route('**/auth/start', () => {});
  await requestCode(page, createUniqueEmail());

  await expect(page.getByRole('alert')).toContainText('That took too long', {timeout: 20_000});
});
