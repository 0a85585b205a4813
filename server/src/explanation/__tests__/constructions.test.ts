import {createSentenceAnalyzer} from '../../extraction/matching/sentenceAnalyzer';
import {LEXICON_DIRECTORY} from '../../lexicon/files';
import {openLexicon} from '../../lexicon/openLexicon';
import {parseConstruction} from '../constructions';

const lexicon = openLexicon(LEXICON_DIRECTORY);
const {analyzeSentence} = createSentenceAnalyzer(lexicon);
afterAll(() => lexicon.close());

function parseWord(word, sentence) {
  const words = analyzeSentence(sentence);
  const index = words.findIndex(({text}) => text === word);
  const {grammarCues, linkedIndex} = parseConstruction(words, [index]);
  return {grammarCues, linkedWord: words[linkedIndex]?.text};
}

it.each([
  ['grew', 'The boy grew quickly.', ['<intransitive>']],
  ['grew', 'The town grew quickly.', ['<intransitive>', '<inanimate>']],
  ['grew', 'They grew some beans.', ['<object>']],
  ['grew', 'She grew very tired.', ['<adjective>']],
  ['know', 'We know him.', ['<object>', '<person>']],
  ['know', 'We know that he left.', ['<clause>']],
  ['know', 'We know the door is open.', ['<clause>']],
  ['meant', 'I meant to call.', ['<infinitive>']],
  ['kept', 'She kept talking.', ['<gerund>']],
  ['made', 'They made the test easy.', ['<objectAdjective>']],
  ['told', 'I told the boy to wait.', ['<objectInfinitive>']],
  ['gave', 'I gave the dog a bone.', ['<twoObjects>']],
  ['call', 'They call me Sam.', ['<twoObjects>']],
  ['fired', 'He was fired by us.', ['<passive>']],
  ['cried', '“Stop!” cried the guard.', ['<quotation>']],
  ['feet', 'It is six feet long.', ['<plural>', '<number>']],
  ['room', 'There is room for two.', ['<noDeterminer>']],
  ['chance', 'It was a chance to win.', ['<infinitive>']],
  ['found', 'We found that children read less.', ['<clause>']],
  ['enjoyed', 'We enjoyed ourselves.', ['<object>', '<reflexive>']],
  ['mind', 'I do not mind.', ['<intransitive>', '<end>', '<negative>']],
  ['suppose', 'Now suppose we stop.', ['<clause>', '<start>']],
  ['air', 'I liked his air of calm.', ['<possessive>']],
  ['certain', 'A certain man came.', ['<attributive>']],
  ['certain', 'I am certain of it.', ['<predicative>']],
  ['fairly', 'It is fairly easy.', ['<adjective>']],
  ['got', 'We got invited.', ['<participle>']],
  ['man', 'A tall, thin man came.', []],
  ['told', 'We were told to wait.', ['<passive>', '<objectInfinitive>']],
  ['found', 'We found the quiet and slept.', ['<object>']],
  ['sense', 'In one sense it works.', ['<number>']],
  ['luck', "It's luck at best.", []],
  ['believe', 'I believe the plan depends on you.', ['<clause>']],
  ['thought', 'She took what she thought would help.', ['<clause>']],
  ['Well', 'Well, I agree.', ['<alone>']],
])('reads "%s" in "%s" as %j', (word, sentence, expected) => {
  expect(parseWord(word, sentence).grammarCues).toEqual(expected);
});

it('links a verb to the preposition after its object', () => {
  expect(parseWord('saw', 'I saw the job as a gift.').linkedWord).toBe('as');
});

it('links a noun to the preposition before its determiner', () => {
  expect(parseWord('fashion', 'He left in a strange fashion.').linkedWord).toBe(
    'in',
  );
});
