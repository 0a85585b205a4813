export {createApiClient} from './client';
export {
  ApiError,
  NetworkError,
  RequestAbortedError,
  SignInRequiredError,
} from './errors';
export type {ApiClient, ApiSchemas, TokenPair} from './types';
