import {getExtension} from '../fileName';
import {type FeedElements, findText, listAttributes} from './feedReader';

/** Returns the absolute form of `href`, or null if it cannot be requested. */
export type UrlResolver = (href: string) => string | null;

export interface Enclosure {
  url: string;
  isVideo: boolean;
  isHls: boolean;
}

const AUDIO_EXTENSION = /^(mp3|m4a|m4b|aac|ogg|oga|opus|wav|flac)$/;
const VIDEO_EXTENSION = /^(mp4|m4v|mov|webm|m3u8)$/;
/** The timed formats, the best first. Each matches a MIME type or an extension. */
const TRANSCRIPT_FORMATS = [/vtt/, /srt|subrip/, /json/];
const MAX_TRANSCRIPT_COUNT = 3;

function listResources(
  attributeSets: ReturnType<typeof listAttributes>,
  resolveUrl: UrlResolver,
) {
  return attributeSets.flatMap(attributes => {
    const href = (attributes.url ?? attributes.href)?.trim();
    const url = href && resolveUrl(href);
    if (!url) {
      return [];
    }
    const type = (attributes.type ?? attributes.medium ?? '').toLowerCase();
    const fileName = url.split(/[?#]/, 1)[0]?.split('/').pop() ?? '';
    return [{url, type, extension: getExtension(fileName)}];
  });
}

/** Prefers audio. Either the MIME type or the extension may identify media, since both are often wrong. */
export function findEnclosure(
  item: FeedElements,
  resolveUrl: UrlResolver,
): Enclosure | null {
  const enclosures = listResources(
    [
      ...listAttributes(item, 'enclosure'),
      ...listAttributes(item, 'link').filter(({rel}) => rel === 'enclosure'),
      ...listAttributes(item, 'media:content'),
    ],
    resolveUrl,
  ).flatMap(({url, type, extension}) => {
    const isAudio = type.includes('audio') || AUDIO_EXTENSION.test(extension);
    const isHls = extension === 'm3u8' || type.includes('mpegurl');
    return isAudio ||
      isHls ||
      type.includes('video') ||
      VIDEO_EXTENSION.test(extension)
      ? [{url, isVideo: !isAudio, isHls}]
      : [];
  });
  return enclosures.find(({isVideo}) => !isVideo) ?? enclosures[0] ?? null;
}

/** Lists the timed transcripts that are not marked as another language than English, the best first. */
export function listTranscriptUrls(
  item: FeedElements,
  resolveUrl: UrlResolver,
): string[] {
  const transcripts = listResources(
    listAttributes(item, 'podcast:transcript').filter(
      ({language}) => !language || /^en/i.test(language),
    ),
    resolveUrl,
  );
  const urls = TRANSCRIPT_FORMATS.flatMap(format =>
    transcripts
      .filter(({type, extension}) => format.test(`${type} ${extension}`))
      .map(({url}) => url),
  );
  return [...new Set(urls)].slice(0, MAX_TRANSCRIPT_COUNT);
}

export function findArtworkUrl(
  elements: FeedElements,
  resolveUrl: UrlResolver,
): string | null {
  const images = [
    ...listAttributes(elements, 'itunes:image'),
    {url: findText(elements, 'image/url', 'logo')},
  ];
  return listResources(images, resolveUrl)[0]?.url ?? null;
}
