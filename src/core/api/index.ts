export {createApiClient} from './client';
export {downloadVerifiedFile, storeVerifiedFile} from './downloadVerifiedFile';
export {
  ApiError,
  NetworkError,
  RequestAbortedError,
  SignInRequiredError,
} from './errors';
export type {ApiClient, ApiSchemas, TokenPair} from './types';
