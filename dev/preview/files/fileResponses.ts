const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = {postMessage: data => parent.postMessage(String(data))};</script>';

/** Defines the bridge ahead of the page's scripts and its Content-Security-Policy. */
export async function createWebViewPageResponse(file: Blob): Promise<Response> {
  const html = (await file.text()).replace(
    /^(\s*<!doctype[^>]*>)?/i,
    doctype => doctype + BRIDGE_SCRIPT,
  );
  return new Response(html, {
    headers: {'Content-Type': 'text/html; charset=utf-8'},
  });
}

/** Parses a single byte range (RFC 9110, section 14.1.2). `end` is exclusive. */
function parseRange(header: string | null, size: number) {
  const [, first, last] = header?.match(/^bytes=(\d*)-(\d*)$/) ?? [];
  if (first) {
    const end = last ? Math.min(Number(last) + 1, size) : size;
    return {start: Number(first), end};
  }
  return last ? {start: Math.max(size - Number(last), 0), end: size} : null;
}

export function createFileResponse(
  file: Blob,
  rangeHeader: string | null,
): Response {
  const range = parseRange(rangeHeader, file.size);
  if (!range) {
    return new Response(file, {
      headers: {'Accept-Ranges': 'bytes', 'Content-Length': String(file.size)},
    });
  }
  const {start, end} = range;
  if (start >= end) {
    return new Response(null, {
      status: 416,
      headers: {'Content-Range': `bytes */${file.size}`},
    });
  }
  return new Response(file.slice(start, end, file.type), {
    status: 206,
    headers: {
      'Content-Length': String(end - start),
      'Content-Range': `bytes ${start}-${end - 1}/${file.size}`,
    },
  });
}
