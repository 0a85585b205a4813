import express, {
  type Express,
  type NextFunction,
  type RequestHandler,
} from 'express';
import {ipKeyGenerator, rateLimit} from 'express-rate-limit';
import type {z} from 'zod';

import {authenticateUser} from '../auth/sessionService';
import type {Dependencies} from '../dependencies';
import {HOUR_MS, MINUTE_MS} from '../time';
import {ApiError} from './apiError';
import type {RouteResponse} from './locals';
import type {FileResponse, Route} from './route';

const DEFAULT_MAX_BODY_BYTES = 64 * 1024;

function createAuthenticator(
  route: Route,
  dependencies: Dependencies,
): RequestHandler {
  return async (request, response: RouteResponse, next) => {
    response.locals.routePath = route.path;
    if (route.hasBinaryBody) {
      // Otherwise Node reads all of a refused body, to reuse the connection.
      response.set('Connection', 'close');
    }
    if (route.access === 'user') {
      response.locals.userId = await authenticateUser(
        dependencies,
        request.headers.authorization,
      );
    }
    next();
  };
}

function createRateLimiters(
  route: Route,
  {config}: Dependencies,
): RequestHandler[] {
  const multiplier =
    config.rateLimitMultiplier *
    (route.access === 'public' ? config.ipRateLimitMultiplier : 1);
  const createRateLimiter = (windowMs: number, maxRequestCount: number) =>
    rateLimit({
      windowMs,
      limit: maxRequestCount * multiplier,
      standardHeaders: 'draft-7',
      legacyHeaders: false,
      keyGenerator: (request, response: RouteResponse) =>
        response.locals.userId ?? ipKeyGenerator(request.ip ?? ''),
      handler: (_request, _response, next) =>
        next(new ApiError(429, 'rate_limited', 'Rate limit exceeded')),
    });

  const limiters = [createRateLimiter(MINUTE_MS, route.maxRequestsPerMinute)];
  if (route.maxRequestsPerHour !== undefined) {
    limiters.push(createRateLimiter(HOUR_MS, route.maxRequestsPerHour));
  }
  return limiters;
}

function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  location: 'params' | 'body',
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = [location, ...(issue?.path ?? [])].join('.');
  throw new ApiError(400, 'invalid_request', `${field}: ${issue?.message}`);
}

function sendFile(
  response: RouteResponse,
  {filePath, contentType, isCompressible = true}: FileResponse,
  next: NextFunction,
): void {
  if (!isCompressible) {
    response.set('Cache-Control', 'no-store, no-transform');
  }
  // The default data directory is `.data`, and `filePath` never comes from a client.
  response.sendFile(
    filePath,
    {dotfiles: 'allow', headers: {'Content-Type': contentType}},
    (error?: NodeJS.ErrnoException) => {
      if (error && error.code !== 'ECONNABORTED') {
        next(error);
      }
    },
  );
}

function createHandler(
  route: Route,
  dependencies: Dependencies,
): RequestHandler {
  return async (request, response: RouteResponse, next) => {
    const params = route.params
      ? parseInput(route.params, request.params, 'params')
      : {};
    const body = route.body && parseInput(route.body, request.body, 'body');
    const userId = response.locals.userId ?? null;
    const result = await route.handle(
      {params, body, bodyStream: request, userId},
      dependencies,
    );
    if (route.response === 'file') {
      sendFile(response, result as FileResponse, next);
    } else {
      response.json(result);
    }
  };
}

/** Mounts `route`. The body is read only after authentication and rate limiting. */
export function mountRoute(
  app: Express,
  route: Route,
  dependencies: Dependencies,
): void {
  const bodyParsers = route.body
    ? [express.json({limit: route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES})]
    : [];
  app[route.method](
    route.path.replaceAll(/\{(\w+)\}/g, ':$1'),
    createAuthenticator(route, dependencies),
    ...createRateLimiters(route, dependencies),
    ...bodyParsers,
    createHandler(route, dependencies),
  );
}
