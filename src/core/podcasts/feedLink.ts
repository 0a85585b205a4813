import {FeedError} from '@core/formats';
import {findFirstLink, getLinkHost} from '@core/links';

/** "Subscribe" buttons use these in place of http, or in front of it. */
const FEED_SCHEME = /^(?:feed|itpc|pcast|podcast):(?:\/\/)?(?:http(s?):\/\/)?/i;
const ADDRESS_WITHOUT_SCHEME = /^(?:[\w-]+\.)+[a-z]{2,}(?:\/\S*)?$/i;
const CLOSED_PLATFORM_HOST =
  /(^|\.)(xiaoyuzhoufm\.com|ximalaya\.com|xima\.tv|open\.spotify\.com|spotify\.link|music\.163\.com|163cn\.tv|lizhi\.fm|qingting\.fm|qtfm\.cn|y\.qq\.com|bilibili\.com|b23\.tv|youtube\.com|youtu\.be)$/i;
/** Some of those services also host feeds. */
const FEED_ADDRESS = /^https?:\/\/(rss|feeds?)\.|\.(xml|rss)$/i;

/** Returns the URL in `input`, which is an address or share text. Throws a `FeedError` if it cannot lead to a feed. */
export function parseFeedLink(input: string): string {
  const url = findFirstLink(
    input
      .trim()
      .replace(FEED_SCHEME, 'http$1://')
      .replace(ADDRESS_WITHOUT_SCHEME, 'https://$&'),
  );
  if (url === null) {
    throw new FeedError('noLink', 'The input has no URL.');
  }
  const host = getLinkHost(url);
  if (CLOSED_PLATFORM_HOST.test(host) && !FEED_ADDRESS.test(url)) {
    throw new FeedError('closedPlatform', `Pages of ${host} declare no feed.`);
  }
  return url;
}

export function removeFragment(url: string): string {
  return url.replace(/#.*/, '');
}

/** Is equal for addresses that differ in their scheme, `www.`, the host's case, a final slash or the fragment. */
export function getUrlKey(url: string): string {
  return removeFragment(url)
    .replace(/^https?:\/\/(www\.)?/i, '')
    .replace(/^[^/?]+/, host => host.toLowerCase())
    .replace(/\/$/, '');
}
