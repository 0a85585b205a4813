import {getLookupText} from '../logic/lookupText';

test.each([
  ['  Give   Up ', 'give up'],
  ['ｇｒｉｍ', 'grim'],
  ['café', 'café'],
])('the search text "%s" is looked up as "%s"', (searchText, expected) => {
  expect(getLookupText(searchText)).toBe(expected);
});

test.each(['', '放弃', 'give 放弃', '2027', '?!', 'a'.repeat(101)])(
  'the search text "%s" is not looked up',
  searchText => {
    expect(getLookupText(searchText)).toBeNull();
  },
);
