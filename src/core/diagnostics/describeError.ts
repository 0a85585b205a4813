import {ApiError, NetworkError, SignInRequiredError} from '@core/api';
import {BillingError} from '@core/billing';
import {CorpusError} from '@core/corpus';
import {FeedError, ImportError} from '@core/formats';
import {LinkError} from '@core/links';

/** The fixed parts of messages from SQLite, Hermes, React and the file system. */
const KNOWN_MESSAGES = [
  'CHECK constraint failed',
  'FOREIGN KEY constraint failed',
  'NOT NULL constraint failed',
  'UNIQUE constraint failed',
  'database disk image is malformed',
  'database is locked',
  'database or disk is full',
  'disk I/O error',
  'fts5: syntax error',
  'no such column',
  'no such table',
  'unable to open database file',
  'Cannot convert',
  'Cannot read property',
  'Cannot set property',
  'JSON Parse error',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'is not a function',
  'EACCES',
  'ENOENT',
  'ENOSPC',
];

/** Returns the code of an error that the app throws on purpose, or null for any other. */
export function getExpectedErrorCode(error: unknown): string | null {
  if (
    error instanceof ApiError ||
    error instanceof BillingError ||
    error instanceof CorpusError ||
    error instanceof FeedError ||
    error instanceof ImportError ||
    error instanceof LinkError
  ) {
    return error.code;
  }
  if (error instanceof NetworkError || error instanceof SignInRequiredError) {
    return error.name;
  }
  return null;
}

/** Returns a constant that classifies `error`, whose own message may quote the learner's text. */
export function describeError(error: unknown): string {
  const message = error instanceof Error ? error.message : '';
  return (
    getExpectedErrorCode(error) ??
    KNOWN_MESSAGES.find(knownMessage => message.includes(knownMessage)) ??
    'unclassified'
  );
}
