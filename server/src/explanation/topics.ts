import {readTable} from '../extraction/wordLists';

/** A text of any length needs at least this many words of a topic for its full weight. */
const MIN_TOPIC_WORD_COUNT = 3;
/** It needs one more for each run of this many words. */
const WORDS_PER_TOPIC_WORD = 70;

const TOPIC_CUES_BY_WORD = new Map(
  readTable('topicWords.tsv').flatMap(([cue = '', words = '']) =>
    words
      .split(' ')
      .flatMap(word => [[word, cue] as const, [`${word}s`, cue] as const]),
  ),
);

/** Maps a topic's cue, such as `@math`, to how clearly a text has that topic, from 0 to 1. */
export type TopicWeights = Map<string, number>;

export interface TopicSample {
  wordCount: number;
  /** The cue of each distinct topic word, so that one repeated word makes no topic. */
  cues: string[];
}

export function sampleTopics(text: string): TopicSample {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  const topicWords = new Set(
    words.filter(word => TOPIC_CUES_BY_WORD.has(word)),
  );
  return {
    wordCount: words.length,
    cues: [...topicWords].flatMap(word => TOPIC_CUES_BY_WORD.get(word) ?? []),
  };
}

/** Weighs each topic by the density of its words in `samples`. */
export function weighTopics(samples: TopicSample[]): TopicWeights {
  const wordCount = samples.reduce((sum, sample) => sum + sample.wordCount, 0);
  const fullCount = MIN_TOPIC_WORD_COUNT + wordCount / WORDS_PER_TOPIC_WORD;
  const weights: TopicWeights = new Map();
  for (const cue of samples.flatMap(({cues}) => cues)) {
    weights.set(cue, Math.min((weights.get(cue) ?? 0) + 1 / fullCount, 1));
  }
  return weights;
}

export function averageTopicWeights(
  left: TopicWeights,
  right: TopicWeights,
): TopicWeights {
  return new Map(
    [...left.keys(), ...right.keys()].map(cue => [
      cue,
      ((left.get(cue) ?? 0) + (right.get(cue) ?? 0)) / 2,
    ]),
  );
}
