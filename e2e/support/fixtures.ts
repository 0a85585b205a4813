import {join} from 'node:path';

import {type BrowserContext, type Page, test as base} from '@playwright/test';

import {createI18n, resolveLanguage} from '@core/i18n/createI18n';

import {collectPageErrors} from './pageErrors';
import {writeStableScreenshot} from './screenshots';
import {recordUtterances} from './speech';

const SCREENSHOT_DIRECTORY = join(__dirname, '../../screenshots');

/** `key` has the form `namespace:path`. The default namespace is `common`. */
export type Translate = (
  key: string,
  options?: Record<string, unknown>,
) => string;

interface Fixtures {
  /** The phone's text size setting. */
  fontScale: number;
  /** An address that no other test uses. */
  email: string;
  t: Translate;
  /** Opens the app on another device. An uncaught or console error on any device fails the test. */
  openDevice(): Promise<Page>;
  /** Writes screenshots/PROJECT/NAME.png. */
  captureScreenshot(name: string): Promise<void>;
}

export const test = base.extend<Fixtures>({
  fontScale: [1, {option: true}],

  async openDevice({playwright, fontScale}, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await provide(async () => {
      // A temporary profile: a private context's file system is too slow for SQLite.
      const context = await playwright.chromium.launchPersistentContext('');
      contexts.push(context);
      collectPageErrors(context, pageErrors);
      await recordUtterances(context);
      const page = context.pages()[0]!;
      await page.goto(fontScale === 1 ? '/' : `/?fontScale=${fontScale}`);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    base.expect(pageErrors, 'uncaught errors and console errors').toEqual([]);
  },

  page: async ({openDevice}, provide) => provide(await openDevice()),

  context: ({page}, provide) => provide(page.context()),

  email: ({page: _page}, provide) =>
    provide(`learner-${crypto.randomUUID().slice(0, 8)}@example.com`),

  async t({locale}, provide) {
    const i18n = createI18n(resolveLanguage('system', [locale!]));
    await provide((key, options) => {
      if (!i18n.exists(key, options)) {
        throw new Error(`No translation for the key "${key}"`);
      }
      return (i18n.t as Translate)(key, options);
    });
  },

  async captureScreenshot({page}, provide, {project}) {
    await provide(name =>
      writeStableScreenshot(
        page,
        join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`),
      ),
    );
  },
});
