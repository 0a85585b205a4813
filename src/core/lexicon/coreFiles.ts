import {CORE_LEXICON_VERSION} from '@phrasetrail/corpus';

import {type ApiSchemas, downloadVerifiedFile} from '@core/api';
import type {FileStore, Platform} from '@core/platform';

type Manifest = ApiSchemas['CoreLexiconManifest'];

const DIRECTORY = 'lexicon';
/** Only a verified file gets such a name. */
const VERIFIED_NAME_PREFIX = `core-${CORE_LEXICON_VERSION}-`;

async function listPaths(files: FileStore): Promise<string[]> {
  const names = await files.listDirectory(DIRECTORY);
  return names.map(name => `${DIRECTORY}/${name}`);
}

function getCoreName(manifest: Manifest): string {
  return `${VERIFIED_NAME_PREFIX}${manifest.sha256}.sqlite`;
}

export function getCorePath(manifest: Manifest): string {
  return `${DIRECTORY}/${getCoreName(manifest)}`;
}

export async function findStoredPath(files: FileStore): Promise<string | null> {
  const paths = await listPaths(files);
  const prefix = `${DIRECTORY}/${VERIFIED_NAME_PREFIX}`;
  return paths.find(path => path.startsWith(prefix)) ?? null;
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
export function downloadCoreFile(
  platform: Pick<Platform, 'apiBaseUrl' | 'files'>,
  manifest: Manifest,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  return downloadVerifiedFile(platform, {
    route: '/core-lexicon/file',
    directory: DIRECTORY,
    file: {...manifest, name: getCoreName(manifest)},
    signal,
    onProgress: receivedBytes => onProgress(receivedBytes / manifest.size),
  });
}
