import type {FileStore, Platform} from '@core/platform';

interface ExpectedFile {
  name: string;
  size: number;
  sha256: string;
}

interface VerifiedDownload {
  /** The path of a public route, with its parameters filled in. */
  route: string;
  directory: string;
  file: ExpectedFile;
  signal: AbortSignal;
  onProgress(receivedBytes: number): void;
}

/** Stores what `downloadTo` writes in `directory` if it matches `file`, and otherwise rejects. */
export async function storeVerifiedFile(
  files: FileStore,
  directory: string,
  file: ExpectedFile,
  downloadTo: (path: string) => Promise<unknown>,
): Promise<void> {
  const temporaryPath = `${directory}/download.partial`;
  try {
    await downloadTo(temporaryPath);
    if (
      (await files.getSize(temporaryPath)) !== file.size ||
      (await files.computeSha256(temporaryPath)) !== file.sha256
    ) {
      throw new Error(`Download of ${file.name} does not match its manifest`);
    }
    await files.move(temporaryPath, `${directory}/${file.name}`);
  } finally {
    await files.delete(temporaryPath);
  }
}

export function downloadVerifiedFile(
  {apiBaseUrl, files}: Pick<Platform, 'apiBaseUrl' | 'files'>,
  {route, directory, file, signal, onProgress}: VerifiedDownload,
): Promise<void> {
  return storeVerifiedFile(files, directory, file, path =>
    files.download({
      url: `${apiBaseUrl.replace(/\/+$/, '')}${route}`,
      path,
      signal,
      onProgress: receivedBytes =>
        onProgress(Math.min(receivedBytes, file.size)),
    }),
  );
}
