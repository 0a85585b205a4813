import {serveContent, startWebSite} from './webSite';

interface ItemOptions {
  title?: string;
  guid?: string;
  url?: string;
  type?: string;
  /** The day of March 2026. */
  day?: number;
  /** More child elements, which take precedence over the generated ones. */
  xml?: string;
}

export function buildItem({
  day = 1,
  title = `Episode ${day}`,
  guid = `guid-${day}`,
  url = `/audio/${day}.mp3`,
  type = 'audio/mpeg',
  xml = '',
}: ItemOptions = {}): string {
  return `<item>${xml}<title>${title}</title><guid>${guid}</guid>
    <pubDate>${new Date(Date.UTC(2026, 2, day, 12)).toUTCString()}</pubDate>
    <enclosure url="${url}" type="${type}"/></item>`;
}

export function buildFeed(
  items = [buildItem()],
  channelXml = '<title>Harbor Talk</title>',
): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel>${channelXml}${items.join('\n')}</channel></rss>`;
}

export function buildTranscriptTag(url: string, type: string): string {
  return `<podcast:transcript url="${url}" type="${type}"/>`;
}

/** Starts a host on loopback whose `routes` a test can change. */
export async function startFeedHost() {
  const routes: Parameters<typeof startWebSite>[0] = {};
  const site = await startWebSite(routes);
  function publishFeed(...parts: Parameters<typeof buildFeed>) {
    routes['/feed'] = serveContent(buildFeed(...parts), 'application/rss+xml');
  }
  publishFeed();
  return {...site, routes, publishFeed, feedUrl: `${site.url}/feed`};
}
