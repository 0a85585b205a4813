import axios, {type AxiosResponse} from 'axios';

import {ApiError, NetworkError, RequestAbortedError} from './errors';
import type {
  ApiPlatform,
  ApiSchemas,
  Method,
  RequestOptions,
  TransferOptions,
} from './types';

const DEFAULT_TIMEOUT_MS = 15_000;
/** The code of an error response that has none, such as the page of a proxy. */
const UNKNOWN_ERROR_CODE = 'http_error';

type PathParams = Record<string, string | number>;
export type UntypedRequest = RequestOptions & {
  params?: PathParams;
  body?: unknown;
};

function readResponse({status, data, headers}: AxiosResponse<unknown>): object {
  const json = typeof data === 'object' ? data : null;
  if (status >= 400) {
    const error: Partial<ApiSchemas['Error']> = json ?? {};
    throw new ApiError(
      status,
      error.code ?? UNKNOWN_ERROR_CODE,
      error.message ?? `Request failed with status ${status}`,
      Number(headers['retry-after']) || null,
    );
  }
  if (status !== 200 || json === null) {
    // A captive portal answered, or the body was truncated.
    throw new NetworkError(`Response with status ${status} has no JSON body`);
  }
  return json;
}

/** Keeps only the message of `error`, because an axios error holds the token and the body. */
function convertFailure(error: unknown, signal?: AbortSignal): Error {
  if (signal?.aborted) {
    return new RequestAbortedError();
  }
  return new NetworkError(
    error instanceof Error ? error.message : String(error),
  );
}

function buildUrl(
  apiBaseUrl: string,
  path: string,
  params: PathParams = {},
): string {
  const resolvedPath = path.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  return apiBaseUrl.replace(/\/$/, '') + resolvedPath;
}

/** Makes one upload or download, without refreshing tokens or retrying. */
export async function sendTransfer(
  {apiBaseUrl}: ApiPlatform,
  {route, params, transfer, ...request}: TransferOptions,
  accessToken: string,
): Promise<void> {
  const {statusCode} = await transfer({
    ...request,
    url: buildUrl(apiBaseUrl, route, params),
    headers: {Authorization: `Bearer ${accessToken}`},
  }).catch((error: unknown) => {
    throw convertFailure(error, request.signal);
  });
  if (statusCode !== 200) {
    throw new ApiError(
      statusCode,
      UNKNOWN_ERROR_CODE,
      `Transfer failed with status ${statusCode}`,
    );
  }
}

/** Returns a function that makes one HTTP request, without refreshing tokens or retrying. */
export function createTransport({apiBaseUrl, encodeGzipBody}: ApiPlatform) {
  const http = axios.create({transformRequest: [], validateStatus: null});

  function encodeBody({body, compressBody}: UntypedRequest) {
    if (body === undefined) {
      return {};
    }
    const json = JSON.stringify(body);
    const headers = {'Content-Type': 'application/json'};
    return compressBody
      ? {
          data: encodeGzipBody(json),
          headers: {...headers, 'Content-Encoding': 'gzip'},
        }
      : {data: json, headers};
  }

  return async function sendRequest(
    method: Method,
    path: string,
    request: UntypedRequest = {},
    accessToken?: string,
  ): Promise<unknown> {
    const {data, headers} = encodeBody(request);
    const response = await http
      .request<unknown>({
        method,
        url: buildUrl(apiBaseUrl, path, request.params),
        data,
        headers: {
          ...headers,
          Authorization: accessToken && `Bearer ${accessToken}`,
        },
        signal: request.signal,
        timeout: request.timeoutMs ?? DEFAULT_TIMEOUT_MS,
      })
      .catch((error: unknown) => {
        throw convertFailure(error, request.signal);
      });
    return readResponse(response);
  };
}
