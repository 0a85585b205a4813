import {dirname} from 'node:path';

import {getWordsDirectory, WORDS_FILE_NAME} from '../embeddings/files';
import {openLayerFile} from '../embeddings/openEmbeddings';
import {addVector, createVector, normalizeVector} from '../embeddings/vectors';
import {createVectorFinder, type FindVector} from '../embeddings/vectorTable';
import type {Lexicon} from '../lexicon/types';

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
