import {readTable} from '../extraction/wordLists';
import type {EmbedWords} from './senseVectors';

/** The number of consecutive sentences that share a topic. */
const PASSAGE_LENGTH = 16;
/** Shorter words are mostly too common for their vectors to show a topic. */
const EMBEDDED_WORD = /\b[a-z]{6,}/g;
/** A text of any length needs at least this many distinct words of a topic for its full weight. */
const MIN_TOPIC_WORD_COUNT = 2;
/** It needs one more for each run of this many words. */
const WORDS_PER_TOPIC_WORD = 300;

const TOPIC_CUES_BY_WORD = new Map(
  readTable('topicWords.tsv').flatMap(([cue = '', words = '']) =>
    words.split(' ').map(word => [word, cue] as const),
  ),
);

/** Maps a topic's cue, such as `@math`, to how clearly a text has that topic, from 0 to 1. */
export type TopicWeights = Map<string, number>;

export interface Passage {
  vector: Float32Array;
  topicWeights: TopicWeights;
}

export function weighTopics(text: string): TopicWeights {
  const words = text.toLowerCase().match(/[a-z]+/g) ?? [];
  const counts = new Map<string, number>();
  for (const word of new Set(words)) {
    const cue =
      TOPIC_CUES_BY_WORD.get(word) ??
      TOPIC_CUES_BY_WORD.get(word.replace(/s$/, ''));
    if (cue) {
      counts.set(cue, (counts.get(cue) ?? 0) + 1);
    }
  }
  const fullCount = MIN_TOPIC_WORD_COUNT + words.length / WORDS_PER_TOPIC_WORD;
  // Squaring keeps one stray word in a long text from counting.
  return new Map(
    [...counts].map(([cue, count]) => [
      cue,
      Math.min(count / fullCount, 1) ** 2,
    ]),
  );
}

/** Returns a function that analyzes the passage around one of `texts`, which are consecutive sentences. */
export function createPassageAnalyzer(texts: string[], embedWords: EmbedWords) {
  const passages: Passage[] = [];

  function joinTexts(start: number, end: number): string {
    return texts.slice(Math.max(start, 0), end).join(' ');
  }

  function analyzePassage(start: number): Passage {
    const end = start + PASSAGE_LENGTH;
    const words = joinTexts(start, end).match(EMBEDDED_WORD) ?? [];
    return {
      vector: embedWords(words.map(word => [word, 1])),
      // A topic outlasts a passage, and its words are sparse.
      topicWeights: weighTopics(
        joinTexts(start - PASSAGE_LENGTH, end + PASSAGE_LENGTH),
      ),
    };
  }

  return function getPassage(textIndex: number): Passage {
    const passageIndex = Math.floor(textIndex / PASSAGE_LENGTH);
    return (passages[passageIndex] ??= analyzePassage(
      passageIndex * PASSAGE_LENGTH,
    ));
  };
}
