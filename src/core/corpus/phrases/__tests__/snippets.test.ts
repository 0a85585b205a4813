import {
  editPhrase,
  getPhrase,
  listSectionSentences,
  saveSnippet,
} from '@core/corpus';
import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

let database;
let sentences;

beforeEach(async () => {
  database = await openTestDatabase();
  ({sentences} = await seedSource(database, {
    sentences: [
      'It was late.',
      'The tide rose.',
      'We set off.',
      {text: 'Nobody gave up.', paragraphIndex: 1},
    ],
  }));
});

/** Each boundary is [sentenceIndex, charOffset]. */
async function saveSelection(...boundaries) {
  const [start, end] = boundaries.map(([index, charOffset]) => ({
    sentenceId: sentences[index].id,
    charOffset,
  }));
  return getPhrase(database, await saveSnippet(database, {start, end}, 1));
}

test('a selection becomes a manual Phrase with a recall Card', async () => {
  expect(await saveSelection([1, 4], [3, 6])).toMatchObject({
    text: 'tide rose. We set off.\nNobody',
    kind: 'snippet',
    origin: 'manual',
    occurrenceCount: 1,
    card: {mode: 'recall'},
  });
});

test('the Card marks the selection in its whole Sentences', async () => {
  const {card} = await saveSelection([1, 4], [2, 6]);
  expect(card.context).toMatchObject({
    sentenceId: sentences[1].id,
    previousText: 'It was late.',
    text: 'The tide rose. We set off.',
    nextText: 'Nobody gave up.',
    spans: [[4, 21]],
  });
});

test('a Sentence that the selection only borders is excluded', async () => {
  expect(await saveSelection([0, 12], [2, 0])).toMatchObject({
    text: 'The tide rose.',
    card: {context: {sentenceIndex: 1}},
  });
});

test('saving a selection twice gives one Phrase', async () => {
  const {id} = await saveSelection([1, 0], [1, 14]);
  expect(await saveSelection([1, 0], [1, 14])).toMatchObject({
    id,
    occurrenceCount: 1,
  });
});

test('a snippet is not marked in the text', async () => {
  await saveSelection([0, 0], [0, 12]);
  const [sentence] = await listSectionSentences(
    database,
    sentences[0].sourceId,
    0,
  );
  expect(sentence.marks).toEqual([]);
});

test('editing a snippet keeps the case of its text', async () => {
  const {id} = await saveSelection([1, 0], [1, 14]);
  await editPhrase(database, id, {lemma: 'The Thames rose.'}, 2);
  expect(await getPhrase(database, id)).toMatchObject({
    text: 'The Thames rose.',
    lemma: 'the thames rose.',
  });
});

test('a selection of white space is refused', async () => {
  await expect(saveSelection([1, 3], [1, 4])).rejects.toMatchObject({
    code: 'invalidSnippet',
  });
});

test('a selection over the length limit is refused', async () => {
  ({sentences} = await seedSource(database, {
    sentences: Array(300).fill('The tide rose.'),
  }));
  await expect(saveSelection([0, 0], [299, 14])).rejects.toMatchObject({
    code: 'invalidSnippet',
  });
});
