import {LEXICON_DIRECTORY} from '../files';
import {openLexicon} from '../openLexicon';
import {resolveEntries} from '../service';
import {tagSentence} from '../tagger';

const lexicon = openLexicon(LEXICON_DIRECTORY);
afterAll(() => lexicon.close());

it.each([
  ['hesitated', ['hesitate']],
  ['saw', ['saw', 'see']],
  ['Geese', ['goose']],
  ['was', ['be']],
  ['news', ['news']],
  ['his', ['his']],
  ['feed', ['feed']],
  ['leaves', ['leave', 'leaf']],
  ['captain’s', ['captain']],
  ['driving off', ['drive off']],
  ['london', ['London']],
  ['blorptastic', []],
])('resolves "%s" to %j', (text, expected) => {
  expect(resolveEntries(lexicon, text).map(entry => entry.headword)).toEqual(
    expected,
  );
});

it('composes the reading of a phrase from its words', () => {
  expect(lexicon.findEntry('give up').reading).toBe('ɡɪv ʌp');
});

it('marks names and not the common words that are also names', () => {
  const names = ['elizabeth', 'london', 'bush', 'may'].filter(
    lemma => lexicon.findEntry(lemma).isProperName,
  );
  expect(names).toEqual(['elizabeth', 'london']);
});

it('puts the most used part of speech first', () => {
  expect(lexicon.findEntry('hide').sensesZh[0].partOfSpeech).toBe('v');
});

it('lists multi-word entries without names', () => {
  const lemmas = new Set(
    lexicon.listMultiWordEntries().map(({lemma}) => lemma),
  );
  expect(['drive off', 'new york'].filter(lemma => lemmas.has(lemma))).toEqual([
    'drive off',
  ]);
});

it('tags a word with soft hyphens as one token', () => {
  expect(tagSentence('A re\u00admark\u00adable day.')[1]).toMatchObject({
    lemma: 'remarkable',
    start: 2,
    end: 14,
  });
});
