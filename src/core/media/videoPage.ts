import {normalizeText} from '@phrasetrail/text';
import {DomUtils, parseDocument} from 'htmlparser2';

import {resolveUrl} from '@core/links';

const MEDIA_PROPERTIES = [
  'og:video:secure_url',
  'og:video',
  'og:video:url',
  'twitter:player:stream',
  'contentUrl',
  'og:audio',
];
const MEDIA_OBJECT_TYPE = /(Video|Audio)Object/;

/** Lists the `contentUrl` of each schema.org media object, at any depth. */
function listContentUrls(json: string): string[] {
  const urls: string[] = [];
  try {
    JSON.parse(json, (_key, value) => {
      if (
        typeof value?.contentUrl === 'string' &&
        MEDIA_OBJECT_TYPE.test(value['@type'])
      ) {
        urls.push(value.contentUrl);
      }
      return value;
    });
  } catch {
    // The page's other declarations may still be valid.
  }
  return urls;
}

/** Reads what a page declares in Open Graph, schema.org and its media elements. */
export function parseVideoPage(html: string, pageUrl: string) {
  const elements = DomUtils.findAll(() => true, parseDocument(html).children);
  const listElements = (...names: string[]) =>
    elements.filter(({name}) => names.includes(name));
  const metaElements = listElements('meta');
  const listProperty = (property: string) =>
    metaElements
      .filter(({attribs}) =>
        [attribs.property, attribs.name, attribs.itemprop].includes(property),
      )
      .map(({attribs}) => attribs.content);
  const baseHref = listElements('base')[0]?.attribs.href;
  const baseUrl = (baseHref && resolveUrl(baseHref, pageUrl)) || pageUrl;
  const resolveAll = (hrefs: (string | undefined)[]) => [
    ...new Set(
      hrefs.flatMap(href => (href && resolveUrl(href, baseUrl)) || []),
    ),
  ];

  const [titleElement] = listElements('title');
  const title =
    listProperty('og:title')[0] ||
    (titleElement ? DomUtils.textContent(titleElement) : '');
  const englishTracks = listElements('track').filter(
    ({attribs: {kind = 'subtitles', srclang = 'en'}}) =>
      /^(subtitles|captions)$/i.test(kind) && /^en\b/i.test(srclang),
  );
  return {
    title: normalizeText(title),
    /** The page's own video comes before any that merely appears on it. */
    mediaUrls: resolveAll([
      ...MEDIA_PROPERTIES.flatMap(listProperty),
      ...listElements('script')
        .filter(({attribs}) => attribs.type === 'application/ld+json')
        .flatMap(script => listContentUrls(DomUtils.textContent(script))),
      ...listElements('video', 'audio', 'source').map(
        ({attribs}) => attribs.src,
      ),
    ]),
    frameUrls: resolveAll(
      listElements('iframe').map(({attribs}) => attribs.src),
    ),
    coverUrl: resolveAll([
      ...listProperty('og:image'),
      ...listElements('video').map(({attribs}) => attribs.poster),
    ])[0],
    subtitlesUrl: resolveAll(englishTracks.map(({attribs}) => attribs.src))[0],
  };
}
