import {matchPattern} from '../../extraction/matching/matchPattern';
import {parsePattern} from '../../extraction/matching/pattern';
import {createSentenceAnalyzer} from '../../extraction/matching/sentenceAnalyzer';
import {parseDataEntries} from '../builder/dataEntries';
import {LEXICON_DIRECTORY, readDataFiles} from '../files';
import {openLexicon} from '../openLexicon';

const ROW = {
  pattern: 'I dare say',
  level: '5',
  register: 'literary',
  zh: '我想',
  en: 'I suppose',
  cues: 'suppose',
  literalCues: '',
};

function parseRow(overrides = {}) {
  const row = {...ROW, ...overrides};
  const text = [Object.keys(row), Object.values(row)]
    .map(cells => cells.join('\t'))
    .join('\n');
  return parseDataEntries([{name: 'idiom.test.tsv', text}]);
}

it('keeps the capitals of a headword out of its lemma', () => {
  expect(parseRow()).toMatchObject([
    {lemma: 'i dare say', headword: 'I dare say'},
  ]);
});

it.each([
  ['level', '7'],
  ['register', 'posh'],
  ['zh', 'I think'],
  ['pattern', 'give~ up <unknown>'],
])('names the file and the column for the %s "%s"', (column, value) => {
  expect(() => parseRow({[column]: value})).toThrow(
    new RegExp(`idiom.test.tsv.*${column}`, 's'),
  );
});

describe('the data files', () => {
  const entries = parseDataEntries(readDataFiles());

  it('have at least 3,000 expressions', () => {
    expect(
      entries.filter(({kind}) => kind !== 'word').length,
    ).toBeGreaterThanOrEqual(3000);
  });

  it('have at least 500 words with several senses', () => {
    const words = entries.filter(
      ({kind, senses}) => kind === 'word' && senses.length > 1,
    );
    expect(words.length).toBeGreaterThanOrEqual(500);
  });

  it('have only patterns that match their own headword', () => {
    const lexicon = openLexicon(LEXICON_DIRECTORY);
    onTestFinished(lexicon.close);
    const {analyzeSentence} = createSentenceAnalyzer(lexicon);
    const unmatchedPatterns = entries.flatMap(({headword, senses}) =>
      senses
        .flatMap(({pattern}) => pattern ?? [])
        .filter(
          pattern =>
            !matchPattern(parsePattern(pattern), analyzeSentence(headword), 0),
        ),
    );
    expect(unmatchedPatterns).toEqual([]);
  });
});
