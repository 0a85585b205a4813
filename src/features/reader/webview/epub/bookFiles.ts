import {getMarkupEncoding} from '@core/formats/epub/markup';

export type BookFiles = ReturnType<typeof createBookFiles>;

/**
 * The page's only access to a book. Each `path` comes from `resolveHref`, so it
 * is inside `directoryUri`. A missing file reads as empty.
 */
export function createBookFiles(directoryUri: string) {
  function readBytes(path: string): Promise<Uint8Array<ArrayBuffer>> {
    const encodedPath = path.split('/').map(encodeURIComponent).join('/');
    return new Promise(resolve => {
      // `fetch` does not support file:// URLs, whose status is always 0.
      const request = new XMLHttpRequest();
      request.open('GET', `${directoryUri}/${encodedPath}`);
      request.responseType = 'arraybuffer';
      request.onloadend = () =>
        resolve(
          new Uint8Array((request.status < 400 && request.response) || 0),
        );
      request.send();
    });
  }

  return {
    readBytes,
    async readText(path: string): Promise<string> {
      const bytes = await readBytes(path);
      return new TextDecoder(getMarkupEncoding(bytes)).decode(bytes);
    },
  };
}
