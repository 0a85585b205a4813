export interface PublicResponse {
  statusCode: number;
  /** The address after redirects, if the platform reports one. */
  finalUrl?: string;
  /** By lowercase name. */
  headers: Record<string, string | undefined>;
}

export interface PublicDownloadRequest {
  /** An http or https URL. */
  url: string;
  /** The FileStore path that receives the decoded body. */
  path: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** Called repeatedly once the headers have arrived, unless the download ends first. */
  onProgress(receivedBytes: number, response: PublicResponse): void;
}

/**
 * Downloads from a host other than the API, following redirects. Rejects on a
 * network error or an abort, resolves for any HTTP status, and has no timeout.
 */
export type DownloadPublicUrl = (
  request: PublicDownloadRequest,
) => Promise<PublicResponse>;
