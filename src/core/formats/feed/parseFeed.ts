import {MAX_FEED_DESCRIPTION_LENGTH} from '@phrasetrail/corpus';

import {FeedError} from './feedError';
import {createFeedReader, type FeedElements, findText} from './feedReader';
import {assertFeedLimit} from './limits';
import {
  type Enclosure,
  findArtworkUrl,
  findEnclosure,
  listTranscriptUrls,
  type UrlResolver,
} from './resources';
import {type MarkupFile, streamMarkup} from './streamMarkup';
import {parseDate, parseDescription, parseDuration, parseTitle} from './values';

const MAX_GUID_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 400;
/** Without the ellipsis, which truncation adds. */
const NON_ASCII = /[^ -~…]/;
const TITLE_NAMES = ['title', 'itunes:title'];
const DESCRIPTION_NAMES = [
  'description',
  'itunes:summary',
  'summary',
  'subtitle',
  'content:encoded',
  'content',
];

export interface Episode extends Enclosure {
  /** Not unique in real feeds. */
  guid: string | null;
  /** Empty if the item has none. */
  title: string;
  summary: string;
  publishedAt: number | null;
  durationSec: number | null;
  artworkUrl: string | null;
  /** The timed transcripts, the best first. */
  transcriptUrls: string[];
}

export interface ParsedFeed {
  /** Empty if the feed has none. */
  title: string;
  author: string | null;
  description: string;
  artworkUrl: string | null;
  /** In the order of the document. */
  episodes: Episode[];
}

function parseEpisode(
  item: FeedElements,
  resolveUrl: UrlResolver,
): Episode | null {
  const enclosure = findEnclosure(item, resolveUrl);
  return (
    enclosure && {
      ...enclosure,
      guid: findText(item, 'guid', 'id').slice(0, MAX_GUID_LENGTH) || null,
      title: parseTitle(findText(item, ...TITLE_NAMES)),
      summary: parseDescription(
        findText(item, ...DESCRIPTION_NAMES),
        MAX_SUMMARY_LENGTH,
      ),
      publishedAt: parseDate(
        findText(item, 'pubdate', 'published', 'dc:date', 'updated'),
      ),
      durationSec: parseDuration(findText(item, 'itunes:duration')),
      artworkUrl: findArtworkUrl(item, resolveUrl),
      transcriptUrls: listTranscriptUrls(item, resolveUrl),
    }
  );
}

/** A few invalid bytes, such as a character that a host has cut in half, do not refuse a feed. */
function assertDecoded(episodes: Episode[]): void {
  const texts = episodes.map(({title, summary}) => title + summary);
  const garbledCount = texts.filter(text => text.includes('\ufffd')).length;
  if (
    garbledCount > 1 &&
    garbledCount > texts.filter(text => NON_ASCII.test(text)).length / 2
  ) {
    throw new FeedError(
      'wrongEncoding',
      `The text of ${garbledCount} episodes is not in the encoding that the feed declares.`,
    );
  }
}

/** Parses RSS or Atom, well-formed or not. Rejects with a `FeedError` for bad input. */
export async function parseFeed(
  file: MarkupFile,
  resolveUrl: UrlResolver = href => href,
): Promise<ParsedFeed> {
  const episodes: Episode[] = [];
  const reader = createFeedReader(item => {
    const episode = parseEpisode(item, resolveUrl);
    if (episode) {
      episodes.push(episode);
      assertFeedLimit('episodeCount', episodes.length);
    }
  });
  await streamMarkup(file, reader.writeChunk);
  const channel = reader.endDocument();
  if (episodes.length === 0) {
    throw new FeedError(
      'noEpisodes',
      'The feed is not a podcast: no item has an audio or video enclosure.',
    );
  }
  assertDecoded(episodes);
  return {
    title: parseTitle(findText(channel, ...TITLE_NAMES)),
    author: parseTitle(findText(channel, 'itunes:author', 'name')) || null,
    description: parseDescription(
      findText(channel, ...DESCRIPTION_NAMES),
      MAX_FEED_DESCRIPTION_LENGTH,
    ),
    artworkUrl: findArtworkUrl(channel, resolveUrl),
    episodes,
  };
}
