import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createExtractor} from '../extractor';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {findFormRecord, computeFormRecord} = lexicon.getFormTable();
afterAll(() => lexicon.close());

// A failure means that the tagger changed without a new `BUILD_VERSION`.
it.each([
  'saw',
  'leaves',
  'running',
  'engaged',
  'put',
  'better',
  'mice',
  'london',
  'twenty',
  "isn't",
])('stores the record that the tagger computes for "%s"', form => {
  expect(findFormRecord(form)).toEqual(computeFormRecord(form));
});

it('extracts a form that has no stored record', () => {
  const {extractPhrases} = createExtractor(lexicon);

  expect(findFormRecord("walrus's")).toBeNull();
  expect(extractPhrases("The walrus's")).toEqual([
    {lemma: 'walrus', spans: [[4, 12]]},
  ]);
});

it('finds the entry of a lemma that is guessed for an unknown form', () => {
  expect(computeFormRecord('wal-ruses').contentLemmas).toContain('walrus');
});

it('derives a possessive from the stored record of its noun', () => {
  expect(computeFormRecord("children's")).toMatchObject({
    bareKey: 'children',
    forms: ["children's", 'children', 'child'],
    baseForms: ['child'],
  });
});
