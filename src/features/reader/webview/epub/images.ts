import {resolveHref} from '@core/formats/epub/href';

import type {BookFiles} from './bookFiles';

const SVG_TYPE = 'image/svg+xml';

/** Covers are often an `svg` that only wraps an `image`. */
function getImageHref(source: Element): string | null {
  const element = source.querySelector('image') ?? source;
  return (
    element.getAttribute('src') ??
    element.getAttribute('xlink-href') ??
    element.getAttribute('href')
  );
}

function serializeSvg(source: Element): Blob {
  const serializer = new XMLSerializer();
  const markup = serializer
    .serializeToString(source)
    .replace(/ xlink-href=/g, ' href=');
  // The HTML parser restores the namespace and the case of names such as `viewBox`.
  const {body} = new DOMParser().parseFromString(markup, 'text/html');
  return new Blob([serializer.serializeToString(body.firstChild ?? body)], {
    type: SVG_TYPE,
  });
}

/** In an `img`, an SVG runs no script and loads nothing. */
function decodeImage(url: string): Promise<HTMLImageElement | null> {
  const image = new Image();
  return new Promise(resolve => {
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = url;
  });
}

function decodeBlob(blob: Blob): Promise<HTMLImageElement | null> {
  const url = URL.createObjectURL(blob);
  return decodeImage(url).finally(() => URL.revokeObjectURL(url));
}

/**
 * Loads an `img` or `svg` before layout, so that it never moves the text later.
 * Resolves with null if it is remote, outside the book, missing or damaged.
 * A bitmap has its path in `dataset.path`.
 */
export async function loadImage(
  files: BookFiles,
  documentPath: string,
  source: Element,
): Promise<HTMLImageElement | null> {
  const href = getImageHref(source);
  if (href === null) {
    return source.localName === 'svg' ? decodeBlob(serializeSvg(source)) : null;
  }
  if (href.startsWith('data:image/')) {
    return decodeImage(href);
  }
  const path = resolveHref(documentPath, href)?.path;
  if (!path) {
    return null;
  }
  const isSvg = /\.svg$/i.test(path);
  const image = await decodeBlob(
    new Blob([await files.readBytes(path)], {type: isSvg ? SVG_TYPE : ''}),
  );
  if (image && !isSvg) {
    image.dataset.path = path;
  }
  return image;
}
