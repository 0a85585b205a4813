import type {Request, RequestHandler} from 'express';
import type {Logger} from 'pino';
import {pinoHttp} from 'pino-http';

import {serializeError} from '../logger';
import type {RouteResponse} from './locals';

/**
 * Logs one line for each request. URLs, headers and bodies hold tokens and
 * learners' text, so the line has the route's pattern in their place.
 */
export function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (
    _request: Request,
    {locals}: RouteResponse,
    fields: object,
  ) => Object.assign(fields, locals);

  return pinoHttp<Request, RouteResponse>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({method}: Request) => ({method}),
      res: ({statusCode}: RouteResponse) => ({statusCode}),
      err: serializeError,
    },
    customLogLevel: (_request, {statusCode}) =>
      statusCode >= 500 ? 'error' : 'info',
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, fields) =>
      describeRequest(request, response, fields),
  });
}
