import type {Queryable} from '@core/db';
import {ImportError, type ParsedDocument} from '@core/formats';

import {getSource, type Source} from '../sources/queries';

/** The Library already has `source` with the same content. */
export class DuplicateSourceError extends ImportError {
  constructor(readonly source: Source) {
    super('duplicate', `Source ${source.id} has the same content.`);
  }
}

export async function findSourceByHash(
  queryable: Queryable,
  sha256: string,
): Promise<Source | null> {
  const row = await queryable.selectOne<{id: string}>(
    `SELECT id FROM sources
    WHERE is_deleted = 0 AND ? IN (file ->> 'sha256', file ->> 'originalSha256')`,
    [sha256],
  );
  return row && getSource(queryable, row.id);
}

/** A text keeps no file, so its Sentences are compared. This also matches another encoding. */
export async function assertNewText(
  queryable: Queryable,
  {sentences, wordCount}: ParsedDocument,
): Promise<void> {
  const candidates = await queryable.selectAll<{id: string}>(
    `SELECT id FROM sources
    WHERE is_deleted = 0 AND type = 'text' AND sentence_count = ? AND word_count = ?`,
    [sentences.length, wordCount],
  );
  for (const {id} of candidates) {
    const rows = await queryable.selectAll<{text: string}>(
      'SELECT text FROM sentences WHERE source_id = ? ORDER BY sentence_index',
      [id],
    );
    const source =
      sentences.every(({text}, index) => text === rows[index]?.text) &&
      (await getSource(queryable, id));
    if (source) {
      throw new DuplicateSourceError(source);
    }
  }
}

export async function assertNewMediaLink(
  queryable: Queryable,
  url: string,
): Promise<void> {
  const row = await queryable.selectOne<{id: string}>(
    "SELECT id FROM sources WHERE is_deleted = 0 AND media_link ->> 'url' = ?",
    [url],
  );
  const source = row && (await getSource(queryable, row.id));
  if (source) {
    throw new DuplicateSourceError(source);
  }
}
