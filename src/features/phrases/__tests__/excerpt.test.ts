import {listOccurrences, savePhrase} from '@core/corpus';
import {findSpans, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {createExcerpt, truncateEnd} from '../logic/excerpt';

const context = {
  previousText:
    'Long before the first gull had left the roof of the customs house, the skipper was coiling ropes on deck.',
  text: 'We set off',
  nextText:
    'Behind us the lighthouse grew smaller and smaller until the morning fog had swallowed it altogether.',
  spans: [[3, 10]],
};

test('long adjacent sentences keep their nearest whole words', () => {
  expect(createExcerpt(context).text).toBe(
    '…of the customs house, the skipper was coiling ropes on deck. We set off Behind us the lighthouse grew smaller and smaller until the…',
  );
});

test('the focus and the highlight follow the sentence into the excerpt', () => {
  const {text, focusSpan, highlightedSpans} = createExcerpt(context);

  expect(text.slice(...focusSpan)).toBe('We set off');
  expect(text.slice(...highlightedSpans[0])).toBe('set off');
});

test.each([
  ['Chinese after a label', 'v. 放弃；戒除；交出', 7, 'v. 放弃；戒…'],
  ['an emoji', '😀😀😀', 1, '😀…'],
  ['a text without spaces', 'abcdefgh', 4, 'abcd…'],
])('truncation keeps %s readable', (_name, text, maxLength, expected) => {
  expect(truncateEnd(text, maxLength)).toBe(expected);
});

test.each([
  ['skipper', 'previousText'],
  ['set', 'text'],
  ['lighthouse', 'nextText'],
])('"%s" saved from an excerpt gets its whole Sentence', async (lemma, key) => {
  const database = await openTestDatabase();
  const {sentences} = await seedSource(database, {
    sentences: [context.previousText, context.text, context.nextText],
  });
  const {text} = createExcerpt(context);
  const spans = findSpans(text, lemma);

  const phraseId = await savePhrase(
    database,
    {lemma, context: {text, spans, sentenceId: sentences[1].id}},
    0,
  );

  expect((await listOccurrences(database, phraseId)).items).toMatchObject([
    {text: context[key], spans: findSpans(context[key], lemma)},
  ]);
});
