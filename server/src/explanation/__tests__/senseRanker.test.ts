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
  const embedTopic = ranker.createTopicEmbedder([sentence, ...otherSentences]);
  return ranker.selectMeaning({
    lemma,
    words,
    spans: [[start, end]],
    topicVector: embedTopic(0),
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

it('gives a possessive the sense of a noun', () => {
  expect(selectGloss("whale's", "We saw the whale's back.")).toMatch(/^鲸/);
});

it('borrows a Chinese gloss if the best sense has none', () => {
  expect(selectGloss('bridle', 'He tried to bridle his anger.')).toMatch(
    /\p{Script=Han}/u,
  );
});
