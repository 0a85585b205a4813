import type {PublicResponse} from '@core/platform';

const HOST_AND_PATH = /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]*)([^?#]*)/;
/** The forms of RFC 6266, in order of precedence. */
const FILE_NAME_PARAMETERS = [
  /filename\*\s*=\s*utf-8'[^']*'([^;]+)/i,
  /filename\s*=\s*"([^"]+)"/i,
  /filename\s*=\s*([^";]+)/i,
];

function decodeName(name: string): string {
  try {
    return decodeURIComponent(name);
  } catch {
    // It has a literal percent sign, or an encoding other than UTF-8.
    return name;
  }
}

export function getLinkHost(url: string): string {
  return HOST_AND_PATH.exec(url)?.[1] ?? url;
}

export function getLinkFileName(
  url: string,
  {headers}: PublicResponse,
): string {
  const disposition = headers['content-disposition'] ?? '';
  const declaredName = FILE_NAME_PARAMETERS.map(
    pattern => pattern.exec(disposition)?.[1],
  ).find(Boolean);
  const lastSegment = HOST_AND_PATH.exec(url)?.[2]
    ?.split('/')
    .filter(Boolean)
    .pop();
  return decodeName(declaredName ?? lastSegment ?? getLinkHost(url));
}
