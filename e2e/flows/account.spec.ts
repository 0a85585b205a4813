import {expect, signIn, test} from '../support';
import {
  confirmDeletion,
  openAccount,
  signInWithProvider,
} from '../support/account';

test('an account that is deleted on one phone leaves its other phone', async ({
  page,
  openDevice,
  email,
  t,
}) => {
  await signIn(page, email);
  const otherPage = await openDevice();
  await signInWithProvider(otherPage, 'apple', email);
  await openAccount(otherPage);
  await otherPage.getByTestId('delete-account-row').tap();

  await confirmDeletion(otherPage, t);
  await expect(otherPage.getByText(t('auth:accountDeleted'))).toBeVisible();
  await page.reload();

  await expect(page.getByText(t('auth:accountDeleted'))).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(email);
});
