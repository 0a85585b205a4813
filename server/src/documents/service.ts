import {ApiError} from '../http/apiError';
import type {JobQueue} from '../jobs';
import {WorkerLimitError} from '../jobs/workerLimits';
import {findRecord, updateRecord} from '../records/repository';
import type {UserScope} from '../records/userScope';
import type {ArticleInput} from './article/page';
import type {DocumentErrorCode} from './documentError';
import type {ParsedDocument} from './parsedDocument';

const PASSWORD_ERROR_CODES: DocumentErrorCode[] = [
  'passwordRequired',
  'passwordIncorrect',
];

const ARTICLE_API_CODES: Partial<Record<DocumentErrorCode, string>> = {
  noArticle: 'no_article',
  unknownEncoding: 'unknown_encoding',
};

type JobScope = UserScope & {jobQueue: JobQueue};

function enqueuePdfParsing(scope: JobScope, sourceId: string): void {
  updateRecord(scope, 'source', sourceId, {
    status: 'extracting',
    errorCode: null,
  });
  scope.jobQueue.enqueue(scope.userId, 'pdfParsing', sourceId);
}

/** Starts to parse each queued PDF whose file has arrived. Call it in `database.write`. */
export function startPdfParsing(scope: JobScope): void {
  const sources = scope.database.selectAll<{id: string}>(
    `SELECT id FROM sources WHERE user_id = ? AND status = 'queued'
       AND type = 'pdf' AND is_file_uploaded AND sentence_count = 0`,
    [scope.userId],
  );
  sources.forEach(({id}) => enqueuePdfParsing(scope, id));
}

export function submitPassword(
  scope: JobScope,
  sourceId: string,
  password: string,
): void {
  const source = findRecord(scope, 'source', sourceId);
  if (!source) {
    throw new ApiError(404, 'source_not_found', 'No Source has this id');
  }
  if (!PASSWORD_ERROR_CODES.some(code => code === source.errorCode)) {
    throw new ApiError(
      409,
      'password_not_required',
      'The Source is not waiting for a password',
    );
  }
  scope.database.write(() => enqueuePdfParsing(scope, sourceId));
  scope.jobQueue.setPdfPassword(scope.userId, sourceId, password);
}

export async function readArticle(
  jobQueue: JobQueue,
  input: ArticleInput,
): Promise<ParsedDocument> {
  const result = await jobQueue.parseArticle(input).catch(error => {
    throw error instanceof WorkerLimitError
      ? new ApiError(422, 'page_too_complex', error.message)
      : error;
  });
  if ('errorCode' in result) {
    const code = ARTICLE_API_CODES[result.errorCode] ?? 'page_too_complex';
    throw new ApiError(422, code, result.message);
  }
  return result.document;
}
