import {expect, goOffline, readSignInCode, test} from '../support';
import {signInWithProvider} from '../support/account';

test('sign-in', async ({page, email, captureScreenshot}) => {
  await expect(page.getByTestId('sign-in-screen')).toBeVisible();
  await captureScreenshot('auth-sign-in');

  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('request-code-button').tap();
  await page.getByTestId('code-input').fill('204');
  await captureScreenshot('auth-code');

  const code = await readSignInCode(email);
  await page
    .getByTestId('code-input')
    .fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshot('auth-code-incorrect');
});

test('sign-in while offline', async ({page, email, t, captureScreenshot}) => {
  await page.getByTestId('email-input').fill(email);
  await goOffline(page);
  await page.getByTestId('request-code-button').tap();
  await expect(page.getByText(t('auth:continueOffline'))).toBeVisible();
  await captureScreenshot('auth-offline');
});

test('sign-in without Google services', async ({
  page,
  email,
  t,
  captureScreenshot,
}) => {
  await page.evaluate(() => {
    const url = new URL(location.href);
    url.searchParams.set('googleServices', 'missing');
    history.replaceState(null, '', url);
  });
  await page.getByTestId('google-button').tap();
  await expect(page.getByText(t('auth:noGoogleServices'))).toBeVisible();
  await captureScreenshot('auth-no-google');

  await signInWithProvider(page, 'apple', 'unverified');
  await expect(
    page.getByText(t('auth:errors.emailNotVerified', {provider: 'Apple'})),
  ).toBeVisible();
  await captureScreenshot('auth-provider-refused');

  await page.context().route('**/auth/code/request', route =>
    route.fulfill({
      status: 429,
      headers: {'Retry-After': '1500'},
      json: {code: 'too_many_codes'},
    }),
  );
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('request-code-button').tap();
  await page.getByTestId('code-input').fill('20481937');
  await captureScreenshot('auth-long-code');
});
