import {
  openPackedList,
  openPackedTable,
  packList,
  packTable,
} from '../packedTable';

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

it('reads each value of a list by its index', () => {
  const values = [['first'], {text: 'a\nb'}, [3]];
  const getValue = openPackedList(packList(values));

  expect([0, 1, 2].map(getValue)).toEqual(values);
});

it('decodes a value of a list only once', () => {
  const getValue = openPackedList(packList([[1, 2]]), row => new Set(row));

  expect(getValue(0)).toBe(getValue(0));
});

it('rejects the index after the last value of a list', () => {
  expect(() => openPackedList(packList([[1]]))(1)).toThrow('no index 1');
});
