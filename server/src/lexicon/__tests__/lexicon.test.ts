import {LEXICON_DIRECTORY} from '../files';
import {openLexicon} from '../openLexicon';
import {resolveEntries} from '../service';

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

it.each([
  ['give up', true],
  ['new york', false],
  ['open the door', false],
])('has a pattern for "%s": %s', (lemma, expected) => {
  expect(lexicon.findPatterns(lemma).length > 0).toBe(expected);
});

describe('an entry of the data files', () => {
  const listGlosses = lemma =>
    lexicon.findEntry(lemma).sensesZh.flatMap(({glosses}) => glosses);

  it("replaces the dictionaries' glosses of an expression", () => {
    expect(listGlosses('end up').join('；')).toBe(
      lexicon.findWordSenses('end up')[0].meaningZh,
    );
  });

  it("precedes the dictionaries' glosses of a word", () => {
    expect(listGlosses('bank').slice(0, 2)).toEqual(['银行', '河岸']);
  });

  it("keeps the dictionaries' exam tags", () => {
    expect(lexicon.findEntry('bank').examTags).toContain('gk');
  });

  it('has a level and a register', () => {
    expect(lexicon.findEntry('chicken out')).toMatchObject({
      level: 5,
      register: 'informal',
    });
  });

  it('applies to the British spelling too', () => {
    expect(listGlosses('labour')[0]).toBe(listGlosses('labor')[0]);
  });
});
