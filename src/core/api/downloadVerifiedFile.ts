import type {Platform} from '@core/platform';

interface VerifiedDownload {
  /** The path of a public route, with its parameters filled in. */
  route: string;
  directory: string;
  file: {name: string; size: number; sha256: string};
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Stores the response in `directory` if it matches `file`, and otherwise rejects. */
export async function downloadVerifiedFile(
  {apiBaseUrl, files}: Pick<Platform, 'apiBaseUrl' | 'files'>,
  {route, directory, file, signal, onProgress}: VerifiedDownload,
): Promise<void> {
  const temporaryPath = `${directory}/download.partial`;
  try {
    const {statusCode} = await files.download({
      url: `${apiBaseUrl.replace(/\/+$/, '')}${route}`,
      path: temporaryPath,
      signal,
      onProgress: receivedBytes =>
        onProgress(Math.min(receivedBytes, file.size)),
    });
    if (
      statusCode !== 200 ||
      (await files.getSize(temporaryPath)) !== file.size ||
      (await files.computeSha256(temporaryPath)) !== file.sha256
    ) {
      throw new Error(
        `Response of ${route} with status ${statusCode} does not match its manifest`,
      );
    }
    await files.move(temporaryPath, `${directory}/${file.name}`);
  } finally {
    await files.delete(temporaryPath);
  }
}
