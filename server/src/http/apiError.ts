import {z} from 'zod';

export const errorSchema = z
  .object({
    code: z.string().meta({description: 'A stable identifier of the cause.'}),
    message: z.string().meta({description: 'A description for developers.'}),
  })
  .meta({id: 'Error'});

/** An expected failure, sent to the client with `statusCode`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** A 429 response with a Retry-After header. */
export class RateLimitError extends ApiError {
  constructor(
    code: string,
    message: string,
    readonly retryAfterSeconds: number,
  ) {
    super(429, code, message);
  }
}
