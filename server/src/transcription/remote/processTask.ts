import {SECOND_MS} from '../../time';
import type {SpeechMessage, Transcriber} from '../transcriber';
import {leaseSchema} from './protocol';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export class ApiRequestError extends Error {
  override readonly name = 'ApiRequestError';
  /** The HTTP status, if there is a response. */
  readonly code: number | undefined;

  constructor(path: string, code: number | undefined, cause: unknown) {
    super(`POST ${path} failed`, {cause});
    this.code = code;
  }
}

interface TaskContext {
  apiUrl: string;
  transcriber: Transcriber;
  signal: AbortSignal;
}

async function postJson(
  {apiUrl, signal}: TaskContext,
  path: string,
  body: object,
): Promise<unknown> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  let response: Response | undefined;
  try {
    response = await fetch(apiUrl + path, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
      signal: AbortSignal.any([signal, timeout.signal]),
    });
    const result: unknown = await response.json();
    if (!response.ok) {
      throw new Error(`Response has status ${response.status}`);
    }
    return result;
  } catch (error) {
    throw new ApiRequestError(path, response?.status, error);
  } finally {
    clearTimeout(timer);
  }
}

/** Claims a task, transcribes its audio and reports to the API. A failed report stops the transcription. */
export async function processTask(
  context: TaskContext,
  taskId: string,
): Promise<void> {
  const {apiUrl, transcriber, signal} = context;
  const {token, ...input} = leaseSchema.parse(
    await postJson(context, '/worker/leases', {taskId}),
  );
  const reportFailure = new AbortController();
  let lastReport: Promise<unknown> = Promise.resolve();
  let reportedCount = 0;

  /** Reports go out in order, and none follows a failed one. */
  function queueReport({sentences, checkpoint}: SpeechMessage): void {
    const body = {token, checkpoint, sentences: sentences.slice(reportedCount)};
    reportedCount = sentences.length;
    lastReport = lastReport.then(() =>
      postJson(context, '/worker/reports', body),
    );
    lastReport.catch(error => reportFailure.abort(error));
  }

  try {
    const sentences = await transcriber.transcribeFile(
      {...input, path: `${apiUrl}/worker/audio/${token}`},
      {
        signal: AbortSignal.any([signal, reportFailure.signal]),
        onStart: () => undefined,
        onCheckpoint: queueReport,
      },
    );
    queueReport({sentences});
  } finally {
    // The error of a failed report replaces that of the abort which it caused.
    await lastReport;
  }
}
