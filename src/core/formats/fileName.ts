const EXTENSION = /\.([a-z][a-z0-9]{1,7})$/i;

/** Returns the lowercase extension without its period, or '' if there is none. */
export function getExtension(fileName: string): string {
  return EXTENSION.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function removeExtension(fileName: string): string {
  return fileName.replace(EXTENSION, '');
}
