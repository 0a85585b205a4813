import compression from 'compression';
import express, {type Express} from 'express';
import helmet from 'helmet';

import type {Dependencies} from './dependencies';
import {ApiError} from './http/apiError';
import {mountRoute} from './http/mountRoute';
import {createRequestLogger} from './http/requestLogger';
import {sendError} from './http/sendError';
import {ROUTES} from './routes';

/** Compressing a smaller response saves no round trip, and costs more than most handlers. */
const MIN_COMPRESSED_BYTES = 8192;

export function createApp(
  dependencies: Dependencies,
  routes = ROUTES,
): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  // No JSON is cached, so none is hashed. Files keep their own ETag.
  app.set('etag', () => undefined);
  app.use(
    createRequestLogger(dependencies.logger),
    helmet(),
    compression({threshold: MIN_COMPRESSED_BYTES}),
  );
  app.use((_request, response, next) => {
    // Otherwise iOS writes responses, tokens included, to its cache on disk.
    response.set('Cache-Control', 'no-store');
    next();
  });
  for (const route of routes) {
    mountRoute(app, route, dependencies);
  }
  app.use(() => {
    throw new ApiError(404, 'route_not_found', 'No route matches the request');
  });
  app.use(sendError);
  return app;
}
