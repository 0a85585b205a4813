import type {EmbedWords} from './senseVectors';
import {
  averageTopicWeights,
  sampleTopics,
  type TopicSample,
  type TopicWeights,
  weighTopics,
} from './topics';

/** The number of consecutive sentences that share a vector. */
const PASSAGE_LENGTH = 16;
/** A topic outlasts a passage, and its words are sparse, so they are also counted in a section of this many passages. */
const SECTION_LENGTH = 32;
/** Shorter words are mostly too common for their vectors to show a topic. */
const EMBEDDED_WORD = /\b[a-z]{6,}/g;

export interface Passage {
  vector: Float32Array;
  topicWeights: TopicWeights;
}

/** Returns a function that analyzes the passage around one of `texts`, which are consecutive sentences. */
export function createPassageAnalyzer(texts: string[], embedWords: EmbedWords) {
  const passages: Passage[] = [];
  const samples: TopicSample[] = [];
  const sectionWeights: TopicWeights[] = [];

  function joinTexts(passageIndex: number): string {
    const start = passageIndex * PASSAGE_LENGTH;
    return texts.slice(start, start + PASSAGE_LENGTH).join(' ');
  }

  /** Weighs the topics of the passages from index `start` up to `end`. */
  function weighPassages(start: number, end: number): TopicWeights {
    for (let index = start; index < end; index++) {
      samples[index] ??= sampleTopics(joinTexts(index));
    }
    return weighTopics(samples.slice(start, end));
  }

  function analyzePassage(passageIndex: number): Passage {
    const words = joinTexts(passageIndex).match(EMBEDDED_WORD) ?? [];
    const sectionIndex = Math.floor(passageIndex / SECTION_LENGTH);
    const sectionStart = sectionIndex * SECTION_LENGTH;
    return {
      vector: embedWords(words.map(word => [word, 1])),
      topicWeights: averageTopicWeights(
        weighPassages(Math.max(passageIndex - 1, 0), passageIndex + 2),
        (sectionWeights[sectionIndex] ??= weighPassages(
          sectionStart,
          sectionStart + SECTION_LENGTH,
        )),
      ),
    };
  }

  return function getPassage(textIndex: number): Passage {
    const passageIndex = Math.floor(textIndex / PASSAGE_LENGTH);
    return (passages[passageIndex] ??= analyzePassage(passageIndex));
  };
}
