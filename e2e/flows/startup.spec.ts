import type {Page} from '@playwright/test';

import type {Platform} from '@core/platform';

import {expect, signIn, test} from '../support';

declare const platform: Platform;

async function executeSql(page: Page, sql: string) {
  await page.waitForFunction(() => 'platform' in globalThis);
  return page.evaluate(async statement => {
    const connection = await platform.databases.open('startup-test');
    await connection.execute('PRAGMA journal_mode = WAL');
    return connection.execute(statement);
  }, sql);
}

test('the app starts and a sign-in survives a reload', async ({
  page,
  email,
}) => {
  await signIn(page, email);
  await page.reload();
  await expect(page.getByTestId('library-screen')).toBeVisible();
});

test('an open database survives a reload', async ({page}) => {
  await executeSql(page, "CREATE TABLE notes AS SELECT 'saved' AS text");
  await page.reload();
  expect(await executeSql(page, 'SELECT text FROM notes')).toEqual([
    {text: 'saved'},
  ]);
});
