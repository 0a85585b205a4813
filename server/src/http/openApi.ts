import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {z} from 'zod';

import {errorSchema} from './apiError';
import type {Route} from './route';

const BINARY_CONTENT = {
  'application/octet-stream': {schema: z.string().meta({format: 'binary'})},
};

function describeJson(schema: z.ZodType) {
  return {'application/json': {schema}};
}

function describeBody({body, hasBinaryBody}: Route) {
  if (hasBinaryBody) {
    return {required: true, content: BINARY_CONTENT};
  }
  return body && {required: true, content: describeJson(body)};
}

function describeResponses(route: Route): RouteConfig['responses'] {
  const errors = {
    ...((route.params || route.body) && {400: 'The request is invalid.'}),
    ...(route.access === 'user' && {
      401: 'The access token is missing, expired or revoked.',
    }),
    ...(route.body && {413: 'The body is too large.'}),
    429: 'The rate limit is exceeded.',
    ...route.errors,
  };
  return {
    200: {
      description: 'Success.',
      content:
        route.response === 'file'
          ? BINARY_CONTENT
          : describeJson(route.response),
    },
    ...Object.fromEntries(
      Object.entries(errors).map(([statusCode, description]) => [
        statusCode,
        {description, content: describeJson(errorSchema)},
      ]),
    ),
  };
}

export function createOpenApiDocument(routes: readonly Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearerToken', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      method: route.method,
      path: route.path,
      summary: route.summary,
      security: route.access === 'user' ? [{bearerToken: []}] : [],
      request: {
        params: route.params,
        body: describeBody(route),
      },
      responses: describeResponses(route),
    });
  }
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: {title: 'Phrasetrail API', version: '1.0.0'},
  });
}
