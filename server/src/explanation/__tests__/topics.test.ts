import {readTable} from '../../extraction/wordLists';
import {TOPIC_CUES} from '../../lexicon/grammarCues';
import {sampleTopics, weighTopics} from '../topics';

it('gives full weight to a topic with several words in a sentence', () => {
  const sample = sampleTopics('Multiply both vectors by the inverse matrix.');
  expect(weighTopics([sample])).toEqual(new Map([['@math', 1]]));
});

it('gives little weight to a topic with one repeated word in a long text', () => {
  const text = 'The captain of our team scored again. '.repeat(100);
  expect(weighTopics([sampleTopics(text)]).get('@sea')).toBeLessThan(0.1);
});

it('has words for each topic cue', () => {
  expect(readTable('topicWords.tsv').map(([cue]) => cue)).toEqual(TOPIC_CUES);
});

it('lists each word under one topic', () => {
  const words = readTable('topicWords.tsv').flatMap(([, list]) =>
    list.split(' '),
  );
  expect(new Set(words).size).toBe(words.length);
});
