import {
  deletePhrase,
  findOccurrencesAt,
  getSentence,
  listSectionSentences,
  splitIntoSegments,
} from '@core/corpus';
import {findSpans, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

describe('a stored Section', () => {
  let database;
  let seeded;

  beforeEach(async () => {
    database = await openTestDatabase();
    seeded = await seedSource(database, {
      sentences: [
        'A joke can break the ice.',
        'She turned the offer down.',
        'He left.',
      ],
      sections: [
        {title: 'One', firstSentenceIndex: 0},
        {title: 'Two', firstSentenceIndex: 1},
      ],
      phrases: [
        {lemma: 'ice', state: 'saved'},
        {lemma: 'break the ice', state: 'saved'},
        {lemma: 'turn down', forms: ['turned ... down']},
        {lemma: 'offer', state: 'known'},
      ],
    });
  });

  async function findLemmasAt(sentenceIndex, word) {
    const {id, text} = seeded.sentences[sentenceIndex];
    const {occurrences} = await getSentence(database, id);
    return findOccurrencesAt(occurrences, text.indexOf(word)).map(
      ({phrase}) => phrase.lemma,
    );
  }

  test('has marks for its Phrases, except known ones', async () => {
    expect(
      await listSectionSentences(database, seeded.source.id, 1),
    ).toMatchObject([
      {
        marks: [
          {
            phraseId: seeded.phrases[2].id,
            state: 'suggested',
            spans: [
              [4, 10],
              [21, 25],
            ],
          },
        ],
      },
      {text: 'He left.', marks: []},
    ]);
  });

  test.each([
    {deletedLemma: 'break the ice', expectedSpan: [21, 24]},
    {deletedLemma: 'ice', expectedSpan: [11, 24]},
  ])(
    'keeps the overlapping Phrase highlighted when $deletedLemma is deleted',
    async ({deletedLemma, expectedSpan}) => {
      const {id} = seeded.phrases.find(({lemma}) => lemma === deletedLemma);
      await deletePhrase(database, id);
      expect(
        await listSectionSentences(database, seeded.source.id, 0),
      ).toMatchObject([{marks: [{state: 'saved', spans: [expectedSpan]}]}]);
    },
  );

  test('offers the expression before the tapped word', async () => {
    expect(await findLemmasAt(0, 'ice')).toEqual(['break the ice', 'ice']);
  });

  test('does not offer a split expression for a word in its gap', async () => {
    expect(await findLemmasAt(1, 'offer')).toEqual(['offer']);
  });
});

test.each([
  [
    'She turned the offer down.',
    'turned ... down',
    'She [turned] the offer [down].',
  ],
  ['😀 Grant ran past the ranch.', 'ran', '😀 Grant [ran] past the ranch.'],
  ['Hold on', 'hold on', '[Hold on]'],
])('the cloze of %j blanks only %j', (text, form, expectedCloze) => {
  const segments = splitIntoSegments(text, findSpans(text, form));
  const parts = segments.map(segment =>
    segment.isMarked ? `[${segment.text}]` : segment.text,
  );
  expect(parts.join('')).toBe(expectedCloze);
});
