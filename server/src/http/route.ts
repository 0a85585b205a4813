import type {IncomingMessage} from 'node:http';

import type {z} from 'zod';

import type {Dependencies} from '../dependencies';

export interface FileResponse {
  filePath: string;
  contentType: string;
  /** False keeps Content-Length and byte ranges exact. The default is true. */
  isCompressible?: boolean;
}

type Access = 'public' | 'user';
type ResponseSchema = z.ZodType | 'file';
type ResponseOf<Schema> = Schema extends z.ZodType
  ? z.output<Schema>
  : FileResponse;

/** One endpoint. Its schemas validate requests and generate openapi.json. */
export interface Route<
  RouteAccess extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Response extends ResponseSchema = ResponseSchema,
> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, such as `/lexicon/{word}`. */
  path: string;
  summary: string;
  access: RouteAccess;
  /** Counted per user, or per IP address on a public route. */
  maxRequestsPerMinute: number;
  maxRequestsPerHour?: number;
  params?: Params;
  body?: Body;
  /** The limit of the JSON body after decompression. The default is 64 KiB. */
  maxBodyBytes?: number;
  /** If true, `handle` reads the body from `bodyStream` and limits its size. */
  hasBinaryBody?: boolean;
  response: Response;
  /** Descriptions of the error statuses that `handle` throws. */
  errors?: Record<number, string>;
  handle(
    request: {
      params: z.output<Params>;
      body: z.output<Body>;
      bodyStream: IncomingMessage;
      userId: RouteAccess extends 'user' ? string : null;
    },
    dependencies: Dependencies,
  ): ResponseOf<Response> | Promise<ResponseOf<Response>>;
}

/** Infers the types of `route.handle` from the route's schemas. */
export function defineRoute<
  RouteAccess extends Access,
  Params extends z.ZodObject,
  Body extends z.ZodType,
  Response extends ResponseSchema,
>(route: Route<RouteAccess, Params, Body, Response>): Route {
  return route;
}
