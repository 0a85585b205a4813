import {
  countPhrases,
  findPhraseByLemma,
  getPhrase,
  listOccurrences,
  savePhrase,
} from '@core/corpus';
import {
  buildContext,
  countRows,
  findSpans,
  seedSource,
} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;
let sentences;

beforeEach(async () => {
  database = await openTestDatabase();
  ({sentences} = await seedSource(database, {
    title: 'Repairs',
    sentences: [
      {text: 'Chapter 1', isHeading: true},
      'The spring in the lock broke.',
      'She turned the offer down.',
      'We met last spring.',
    ],
    phrases: [
      {
        lemma: 'turn down',
        forms: ['turned ... down'],
        definitionZh: '拒绝；调低',
        meaningZh: '拒绝',
      },
    ],
  }));
});

const saveAndGet = async input =>
  getPhrase(database, await savePhrase(database, input, 1));

const saveSpring = (sentenceIndex, meaningZh) =>
  saveAndGet({
    lemma: 'spring',
    context: {...buildContext(sentences[sentenceIndex], 'spring'), meaningZh},
  });

test('saving a suggestion makes it manual without a second Occurrence', async () => {
  const context = buildContext(sentences[2], 'turned ... down');
  expect(await saveAndGet({lemma: 'Turn  down', context})).toMatchObject({
    state: 'saved',
    origin: 'manual',
    occurrenceCount: 1,
  });
  expect(await countPhrases(database)).toBe(1);
});

test('the cloze Card copies the Occurrence and the adjacent Sentences', async () => {
  const context = buildContext(sentences[2], 'turned ... down');
  const {card} = await saveAndGet({lemma: 'turn down', context});
  expect(card).toMatchObject({
    mode: 'cloze',
    context: {
      ...context,
      sourceTitle: 'Repairs',
      previousText: sentences[1].text,
      nextText: sentences[3].text,
      meaningZh: '拒绝',
    },
  });
});

test('a heading is not copied as an adjacent Sentence', async () => {
  expect((await saveSpring(1)).card.context.previousText).toBeNull();
});

test('a new Phrase keeps the form in which it was met', async () => {
  const context = buildContext(sentences[1], 'broke');
  expect(await saveAndGet({lemma: 'break', context})).toMatchObject({
    lemma: 'break',
    text: 'broke',
  });
});

test('a repeated save writes nothing', async () => {
  await saveSpring(1, '弹簧');
  const changeCount = await countRows(database, 'changes');
  await saveSpring(1, '弹簧');
  expect(await countRows(database, 'changes')).toBe(changeCount);
});

test('each Occurrence of a lemma has its own meaning', async () => {
  await saveSpring(1, '弹簧');
  const {id} = await saveSpring(3, '春天');
  expect((await listOccurrences(database, id)).items).toMatchObject([
    {meaningZh: '弹簧'},
    {meaningZh: '春天'},
  ]);
});

test('the one Card keeps its first context', async () => {
  await saveSpring(1, '弹簧');
  const {card} = await saveSpring(3, '春天');
  expect(card.context).toMatchObject({sentenceIndex: 1, meaningZh: '弹簧'});
  expect(await countRows(database, 'cards')).toBe(1);
});

test('a save fills only the empty definitions', async () => {
  expect(
    await saveAndGet({
      lemma: 'turn down',
      definitionZh: '关小',
      definitionEn: 'to refuse',
    }),
  ).toMatchObject({definitionZh: '拒绝；调低', definitionEn: 'to refuse'});
});

test('a typed word gets a recall Card', async () => {
  expect((await saveAndGet({lemma: 'keel'})).card).toMatchObject({
    mode: 'recall',
    context: null,
  });
});

test('a typed word gains its context when it is saved from a Sentence', async () => {
  await saveAndGet({lemma: 'spring'});
  expect((await saveSpring(3)).card).toMatchObject({
    mode: 'cloze',
    context: {sentenceIndex: 3},
  });
});

test('a suggestion saved from a list uses its first Occurrence', async () => {
  const {card} = await saveAndGet(
    await findPhraseByLemma(database, 'turn down'),
  );
  expect(card.context).toMatchObject({sentenceIndex: 2, meaningZh: '拒绝'});
});

test("a word in the text beside a Card's Sentence attaches to its own Sentence", async () => {
  const context = {
    ...buildContext(sentences[1], 'lock'),
    sentenceId: sentences[2].id,
  };
  expect(await saveAndGet({lemma: 'lock', context})).toMatchObject({
    occurrenceCount: 1,
    card: {context: {sentenceId: sentences[1].id}},
  });
});

test('a word in a partial sentence attaches to the whole Sentence', async () => {
  const text = 'the lock broke. She turned';
  const context = {
    text,
    spans: findSpans(text, 'lock'),
    sentenceId: sentences[1].id,
  };
  const {card} = await saveAndGet({lemma: 'lock', context});
  expect(card.context).toMatchObject(buildContext(sentences[1], 'lock'));
});

test.each([
  ['is not a stored Sentence', null],
  ['was a Sentence that is deleted', 'deleted-id'],
])(
  'text that %s is copied without an Occurrence',
  async (_name, sentenceId) => {
    const text = 'It was late.\nThe mast fell. We swam.';
    const context = {
      text,
      spans: findSpans(text, 'mast'),
      sentenceId,
      sourceTitle: 'Storm',
    };
    expect(await saveAndGet({lemma: 'mast', context})).toMatchObject({
      occurrenceCount: 0,
      card: {
        mode: 'cloze',
        context: {
          sourceTitle: 'Storm',
          sentenceId: null,
          previousText: 'It was late.',
          text: 'The mast fell.',
          nextText: 'We swam.',
          spans: [[4, 8]],
        },
      },
    });
  },
);

test.each([' ', '\u200b', 'x'.repeat(101)])(
  'the lemma %j is refused',
  async lemma => {
    await expect(savePhrase(database, {lemma}, 1)).rejects.toMatchObject({
      code: 'invalidLemma',
    });
  },
);
