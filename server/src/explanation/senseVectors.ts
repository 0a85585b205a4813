import {dirname} from 'node:path';

import {getWordsDirectory, WORDS_FILE_NAME} from '../embeddings/files';
import {openLayerFile} from '../embeddings/openEmbeddings';
import {addVector, createVector, normalizeVector} from '../embeddings/vectors';
import {createVectorFinder, type FindVector} from '../embeddings/vectorTable';
import type {Lexicon} from '../lexicon/types';
import type {SenseCandidate} from './senseCandidates';

const RELATED_KEYWORDS_WEIGHT = 0.6;

type WeightedWord = [word: string, weight: number];

/** Returns the direction of the words' weighted sum. Frequent words count less. */
export type EmbedWords = (words: WeightedWord[]) => Float32Array;

/** The word vectors beside `lexicon` are opened on first use. */
export function createWordEmbedder(lexicon: Lexicon): EmbedWords {
  const directory = dirname(dirname(lexicon.coreFile.filePath));
  let findVector: FindVector | undefined;

  return words => {
    const sum = createVector();
    for (const [word, weight] of words) {
      findVector ??= createVectorFinder(
        openLayerFile(getWordsDirectory(directory), WORDS_FILE_NAME),
      );
      const entry = findVector(word);
      if (entry) {
        addVector(sum, entry.vector, weight * entry.weight);
      }
    }
    return normalizeVector(sum);
  };
}

/** Embeds the extended gloss of a sense: its own words and those of its linked synsets, without `lemma`. */
export function embedSense(
  {cues, keywords, relatedKeywords}: SenseCandidate,
  lemma: string,
  embedWords: EmbedWords,
): Float32Array {
  const embedList = (list: string) =>
    embedWords(
      list
        .split('\t')
        .filter(word => word !== lemma)
        .map(word => [word, 1]),
    );
  const vector = embedList(`${cues}\t${keywords}`);
  addVector(vector, embedList(relatedKeywords), RELATED_KEYWORDS_WEIGHT);
  return normalizeVector(vector);
}
