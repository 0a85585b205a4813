import {listLookupForms} from '../lookupForms';

it.each([
  ['Captain’s', ["captain's", 'captain']],
  ['o’clock.’', ["o'clock"]],
  ["sailors'", ['sailors']],
  ["won't", ["won't", 'will']],
  ["shouldn't've", ["shouldn't've", 'should']],
  ['re\u00admark\u00adable', ['remarkable']],
  [' “Never\n mind!” ', ['never mind']],
  ['你好。', []],
  ['', []],
])('lists the whole forms of %j', (text, expected) => {
  expect(listLookupForms(text).wholeForms.map(({form}) => form)).toEqual(
    expected,
  );
});

it('lists no form for a text longer than a lemma', () => {
  expect(listLookupForms('word '.repeat(30)).wholeForms).toEqual([]);
});

it('puts the tapped part of a hyphenated word first', () => {
  expect(listLookupForms('moss\u2011green', 5).partForms).toEqual([
    {form: 'green', span: [5, 10]},
    {form: 'moss', span: [0, 4]},
  ]);
});

it('skips the numeric part of a hyphenated word', () => {
  expect(listLookupForms('20-year').partForms).toEqual([
    {form: 'year', span: [3, 7]},
  ]);
});
