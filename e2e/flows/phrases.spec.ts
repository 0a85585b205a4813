import {expect, performSwipe, signIn, test} from '../support';
import {importText} from '../support/import';
import {closeLookup} from '../support/lookup';
import {
  getPhraseRow,
  getWordDetail,
  openPhrasesTab,
  openWordDetail,
  searchPhrases,
  sortPhrasesByCount,
  tapButton,
} from '../support/phrases';
import {getMarkedTexts, openSource, tapWord} from '../support/reader';
import {SAMPLE_TEXT, SAMPLE_TITLE} from '../support/sampleText';

test.beforeEach(({page, email}) => signIn(page, email));

test.describe('with an imported text', () => {
  test.beforeEach(async ({page, t}) => {
    await importText(page, t, {title: SAMPLE_TITLE, text: SAMPLE_TEXT});
    await openPhrasesTab(page, t);
    await sortPhrasesByCount(page, t);
    await expect(page.getByTestId('phrase-text').first()).toBeVisible();
  });

  test('an edited lemma is found by a search and shown on reopening', async ({
    page,
    t,
  }) => {
    await openWordDetail(page, 'come across');
    await tapButton(page, t('common:save'));
    await expect(page.getByText(t('phrases:reviewState.new'))).toBeVisible();

    await tapButton(page, t('phrases:edit.title'));
    await page.getByTestId('lemma-input').fill('stumble across');
    await tapButton(page, t('phrases:edit.save'));
    await tapButton(page, t('common:back'));
    await searchPhrases(page, 'stumble');

    await expect(page.getByTestId('phrase-text')).toHaveText([
      'stumble across',
    ]);
    await page.getByTestId('phrase-text').tap();
    await expect(page.getByTestId('headword')).toHaveText('stumble across');
  });

  test('Undo restores a row that was deleted by a swipe', async ({page, t}) => {
    const row = getPhraseRow(page, 'give up');
    await performSwipe(row, 'left');
    await page.getByRole('button', {name: t('common:delete')}).tap();
    await expect(row).toBeHidden();

    await tapButton(page, t('common:undo'));

    await expect(row).toContainText('× 2');
  });

  test('swiping a second row closes the first', async ({page, t}) => {
    const firstRow = getPhraseRow(page, 'give up');
    const {x} = (await firstRow.boundingBox())!;
    await performSwipe(firstRow, 'left');

    await performSwipe(getPhraseRow(page, 'meticulous'), 'left');

    await expect.poll(() => firstRow.boundingBox()).toMatchObject({x});
    await expect(
      page.getByRole('button', {name: t('common:delete'), exact: true}),
    ).toHaveCount(1);
  });

  test('an Occurrence opens the Reader at its highlighted sentence', async ({
    page,
  }) => {
    await openWordDetail(page, 'give up');

    await page
      .getByTestId('occurrence')
      .filter({hasText: 'her secret'})
      .getByTestId('occurrence-link')
      .tap();

    await expect
      .poll(() => getMarkedTexts(page, 'highlight'))
      .toEqual([
        'When people ask for her secret, she tells them never to give up.',
      ]);
  });
});

test('a typed word is looked up and saved', async ({page, t}) => {
  await openPhrasesTab(page, t);
  await searchPhrases(page, 'Serendipity');

  await page.getByTestId('look-up-button').tap();
  await expect(page.getByTestId('definition')).toBeVisible();
  await page.getByTestId('lookup-save-button').tap();
  await closeLookup(page);

  await expect(
    getPhraseRow(page, 'serendipity').getByTestId('saved-mark'),
  ).toBeVisible();
});

test('a word saved in two senses shows each sentence with its own meaning', async ({
  page,
  t,
}) => {
  async function lookUpSpring(title, text, expectedMeaning) {
    await importText(page, t, {title, text});
    await openSource(page, title);
    await tapWord(page, 'spring');
    await expect(page.getByTestId('context-meaning')).toContainText(
      expectedMeaning,
    );
  }
  async function returnToLibrary() {
    await expect(page.getByTestId('lookup-saved')).toBeVisible();
    await closeLookup(page);
    await tapButton(page, t('common:back'));
  }
  await lookUpSpring('Repairs', 'The spring in the lock broke.', '弹簧');
  await page.getByTestId('lookup-save-button').tap();
  await returnToLibrary();
  // Extraction attaches this sentence to the saved Phrase, so it needs no second save.
  await lookUpSpring('Diary', 'We met last spring.', '春天');
  await returnToLibrary();

  await openPhrasesTab(page, t);
  await openWordDetail(page, 'spring');

  await expect(getWordDetail(page).getByTestId('occurrence')).toHaveText([
    /lock broke.*弹簧/,
    /last spring.*春天/,
  ]);
});
