import {expect, type Page} from '@playwright/test';

import {pressAndroidBack} from './device';
import type {Translate} from './fixtures';
import {importText} from './import';
import {openSource, tapWord} from './reader';
import {signIn} from './signIn';

/** Model-written. No dictionary knows "Zorblat". */
const LOOKUP_TEXT = [
  'The host told a story to break the ice. A steel spring in the old clock had snapped, so he set it down.',
  'A guest named Zorblat wore a moss-green coat. He was offered a ride, but he turned the offer down.',
].join('\n\n');

export async function closeLookup(page: Page) {
  await pressAndroidBack(page);
  await expect(page.getByTestId('lookup-sheet')).toBeHidden();
}

/** Signs in, opens a text in the Reader and waits for the offline dictionary. */
export async function openLookupText(page: Page, t: Translate, email: string) {
  await signIn(page, email);
  await importText(page, t, {title: 'The Inn', text: LOOKUP_TEXT});
  await openSource(page);
  await tapWord(page, 'story');
  await expect(page.getByText(t('lookup:source.core'))).toBeVisible();
  await closeLookup(page);
}
