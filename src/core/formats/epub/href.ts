export interface HrefTarget {
  /** Decoded, and relative to the book's directory. */
  path: string;
  fragment: string | null;
}

const EXTERNAL_URL = /^(?:[a-z][a-z\d+.-]*:|[/\\]{2})/i;
const URL_PARTS = /^([^?#]*)[^#]*(?:#(.*))?/;

function decodePercentEscapes(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A literal percent sign, as in "100%.xhtml".
    return text;
  }
}

/** Resolves `href` in the file at `basePath`. Returns null if it leads out of the book. */
export function resolveHref(
  basePath: string,
  href: string | undefined,
): HrefTarget | null {
  const url = href?.trim();
  if (!url || EXTERNAL_URL.test(url)) {
    return null;
  }
  const [, encodedPath, encodedFragment] = URL_PARTS.exec(url) ?? [];
  const fragment = encodedFragment
    ? decodePercentEscapes(encodedFragment)
    : null;
  if (!encodedPath) {
    return {path: basePath, fragment};
  }
  // Decoding comes first, because "%2E%2E%2F" is "../" to the file system.
  const relativePath = decodePercentEscapes(encodedPath);
  const segments = relativePath.startsWith('/')
    ? []
    : basePath.split('/').slice(0, -1);
  for (const segment of relativePath.split(/[/\\]/)) {
    if (segment === '..') {
      if (segments.pop() === undefined) {
        return null;
      }
    } else if (segment !== '' && segment !== '.') {
      segments.push(segment);
    }
  }
  const path = segments.join('/');
  return path === '' || path.includes('\0') ? null : {path, fragment};
}
