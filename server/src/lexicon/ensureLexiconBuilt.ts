import type {BuildProgress} from './builder/buildBase';
import {
  BASE_DIRECTORY_PREFIX,
  BUILD_DIRECTORY_PREFIX,
  getBaseDirectory,
  getBuildDirectory,
} from './files';
import {deleteOldLayers, publishLayer} from './publishLayer';

/**
 * Builds the layers of the lexicon under `directory` that are not current. The
 * builders are imported on demand, because they load megabytes of data.
 */
export async function ensureLexiconBuilt(
  directory: string,
  onProgress: (progress: BuildProgress) => void = () => {},
): Promise<void> {
  const baseDirectory = getBaseDirectory(directory);
  await publishLayer(getBuildDirectory(directory), async outputDirectory => {
    await publishLayer(baseDirectory, async baseOutputDirectory => {
      const {buildBase} = await import('./builder/buildBase');
      await buildBase(baseOutputDirectory, onProgress);
    });
    const {buildLexicon} = await import('./builder/buildLexicon');
    buildLexicon(baseDirectory, outputDirectory, onProgress);
  });
  deleteOldLayers(directory, BASE_DIRECTORY_PREFIX);
  deleteOldLayers(directory, BUILD_DIRECTORY_PREFIX);
}
