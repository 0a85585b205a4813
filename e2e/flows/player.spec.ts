import {expect, performSwipe, pressAndroidBack, signIn, test} from '../support';
import {waitForMediaState} from '../support/audiobook';
import {closeLookup} from '../support/lookup';
import {tapButton} from '../support/phrases';
import {
  closeTools,
  getCurrentWord,
  getMediaTimeSec,
  openMedia,
  openPlayer,
  openTools,
  saveCurrentWord,
  seekTo,
} from '../support/player';
import {openReviewTab, showAnswer, startReview} from '../support/review';

/** A tap on the seek bar is exact to a pixel, and a busy machine delays progress events. */
const TOLERANCE_SEC = 1;

/** Runs in the page. Resolves with the extreme positions of two passes. */
function observeTwoPasses(video: HTMLVideoElement) {
  return new Promise<{minSec: number; maxSec: number}>(resolve => {
    const timesSec = [video.currentTime];
    let rewindCount = 0;
    video.addEventListener('timeupdate', () => {
      rewindCount += Number(video.currentTime < timesSec.at(-1)! - 5);
      timesSec.push(video.currentTime);
      if (rewindCount === 2) {
        resolve({minSec: Math.min(...timesSec), maxSec: Math.max(...timesSec)});
      }
    });
  });
}

/** Plays the Sentence at `timeSec` in a loop, so that it stays current under any load. */
async function openLoopingSentence(page, t, timeSec: number) {
  await openMedia(page, t, 'audio');
  await tapButton(page, t('playback:pause'));
  await seekTo(page, timeSec);
  await tapButton(page, t('player:loop.title'));
  await tapButton(page, t('playback:play'));
  await waitForMediaState(page, {isPlaying: true});
}

test.beforeEach(({page, email}) => signIn(page, email));

test('a podcast loops between A at 0:10 and B at 0:20', async ({page, t}) => {
  await openMedia(page, t, 'audio');
  await tapButton(page, t('playback:pause'));
  await seekTo(page, 10);
  await tapButton(page, t('player:repeat.setA'));
  await seekTo(page, 20);
  await tapButton(page, t('player:repeat.setB'));
  await openTools(page);
  await page.getByRole('radio', {name: '2×'}).tap();
  await closeTools(page, t);

  await tapButton(page, t('playback:play'));
  const {minSec, maxSec} = await page
    .locator('video')
    .evaluate(observeTwoPasses);

  expect(Math.abs(minSec - 10)).toBeLessThan(TOLERANCE_SEC);
  expect(Math.abs(maxSec - 20)).toBeLessThan(TOLERANCE_SEC);
});

test('a lookup pauses playback until its sheet closes', async ({page, t}) => {
  await openLoopingSentence(page, t, 12);

  await getCurrentWord(page, 'bakery').tap();
  await waitForMediaState(page, {isPlaying: false});
  await closeLookup(page);

  await waitForMediaState(page, {isPlaying: true});
});

test('a scrolled transcript returns to the current sentence', async ({
  page,
  t,
}) => {
  await openLoopingSentence(page, t, 2);
  await performSwipe(page.getByTestId('transcript'), 'up', 330);
  await expect(page.getByTestId('current-sentence')).not.toBeInViewport();

  await tapButton(page, t('player:returnToCurrent'));

  await expect(page.getByTestId('current-sentence')).toBeInViewport();
});

test('playback continues in the mini player and resumes at its position', async ({
  page,
  t,
}) => {
  await openLoopingSentence(page, t, 72);

  await tapButton(page, t('back'));
  await expect(page.getByTestId('mini-player')).toBeVisible();
  await waitForMediaState(page, {isPlaying: true});
  await tapButton(page, t('player:mini.close'));
  await expect(page.locator('video')).toHaveCount(0);
  await openPlayer(page);

  expect(await getMediaTimeSec(page)).toBeGreaterThan(69);
  await expect(page.getByTestId('current-sentence')).toBeInViewport();
});

test('dictation pauses after the sentence and marks a missed word', async ({
  page,
  t,
}) => {
  await openMedia(page, t, 'audio');
  await tapButton(page, t('playback:pause'));
  await seekTo(page, 7);
  await openTools(page);
  await tapButton(page, t('player:dictation.title'));
  await page.getByRole('textbox').fill('we are running of bread');
  await expect.poll(() => getMediaTimeSec(page)).toBeGreaterThan(9);
  await waitForMediaState(page, {isPlaying: false});
  await tapButton(page, t('player:dictation.check'));

  await expect(page.getByTestId('sentence-highlight')).toHaveText(['out']);
});

test('a word from a video returns as a clip in Review', async ({page, t}) => {
  await openMedia(page, t, 'video');
  await tapButton(page, t('playback:pause'));
  await seekTo(page, 12);
  await tapButton(page, t('player:fullScreen'));
  await page.getByTestId('subtitle').getByText('bakery').tap();
  await expect(page.getByTestId('lookup-sheet')).toBeInViewport();
  await closeLookup(page);
  await pressAndroidBack(page);
  await saveCurrentWord(page, 'bakery');
  await seekTo(page, 60);
  await tapButton(page, t('back'));

  await openReviewTab(page, t);
  await startReview(page);
  await showAnswer(page);
  await page.getByTestId('clip-button').tap();
  await expect(page.getByTestId('clip-picture').locator('video')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await page.getByTestId('source-link').tap();
  await expect(getCurrentWord(page, 'bakery')).toBeInViewport();
});
