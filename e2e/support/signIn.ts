import {expect, type Page} from '@playwright/test';

/** Returns the latest code in the local inbox for `email`. */
export async function readSignInCode(email: string): Promise<string> {
  const response = await fetch(
    `${process.env.E2E_INBOX_URL}/messages?to=${encodeURIComponent(email)}`,
  );
  const [latestMessage] = await response.json();
  expect(latestMessage, `a message to ${email}`).toBeDefined();
  return latestMessage.code;
}

/** Goes from the sign-in screen to the Library. */
export async function signIn(page: Page, email: string) {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('request-code-button').tap();
  // The mail is in the inbox by the time the app asks for the code.
  await page.getByTestId('code-input').waitFor();
  await page.getByTestId('code-input').fill(await readSignInCode(email));
  await expect(page.getByTestId('library-screen')).toBeVisible();
}
