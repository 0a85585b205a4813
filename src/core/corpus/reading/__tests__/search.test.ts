import {seedSource} from '@dev/testing/corpus';
import {openTestDatabase} from '@dev/testing/database';

import {searchSentences} from '../search';

async function createSearch(sentences) {
  const database = await openTestDatabase();
  await seedSource(database, {sentences: ['Fog in another source.']});
  const {source} = await seedSource(database, {sentences});
  return (searchText, cursor = null) =>
    searchSentences(database, source.id, searchText, cursor);
}

async function findTexts(sentences, searchText) {
  const search = await createSearch(sentences);
  const {items} = await search(searchText);
  return items.map(({text, span}) => text.slice(...span));
}

test('matches any case, in reading order and in one Source', async () => {
  expect(await findTexts(['FOG!', 'Rain.', 'A foggy day.'], 'Fog')).toEqual([
    'FOG',
    'fog',
  ]);
});

test.each([
  ['a curly apostrophe', 'We don’t row.', "don't", 'don’t'],
  ['an accented capital', 'Ask Émile.', 'émile', 'Émile'],
  ['Chinese', '清晨的渡轮。', '渡轮', '渡轮'],
  ['words typed with extra spaces', 'We set off.', ' set  off ', 'set off'],
  ['an emoji', 'A 🐋 dived.', '🐋', '🐋'],
])('matches %s', async (_name, sentence, searchText, expected) => {
  expect(await findTexts([sentence], searchText)).toEqual([expected]);
});

test.each([...'*?[]^-\\%_'])('matches %s literally', async character => {
  expect(await findTexts(['Plain.', `A ${character} b.`], character)).toEqual([
    character,
  ]);
});

test('blank text matches nothing', async () => {
  expect(await findTexts(['We set off.'], ' ')).toEqual([]);
});

test('the next page continues after the first', async () => {
  const search = await createSearch(Array(51).fill('More fog.'));
  const {nextCursor} = await search('fog');
  expect(await search('fog', nextCursor)).toMatchObject({
    items: [{sentenceIndex: 50}],
    nextCursor: null,
  });
});
