import type {SourceSummary} from '@core/corpus';
import type {Queryable} from '@core/db';

/** The server's verdicts on a file, which no retry changes. */
const REFUSAL_CODES = [
  'damaged',
  'drmProtected',
  'tooManyPages',
  'tooManySentences',
] as const;

interface PdfRefusal {
  sourceId: string;
  title: string;
  code: (typeof REFUSAL_CODES)[number];
}

export function isUnextractable({errorCode}: SourceSummary): boolean {
  return REFUSAL_CODES.some(code => code === errorCode);
}

/** Finds a PDF whose import the server has refused. One whose pages the learner has turned is kept. */
export function findRefusedPdf(
  queryable: Queryable,
): Promise<PdfRefusal | null> {
  return queryable.selectOne<PdfRefusal>(
    `SELECT id AS sourceId, title, error_code AS code FROM sources
    WHERE is_deleted = 0 AND type = 'pdf' AND status = 'failed' AND position IS NULL
      AND error_code IN (SELECT value FROM json_each(?))
    ORDER BY id LIMIT 1`,
    [JSON.stringify(REFUSAL_CODES)],
  );
}
