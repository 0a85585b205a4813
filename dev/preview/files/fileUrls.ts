const URL_PREFIX = '/file-store/';
const WEB_VIEW_PARAMETER = 'webview';

export function getFileUrl(path: string): string {
  const encodedPath = path.split('/').map(encodeURIComponent).join('/');
  return `${location.origin}${URL_PREFIX}${encodedPath}`;
}

export function getWebViewPageUrl(path: string): string {
  return `${getFileUrl(path)}?${WEB_VIEW_PARAMETER}`;
}

/** Returns null if `url` does not address the FileStore. */
export function parseFileUrl(url: URL) {
  if (url.origin !== location.origin || !url.pathname.startsWith(URL_PREFIX)) {
    return null;
  }
  return {
    path: decodeURIComponent(url.pathname.slice(URL_PREFIX.length)),
    isWebViewPage: url.searchParams.has(WEB_VIEW_PARAMETER),
  };
}
