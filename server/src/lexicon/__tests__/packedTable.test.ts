import {openPackedTable, packTable} from '../packedTable';

it('finds the value of every key', () => {
  const keys = Array.from({length: 100}, (_, index) => `word${index}`);
  const findValue = openPackedTable(packTable(keys.map(key => [key, [key]])));

  expect(keys.flatMap(findValue)).toEqual(keys);
});

it.each(['wor', 'ord', 'words', ''])(
  'returns null for "%s", which is not the whole key',
  key => {
    expect(openPackedTable(packTable([['word', [1]]]))(key)).toBeNull();
  },
);

it('keeps the tabs and line breaks in a value', () => {
  const findValue = openPackedTable(packTable([['word', ['a\tb\nc']]]));

  expect(findValue('word')).toEqual(['a\tb\nc']);
});
