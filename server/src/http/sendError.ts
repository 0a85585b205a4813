import type {NextFunction, Request} from 'express';

import {ApiError, RateLimitError} from './apiError';
import type {RouteResponse} from './locals';

/** Replacements for the errors of Express and its parsers, whose messages quote the input. */
const MIDDLEWARE_ERRORS = [
  new ApiError(400, 'malformed_request', 'URL or JSON body is malformed'),
  new ApiError(412, 'precondition_failed', 'File does not match the condition'),
  new ApiError(413, 'body_too_large', 'Body exceeds the size limit'),
  new ApiError(415, 'unsupported_encoding', 'Body encoding is not supported'),
  new ApiError(416, 'range_not_satisfiable', 'Range is outside the file'),
];

function findApiError(error: Error): ApiError | undefined {
  if (error instanceof ApiError) {
    return error;
  }
  return MIDDLEWARE_ERRORS.find(
    ({statusCode}) => 'status' in error && error.status === statusCode,
  );
}

/** Answers with `{code, message}`. An unexpected error goes to the log only. */
export function sendError(
  error: Error,
  request: Request,
  response: RouteResponse,
  // Express recognizes an error handler by its four parameters.
  _next: NextFunction,
): void {
  if (response.headersSent) {
    // Express's own handler would print the error's message.
    request.log.error({err: error}, 'Response failed after its headers');
    response.destroy();
    return;
  }
  let apiError = findApiError(error);
  if (!apiError) {
    response.err = error;
    apiError = new ApiError(500, 'internal_error', 'Internal server error');
  }
  if (apiError instanceof RateLimitError) {
    response.set('Retry-After', String(apiError.retryAfterSeconds));
  }
  const {statusCode, code, message} = apiError;
  response.locals.errorCode = code;
  response.status(statusCode).type('json').json({code, message});
}
