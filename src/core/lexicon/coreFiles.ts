import {CORE_LEXICON_VERSION} from '@phrasetrail/corpus';

import type {ApiSchemas} from '@core/api';
import type {FileStore, Platform} from '@core/platform';

type Manifest = ApiSchemas['CoreLexiconManifest'];

const DIRECTORY = 'lexicon';
const TEMPORARY_PATH = `${DIRECTORY}/download.partial`;
/** Only a verified file gets such a path. */
const VERIFIED_PATH_PREFIX = `${DIRECTORY}/core-${CORE_LEXICON_VERSION}-`;

async function listPaths(files: FileStore): Promise<string[]> {
  const names = await files.listDirectory(DIRECTORY);
  return names.map(name => `${DIRECTORY}/${name}`);
}

export function getCorePath(manifest: Manifest): string {
  return `${VERIFIED_PATH_PREFIX}${manifest.sha256}.sqlite`;
}

export async function findStoredPath(files: FileStore): Promise<string | null> {
  const paths = await listPaths(files);
  return paths.find(path => path.startsWith(VERIFIED_PATH_PREFIX)) ?? null;
}

export async function deleteOtherFiles(
  files: FileStore,
  currentPath: string,
): Promise<void> {
  for (const path of await listPaths(files)) {
    if (path !== currentPath) {
      await files.delete(path);
    }
  }
}

/** Stores the file at `getCorePath(manifest)` if it matches `manifest`, and otherwise rejects. */
export async function downloadCoreFile(
  {apiBaseUrl, files}: Pick<Platform, 'apiBaseUrl' | 'files'>,
  manifest: Manifest,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  try {
    const {statusCode} = await files.download({
      url: `${apiBaseUrl.replace(/\/+$/, '')}/core-lexicon/file`,
      path: TEMPORARY_PATH,
      signal,
      onProgress: receivedBytes =>
        onProgress(Math.min(receivedBytes / manifest.size, 1)),
    });
    if (
      statusCode !== 200 ||
      (await files.getSize(TEMPORARY_PATH)) !== manifest.size ||
      (await files.computeSha256(TEMPORARY_PATH)) !== manifest.sha256
    ) {
      throw new Error(
        `Core lexicon response with status ${statusCode} does not match its manifest`,
      );
    }
    await files.move(TEMPORARY_PATH, getCorePath(manifest));
  } finally {
    await files.delete(TEMPORARY_PATH);
  }
}
