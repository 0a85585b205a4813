import {
  editSentence,
  getPhrase,
  getSentence,
  getSource,
  gradeCard,
  previewReplacement,
  replaceWords,
  savePhrase,
  saveSnippet,
  splitIntoSegments,
  undoReplacement,
} from '@core/corpus';
import {buildContext, seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

const TEXT = 'Al also said Al would back out.';

let database;
let source;
let sentences;
let phraseId;

beforeEach(async () => {
  database = await openTestDatabase();
  ({source, sentences} = await seedSource(database, {
    sentences: ['Ask Al.', TEXT, 'Al stayed.'],
  }));
  const context = buildContext(sentences[1], 'back out');
  phraseId = await savePhrase(database, {lemma: 'back out', context}, 1000);
});

const getCard = async (id = phraseId) => (await getPhrase(database, id)).card;
const getSavedSentence = () => getSentence(database, sentences[1].id);

function replaceText(searchText, replacementText) {
  return replaceWords(database, source.id, {
    searchText,
    replacementText,
    isCaseSensitive: false,
  });
}

describe('replaceWords', () => {
  test('replaces whole words and moves the Occurrence', async () => {
    expect(await replaceText('Al', 'Alice')).toMatchObject({matchCount: 4});
    expect(await getSavedSentence()).toMatchObject({
      text: 'Alice also said Alice would back out.',
      occurrences: [{charStart: 28, spans: [[28, 36]]}],
    });
  });

  test('updates the cloze and the adjacent sentences of the Card', async () => {
    await replaceText('Al', 'Alice');

    const {context} = await getCard();
    const cloze = splitIntoSegments(context.text, context.spans).map(
      ({text, isMarked}) => (isMarked ? '____' : text),
    );
    expect(cloze.join('')).toBe('Alice also said Alice would ____.');
    expect(context).toMatchObject({
      previousText: 'Ask Alice.',
      nextText: 'Alice stayed.',
    });
  });

  test('leaves the schedule unchanged', async () => {
    await gradeCard(
      database,
      {card: await getCard(), grade: 3, durationMs: 1},
      {now: 2000, utcOffsetMinutes: 0},
    );
    const {schedule} = await getCard();
    await replaceText('Al', 'Alice');
    expect((await getCard()).schedule).toEqual(schedule);
  });

  test('a Card whose own words are replaced keeps its sentence', async () => {
    await replaceText('back', 'drop');
    expect((await getSavedSentence()).occurrences).toEqual([]);
    expect((await getCard()).context).toMatchObject({
      text: TEXT,
      spans: [[22, 30]],
    });
  });

  test('a snippet of several sentences follows each of them', async () => {
    const selection = {
      start: {sentenceId: sentences[0].id, charOffset: 4},
      end: {sentenceId: sentences[1].id, charOffset: 15},
    };
    const snippetId = await saveSnippet(database, selection, 1000);
    await replaceText('Al', 'Alice');

    const {text, spans, nextText} = (await getCard(snippetId)).context;
    expect(text.slice(...spans[0])).toBe('Alice. Alice also said Alice');
    expect(nextText).toBe('Alice stayed.');
  });
});

describe('undoReplacement', () => {
  test.each(['Al', 'back'])(
    'restores the text, Occurrence and Card after replacing %s',
    async word => {
      const card = await getCard();
      await undoReplacement(database, await replaceText(word, 'the other'));

      expect(await getSavedSentence()).toMatchObject({
        text: TEXT,
        occurrences: [{spans: [[22, 30]]}],
      });
      expect(await getCard()).toEqual(card);
    },
  );

  test('keeps a later edit', async () => {
    const result = await replaceText('Al', 'Alice');
    await editSentence(database, sentences[1].id, {text: 'Never back out.'});
    await undoReplacement(database, result);
    expect((await getSavedSentence()).text).toBe('Never back out.');
  });
});

describe('previewReplacement', () => {
  async function previewText(
    text,
    searchText,
    replacementText,
    isCaseSensitive = false,
  ) {
    const seeded = await seedSource(database, {sentences: [text]});
    return previewReplacement(database, seeded.source.id, {
      searchText,
      replacementText,
      isCaseSensitive,
    });
  }

  test.each([
    ["Don's dog, don't!", 'don', 'Dawn', "Dawn's dog, don't!"],
    [
      'Gonna go, gonna stay.',
      'gonna',
      'going to',
      'Going to go, going to stay.',
    ],
    ['It’s late.', "it's", 'it is', 'It is late.'],
    ['Use C++ (or C).', 'C++', '$& Go', 'Use $& Go (or C).'],
    ['A café, a caf.', 'caf', 'bar', 'A café, a bar.'],
    ['Um, we, um, left, um.', 'um', '', 'We, left.'],
  ])(
    'in "%s", replaces "%s" with "%s"',
    async (text, searchText, replacementText, expected) => {
      const {changes} = await previewText(text, searchText, replacementText);
      expect(changes[0].newText).toBe(expected);
    },
  );

  test('can match case', async () => {
    expect(
      await previewText('Will will go.', 'Will', 'Bill', true),
    ).toMatchObject({matchCount: 1});
  });

  test('skips a sentence that would become empty', async () => {
    expect(await previewText('Um.', 'um', '')).toEqual({
      changes: [],
      matchCount: 0,
      skippedCount: 1,
    });
  });
});

describe('editSentence', () => {
  test('copies a new translation to the Card', async () => {
    await editSentence(database, sentences[1].id, {
      translation: ' 他要退出。\n',
    });
    expect((await getCard()).context.translation).toBe('他要退出。');
  });

  test('updates the word count', async () => {
    await editSentence(database, sentences[0].id, {text: 'Go and ask Al.'});
    expect((await getSource(database, source.id)).wordCount).toBe(
      source.wordCount + 2,
    );
  });

  test('moves an Occurrence to the old offset of the next one', async () => {
    const {id} = sentences[0];
    await editSentence(database, id, {text: 'go go'});
    for (const span of [
      [0, 2],
      [3, 5],
    ]) {
      const context = {sentenceId: id, text: 'go go', spans: [span]};
      await savePhrase(database, {lemma: 'go', context}, 1000);
    }
    await editSentence(database, id, {text: 'we go go'});
    expect((await getSentence(database, id)).occurrences).toMatchObject([
      {charStart: 3},
      {charStart: 6},
    ]);
  });

  test.each([
    ['an empty text', ' \n'],
    ['a text over the limit', 'a'.repeat(2001)],
  ])('refuses %s', async (_name, text) => {
    await expect(
      editSentence(database, sentences[0].id, {text}),
    ).rejects.toMatchObject({code: 'invalidSentence'});
  });
});
