import {toBase64} from '@exodus/bytes/base64.js';

import type {DictionaryDatabase} from '@core/lexicon';
import type {FileStore} from '@core/platform';

const RESOURCE_URL = /"resource:([^"]*)"/;
const EXTENSIONS: Record<string, string> = {
  'audio/mpeg': 'mp3',
  'audio/mp4': 'm4a',
};

interface ResourceRow {
  rowid: number;
  media_type: string;
  /** op-sqlite gives an ArrayBuffer, and the other drivers a Uint8Array. */
  data: ArrayBuffer | Uint8Array;
}

/** iOS's player and both WebViews take a file's type from its extension. */
function getFileName({rowid, media_type: mediaType}: ResourceRow): string {
  const extension = EXTENSIONS[mediaType] ?? /\/(\w+)/.exec(mediaType)?.[1];
  return `${rowid}.${extension}`;
}

/** Extracts a dictionary's pictures, fonts and recordings into `directory`, each on its first use. */
export function createResources(
  database: DictionaryDatabase,
  files: FileStore,
  directory: string,
) {
  const uris = new Map<string, Promise<string | null>>();

  async function extractResource(path: string): Promise<string | null> {
    const rows: unknown[] = await database.selectRows(
      'SELECT rowid, media_type, data FROM resources WHERE path = ?',
      [path],
    );
    const [row] = rows as ResourceRow[];
    if (!row) {
      return null;
    }
    const filePath = `${directory}/${getFileName(row)}`;
    await files.writeBase64(filePath, toBase64(new Uint8Array(row.data)));
    return files.getUri(filePath);
  }

  /** Resolves with null if the dictionary has no resource at `path`. */
  function getResourceUri(path: string): Promise<string | null> {
    const uri =
      uris.get(path) ??
      extractResource(path).catch(error => {
        uris.delete(path);
        throw error;
      });
    uris.set(path, uri);
    return uri;
  }

  /** Replaces each `resource:` URL in HTML or CSS with its file's URI, or with an empty URL. */
  async function resolveUrls(text: string): Promise<string> {
    // The paths are at the odd indexes.
    const parts = text
      .split(RESOURCE_URL)
      .map(async (part, index) =>
        index % 2 === 0
          ? part
          : `"${(await getResourceUri(decodeURIComponent(part))) ?? ''}"`,
      );
    return (await Promise.all(parts)).join('');
  }

  return {getResourceUri, resolveUrls};
}
