import {parsePattern} from '../../extraction/matching/pattern';
import {LEXICON_DIRECTORY} from '../files';
import {openLexicon} from '../openLexicon';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {index, readRule} = lexicon.getRuleTable();
afterAll(() => lexicon.close());

// A failure means that the parser changed without a new `BUILD_VERSION`.
it('stores the patterns that the parser computes', () => {
  const rules = index.patternIds
    .filter((_, row) => row % 50 === 0)
    .map(readRule);

  expect(rules.map(({pattern}) => pattern)).toEqual(
    rules.map(({records}) => parsePattern(records[0].source)),
  );
});

it('rejects an unknown pattern ID', () => {
  expect(() => readRule(-1)).toThrow('no index -1');
});
