import {EventEmitter, once} from 'node:events';

import {expect, pressAndroidBack, signIn, test} from '../support';
import {openLookupText} from '../support/lookup';
import {
  createSubtitleFile,
  createVideoFile,
  importMedia,
} from '../support/media';
import {tapButton} from '../support/phrases';
import {openPlayer, seekTo} from '../support/player';
import {selectWords, tapWord} from '../support/reader';

/** Model-written, like the two responses that stand in for a language model. */
const LINES = [
  'Don’t freak out, okay?',
  'I never thought the bakery could pull it off.',
  'Somebody has to look after the counter and keep an eye on the dough.',
  'We can figure out the prices later.',
];
const TRANSLATION = {translation: '主人讲了个故事来活跃气氛', isEnabled: true};
const EXPLANATION = {
  origin: 'model',
  senses: [
    {partOfSpeech: null, meaningZh: '这位客人的名字', meaningEn: 'the guest'},
    {
      partOfSpeech: null,
      meaningZh: '虚构的人名',
      meaningEn: 'an invented name',
    },
  ],
};

test('selection and unknown word', async ({
  page,
  t,
  email,
  captureScreenshot,
}) => {
  await openLookupText(page, t, email);
  await selectWords(page, 'host', 'ice');
  await captureScreenshot('translation-selection');
  await page.route('**/api/translate', route =>
    route.fulfill({json: {translation: null, isEnabled: true}}),
  );
  await tapButton(page, t('reader:selection.translate'));
  await expect(page.getByTestId('gloss-list')).toContainText('break the ice');
  await captureScreenshot('translation-unavailable');
  await page.route('**/api/translate', route =>
    route.fulfill({json: TRANSLATION}),
  );
  await tapButton(page, t('retry'));
  await expect(page.getByText(TRANSLATION.translation)).toBeVisible();
  await captureScreenshot('translation-result');
  await pressAndroidBack(page);
  await expect(page.getByRole('dialog')).toBeHidden();

  const model = new EventEmitter();
  const generation = once(model, 'generated');
  let isGenerated = false;
  await page.route('**/api/explain', async route => {
    if (route.request().postDataJSON().maxWaitMs > 0) {
      await generation;
    }
    await (isGenerated ? route.fulfill({json: EXPLANATION}) : route.continue());
  });
  await tapWord(page, 'Zorblat');
  await expect(page.getByTestId('lookup-generating')).toBeVisible();
  await captureScreenshot('explanation-pending');
  isGenerated = true;
  model.emit('generated');
  await expect(page.getByText(t('lookup:source.model'))).toBeVisible();
  await captureScreenshot('explanation-result');

  await tapButton(page, t('lookup:ownDefinition.action'));
  await page.getByTestId('own-definition-input').fill('穿绿外套的客人');
  await captureScreenshot('own-definition');
  await tapButton(page, t('save'));
  await expect(page.getByTestId('definition')).toHaveText('穿绿外套的客人');
  await expect(page.getByTestId('lookup-saved')).toBeVisible();
});

test('glosses in the Player', async ({page, t, email, captureScreenshot}) => {
  await signIn(page, email);
  await importMedia(page, t, [
    createVideoFile('The Corner Bakery.mp4', 100),
    createSubtitleFile(
      'The Corner Bakery.srt',
      LINES.map((text, index) => [index * 5, index * 5 + 4, text]),
    ),
  ]);
  await openPlayer(page);
  await tapButton(page, t('playback:pause'));
  await seekTo(page, 7);
  await expect(page.getByTestId('sentence-glosses').first()).toBeVisible();
  await expect(
    page.getByText(t('translation:transcript.disabled')),
  ).toBeVisible();
  await captureScreenshot('translation-player-glosses');
  await tapButton(page, t('player:hideTranslation'));
  await expect(page.getByTestId('sentence-glosses')).toHaveCount(0);
});
