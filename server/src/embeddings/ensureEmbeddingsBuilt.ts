import type {BuildProgress} from '../lexicon/builder/buildBase';
import {getBuildDirectory} from '../lexicon/files';
import {deleteOldLayers, publishLayer} from '../lexicon/publishLayer';
import {buildIndex} from './builder/buildIndex';
import {buildWords} from './builder/buildWords';
import {
  getIndexDirectory,
  getWordsDirectory,
  INDEX_DIRECTORY_PREFIX,
  WORDS_DIRECTORY_PREFIX,
} from './files';

/** Builds the layers under `directory` that are not current. The lexicon must be built. */
export async function ensureEmbeddingsBuilt(
  directory: string,
  onProgress: (progress: BuildProgress) => void,
): Promise<void> {
  await publishLayer(getWordsDirectory(directory), outputDirectory =>
    buildWords(outputDirectory, onProgress),
  );
  await publishLayer(
    getIndexDirectory(getBuildDirectory(directory)),
    async outputDirectory => buildIndex(directory, outputDirectory, onProgress),
  );
  deleteOldLayers(directory, WORDS_DIRECTORY_PREFIX);
  deleteOldLayers(directory, INDEX_DIRECTORY_PREFIX);
}
