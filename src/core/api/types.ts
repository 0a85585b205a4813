import type {Platform, TransferRequest} from '@core/platform';

import type {components, paths} from './schema.generated';

export type ApiPlatform = Pick<Platform, 'apiBaseUrl' | 'encodeGzipBody'>;

export type ApiSchemas = components['schemas'];
export type TokenPair = ApiSchemas['TokenPair'];

export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Value> = {content: {'application/json': Value}};

/** The paths whose operation `M` answers with JSON. */
type PathOf<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends {
    responses: {200: JsonContent<unknown>};
  }
    ? P
    : never;
}[keyof paths];

type ResponseBody<
  M extends Method,
  P extends keyof paths,
> = paths[P][M] extends {responses: {200: JsonContent<infer Body>}}
  ? Body
  : never;

type ParamsOption<Operation> = Operation extends {
  parameters: {path: infer Params};
}
  ? {params: Params}
  : {params?: never};

type BodyOption<Operation> = Operation extends {
  requestBody: JsonContent<infer Body>;
}
  ? {body: Body}
  : {body?: never};

/** Makes the argument optional if `Options` has no required field. */
type OptionsArgument<Options> =
  Partial<Options> extends Options ? [options?: Options] : [options: Options];

export interface RequestOptions {
  signal?: AbortSignal;
  /** The limit of each attempt. The default is 15 s. */
  timeoutMs?: number;
  /** Sends the body with gzip. */
  compressBody?: boolean;
}

export type SendRequest = <M extends Method, P extends PathOf<M>>(
  method: M,
  path: P,
  ...options: OptionsArgument<
    RequestOptions & ParamsOption<paths[P][M]> & BodyOption<paths[P][M]>
  >
) => Promise<ResponseBody<M, P>>;

/** `FileStore.upload` or `FileStore.download`. */
type TransferFunction = (
  request: TransferRequest,
) => Promise<{statusCode: number}>;

export interface TransferOptions extends Omit<
  TransferRequest,
  'url' | 'headers'
> {
  route: keyof paths;
  params: Record<string, string>;
  transfer: TransferFunction;
}

export interface ApiClient {
  /** Calls a route as the signed-in user. */
  request: SendRequest;
  /** Calls a route that needs no user. */
  requestPublic: SendRequest;
  /** Transfers a file as the signed-in user. It rejects as `request` does. */
  transferFile(options: TransferOptions): Promise<void>;
  /**
   * Returns a client whose calls fail with `SignInRequiredError` unless
   * `userId` is signed in. Work that can outlive a sign-out must use one.
   */
  forUser(userId: string): ApiClient;
}

/** The client's view of the session. */
export interface CredentialStore {
  /** Returns the same object until the tokens change, and null if none are loaded. */
  getTokens(): TokenPair | null;
  getUserId(): string | null;
  /** Reads the keychain again, if it was locked when the session was restored. */
  reloadTokens(): Promise<void>;
  /** Has no effect unless `oldTokens` are still the current ones. */
  replaceTokens(oldTokens: TokenPair, newTokens: TokenPair): Promise<void>;
  /** Has no effect unless `refusedTokens` are still the current ones. */
  forceSignOut(refusedTokens: TokenPair): Promise<void>;
}
