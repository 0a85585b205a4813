import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createCandidateFinder} from '../matching/candidates';
import {createSentenceAnalyzer} from '../matching/sentenceAnalyzer';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {analyzeSentence} = createSentenceAnalyzer(lexicon);
const {index, readRule} = lexicon.getRuleTable();
const findCandidates = createCandidateFinder(index);
afterAll(() => lexicon.close());

const listCandidateLemmas = text =>
  findCandidates(analyzeSentence(text)).map(
    ({patternId}) => readRule(patternId).records[0].lemma,
  );

it.each([
  ['an inflected first word', 'give up', 'She gave up.'],
  [
    'the longest object',
    'turn down',
    'He turned the very generous job offer down.',
  ],
  [
    'the most modifiers',
    'strike a chord',
    'It struck a deep and lasting chord.',
  ],
  ['its object first', 'break the ice', 'The ice was broken.'],
  ['adjacent fixed words', 'at length', 'He spoke at length.'],
  ['both anchors', 'a great deal', 'It cost a great deal.'],
])('lists an expression with %s', (_name, lemma, text) => {
  expect(listCandidateLemmas(text)).toContain(lemma);
});

it.each([
  ['anchor is too far away', 'at length', 'Look at the length.'],
  ['second anchor is missing', 'a great deal', 'It was a great day.'],
  ['second anchor precedes it', 'a great deal', 'The deal was a great one.'],
])('omits an expression whose %s', (_name, lemma, text) => {
  expect(listCandidateLemmas(text)).not.toContain(lemma);
});

it('ignores the words of a longer previous sentence', () => {
  listCandidateLemmas('She gave up.');

  expect(listCandidateLemmas('She gave.')).toEqual([]);
});
