import {createSentenceAnalyzer} from '../../extraction/matching/sentenceAnalyzer';
import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {createSenseRanker} from '../senseRanker';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {analyzeSentence} = createSentenceAnalyzer(lexicon);
const ranker = createSenseRanker(lexicon);
afterAll(() => lexicon.close());

function selectGloss(word, sentence, otherSentences = []) {
  const words = analyzeSentence(sentence);
  const {lemma, start, end} = words.find(({text}) => text === word);
  const getPassage = ranker.createPassageAnalyzer([
    sentence,
    ...otherSentences,
  ]);
  return ranker.selectMeaning({
    lemma,
    words,
    spans: [[start, end]],
    passage: getPassage(0),
  }).meaningZh;
}

it("prefers today's commonest sense to WordNet's first", () => {
  expect(selectGloss('gender', 'What about gender?')).toBe('性别');
});

it.each([
  ['cried', 'She cried again.', /^哭$/],
  ['cried', '“Look!” she cried.', /^喊叫/],
  ['found', 'I found the test easy.', /^觉得$/],
  ['kept', 'It kept raining.', /^不断/],
  ['Call', 'Call me Sam.', /^把……叫作/],
  ['Well', 'Well, I agree.', /^嗯/],
])(
  'selects the sense of "%s" by its construction in "%s"',
  (word, sentence, expected) => {
    expect(selectGloss(word, sentence)).toMatch(expected);
  },
);

it.each([
  ['Dissolve the sodium chloride in distilled water.', /^溶液/],
  ['The problem needs a peaceful answer.', /^解/],
])('follows the topic of "%s"', (otherSentence, expected) => {
  expect(
    selectGloss('solution', 'Here is the solution.', [otherSentence]),
  ).toMatch(expected);
});

it.each([
  ['time', 'Last time it rained.', /^次/],
  ['time', 'We had a hard time.', /^时光/],
  ['case', 'In this case the judge agreed.', /^情况/],
])(
  'selects the sense of "%s" by its collocation in "%s"',
  (word, sentence, expected) => {
    expect(selectGloss(word, sentence)).toMatch(expected);
  },
);

it('does not match a collocation across punctuation', () => {
  expect(selectGloss('time', 'At last, time was on our side.')).toMatch(
    /^时间/,
  );
});

it('prefers a specific collocation to the part of speech', () => {
  expect(selectGloss('right', 'We stop and will be right back.')).toMatch(
    /^马上/,
  );
});

it.each([
  ['Subtract the integer from both polynomials.', /^值/],
  ['My aunt sold the painting.', /^价值/],
])(
  'selects the sense of "value" by the topic of "%s"',
  (otherSentence, expected) => {
    expect(selectGloss('value', 'What is its value?', [otherSentence])).toMatch(
      expected,
    );
  },
);

it('lists the selected meaning before the other ranked senses', () => {
  const query = {
    lemma: 'bank',
    words: analyzeSentence('The river bank is steep.'),
    spans: [[10, 14]],
  };
  expect(ranker.listMeanings(query)).toEqual([
    ranker.selectMeaning(query),
    ...ranker.rankSenses(query).slice(1),
  ]);
});

it('gives a rare participle the senses of its verb', () => {
  const query = {lemma: 'stopped', words: [], spans: []};
  expect(ranker.selectMeaning(query).meaningZh).toMatch(/^停止/);
});

it('gives a possessive the sense of a noun', () => {
  expect(selectGloss("whale's", "We saw the whale's back.")).toMatch(/^鲸/);
});

it('gives a verb form no sense of a noun', () => {
  expect(
    selectGloss('fringed', 'She had fringed the shawl with silk tassels.'),
  ).toMatch(/镶边/);
});

it('selects a cued verb that the tagger reads as a noun', () => {
  expect(selectGloss('hinges', 'The case hinges on one letter.')).toMatch(
    /^取决于/,
  );
});

it('gives a noun after an article no sense of a cued verb', () => {
  expect(selectGloss('book', 'She read the book at the table.')).toBe('书');
});

it('gives a preposition with an object no sense of an adverb', () => {
  expect(selectGloss('near', 'We sat in a corner near the window.')).toMatch(
    /^在……附近/,
  );
});

it('borrows a Chinese gloss if the best sense has none', () => {
  expect(selectGloss('bridle', 'He tried to bridle his anger.')).toMatch(
    /\p{Script=Han}/u,
  );
});
