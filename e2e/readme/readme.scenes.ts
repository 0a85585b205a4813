import {DEMO_EMAIL} from '@dev/demo/demoEmail';
import {VIDEO} from '@dev/demo/material/recordings';
import {STORY} from '@dev/demo/material/story';
import {startDemoSeed} from '@dev/node/projectServices';

import {expect, signIn, test} from '../support';
import {getSourceRow} from '../support/import';
import {closeLookup} from '../support/lookup';
import {openNetworkTab, searchCenter} from '../support/network';
import {tapButton} from '../support/phrases';
import {getCurrentWord} from '../support/player';
import {openSource, tapWord} from '../support/reader';
import {openReviewTab, showAnswer, startReview} from '../support/review';
import {writeStrip} from './writeStrip';

test('the pictures of the README', async ({
  page,
  baseURL,
  t,
  captureScreenshot,
}) => {
  const seed = startDemoSeed(`${baseURL}/api`, process.env.E2E_INBOX_URL!);
  expect(await seed.exit).toMatchObject({isSuccess: true});
  await signIn(page, DEMO_EMAIL);

  await getSourceRow(page, VIDEO.title).getByTestId('source-title').tap();
  await expect(page.getByTestId('current-sentence')).toBeVisible();
  await tapButton(page, t('playback:pause'));
  await captureScreenshot('player');
  // Puts a Card with a clip and a translation first in the review.
  await getCurrentWord(page, 'eye').tap();
  await expect(page.getByTestId('context-meaning')).toBeVisible();
  await page.getByTestId('lookup-review-button').tap();
  await expect(page.getByTestId('lookup-added')).toBeVisible();
  await closeLookup(page);
  await tapButton(page, t('back'));

  await openSource(page, STORY.title);
  await captureScreenshot('reader');
  await tapWord(page, 'chase');
  await expect(page.getByTestId('context-meaning')).toBeVisible();
  await captureScreenshot('lookup');
  await closeLookup(page);
  await tapButton(page, t('back'));
  await expect(page.getByTestId('source-cover').first()).toBeVisible();
  await captureScreenshot('library');

  await page.getByRole('tab', {name: t('tabs.Phrases')}).tap();
  await expect(page.getByTestId('phrase-text').first()).toBeVisible();
  await captureScreenshot('phrases');

  await openNetworkTab(page, t);
  await searchCenter(page, t, 'candid');
  await expect(page.getByTestId('neighbor-node').first()).toBeVisible();
  await captureScreenshot('network');

  await openReviewTab(page, t);
  await captureScreenshot('review');
  await page.getByTestId('stats-button').tap();
  await tapButton(page, t('stats:range.month'));
  await captureScreenshot('stats');
  await tapButton(page, t('back'));
  await startReview(page);
  await showAnswer(page);
  await captureScreenshot('card');

  await writeStrip(page, 'study', ['library', 'lookup', 'player', 'card']);
  await writeStrip(page, 'progress', ['phrases', 'network', 'review', 'stats']);
});
