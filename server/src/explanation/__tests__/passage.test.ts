import {readTable} from '../../extraction/wordLists';
import {TOPIC_CUES} from '../../lexicon/grammarCues';
import {weighTopics} from '../passage';

it('gives full weight to a topic with several words in a sentence', () => {
  expect(weighTopics('Multiply both vectors by the matrix.')).toEqual(
    new Map([['@math', 1]]),
  );
});

it('gives little weight to a topic with one repeated word in a long text', () => {
  const text = 'The captain of our team scored again. '.repeat(100);
  expect(weighTopics(text).get('@sea')).toBeLessThan(0.1);
});

it('has words for each topic cue', () => {
  expect(readTable('topicWords.tsv').map(([cue]) => cue)).toEqual(TOPIC_CUES);
});
