import {Parser} from 'htmlparser2';

import {FEED_LIMITS} from './limits';
import {type MarkupFile, streamMarkup} from './streamMarkup';

const FEED_TYPE = /(rss|atom)\+xml/i;
const FEED_HREF =
  /^https?:\/\/(feeds?|rss)\.|[./]rss(\.xml)?\/?$|podcast\.xml$/i;
/** Apple Podcasts names the feed only in the JSON of its page. */
const SCRIPT_FEED_URL = /"feedUrl":\s*"(http[^"]+)"/;

const RANKS = {podcastFeed: 0, siteFeed: 1, hyperlink: 2, commentFeed: 3};

/** A blog declares the feeds of its posts and comments beside that of its podcast. */
function getLinkRank(description: string): number {
  if (/comment/i.test(description)) {
    return RANKS.commentFeed;
  }
  return /podcast|audio|mp3/i.test(description)
    ? RANKS.podcastFeed
    : RANKS.siteFeed;
}

/** Lists the unresolved addresses of the feeds that an HTML page names, the likeliest podcast first. */
export async function findFeedLinks(file: MarkupFile): Promise<string[]> {
  const links: {href: string; rank: number}[] = [];
  let script: string | null = null;
  let depth = 0;
  const parser = new Parser({
    onopentag(name, {href, type = '', title = ''}) {
      depth += 1;
      if (depth > FEED_LIMITS.nestingDepth) {
        parser.pause();
      }
      script = name === 'script' ? '' : null;
      if (href && FEED_TYPE.test(type)) {
        const path = href.replace(/^https?:\/\/[^/]*/, '');
        links.push({href, rank: getLinkRank(`${title} ${path}`)});
      } else if (href && name === 'a' && FEED_HREF.test(href)) {
        links.push({href, rank: RANKS.hyperlink});
      }
    },
    ontext(text) {
      if (script !== null) {
        script += text;
      }
    },
    onclosetag() {
      const url = SCRIPT_FEED_URL.exec(script ?? '')?.[1];
      if (url) {
        const href = url
          .replace(/\\(\/|u002f)/gi, '/')
          .replaceAll('\\u0026', '&');
        links.push({href, rank: RANKS.siteFeed});
      }
      script = null;
      depth -= 1;
    },
  });
  await streamMarkup(file, text => parser.write(text));
  parser.end();
  return [
    ...new Set(links.sort((a, b) => a.rank - b.rank).map(({href}) => href)),
  ];
}
