import {countSources} from '@core/corpus';
import {FEED_LIMITS} from '@core/formats';
import {buildFeed, buildItem, startFeedHost} from '@dev/testing/feeds';
import {createPodcastDevice} from '@dev/testing/podcasts';
import {serveContent} from '@dev/testing/webSite';

import {getPodcast, listEpisodes, listPodcasts} from '../queries';

let host;
let device;

beforeEach(async () => {
  host = await startFeedHost();
  device = await createPodcastDevice();
});

afterEach(async () => {
  await device.podcasts.close();
  host.close();
});

async function listTitles(urlKey) {
  return (await listEpisodes(device.database, urlKey)).map(({title}) => title);
}

async function addFeedWithArtwork() {
  host.routes['/art.png'] = serveContent('image', 'image/png');
  host.publishFeed([buildItem()], '<itunes:image href="art.png"/>');
  return getPodcast(device.database, await device.addFeed(host.feedUrl));
}

test('adding a feed creates no Source', async () => {
  await device.addFeed(host.feedUrl);
  expect(await countSources(device.database)).toBe(0);
});

test('episodes are stored newest first, and a repeated item once', async () => {
  host.publishFeed([buildItem(), buildItem({day: 2}), buildItem()]);
  expect(await listTitles(await device.addFeed(host.feedUrl))).toEqual([
    'Episode 2',
    'Episode 1',
  ]);
});

test('an enclosure that is not an HTTP URL is left out', async () => {
  host.publishFeed([
    buildItem(),
    buildItem({day: 2, url: 'file:///episode.mp3'}),
  ]);
  expect(await listTitles(await device.addFeed(host.feedUrl))).toEqual([
    'Episode 1',
  ]);
});

test('a feed that is added again from share text is one podcast', async () => {
  await device.addFeed(host.feedUrl);
  await device.addFeed(`推荐《Harbor Talk》${host.feedUrl}，快来听`);
  expect(await listPodcasts(device.database)).toHaveLength(1);
});

test.each([
  [
    'a link after that of a blog feed',
    '<link type="application/rss+xml" href="/blog"><link type="application/rss+xml" href="feed">',
  ],
  ['the JSON of a script', '<script>{"feedUrl":"SITE\\/feed"}</script>'],
])('a page declares its feed in %s', async (_name, html) => {
  host.routes['/blog'] = serveContent(buildFeed([]));
  host.routes['/show'] = serveContent(
    `<html>${html.replace('SITE', host.url)}</html>`,
  );
  await device.addFeed(`${host.url}/show`);
  expect(await listPodcasts(device.database)).toMatchObject([
    {url: host.feedUrl},
  ]);
});

test.each([
  [
    'a page without a feed',
    serveContent('<html><p>Hello</p></html>'),
    'notFeed',
  ],
  ['deeply nested markup', serveContent('<b>'.repeat(100_000)), 'notFeed'],
  ['an audio file', serveContent('ID3', 'audio/mpeg'), 'mediaFile'],
  ['a missing page', undefined, 'notFound'],
  [
    'an oversized feed before its end',
    (_request, response) =>
      response
        .writeHead(200, {'Content-Length': FEED_LIMITS.byteCount + 1})
        .write('<rss>'),
    'tooLarge',
  ],
])('refuses %s', async (_name, route, code) => {
  host.routes['/feed'] = route;
  await expect(device.addFeed(host.feedUrl)).rejects.toMatchObject({code});
});

test('a refresh lists new episodes', async () => {
  const urlKey = await device.addFeed(host.feedUrl);
  host.publishFeed([buildItem({day: 2}), buildItem()]);
  await device.podcasts.refreshPodcast({url: host.feedUrl});
  expect(await listTitles(urlKey)).toEqual(['Episode 2', 'Episode 1']);
});

test('a refresh that gets a sign-in page keeps the episodes', async () => {
  const urlKey = await device.addFeed(host.feedUrl);
  host.routes['/feed'] = serveContent('<html>Sign in to the Wi-Fi</html>');
  await expect(
    device.podcasts.refreshPodcast({url: host.feedUrl}),
  ).rejects.toMatchObject({code: 'notFeed'});
  expect(await listTitles(urlKey)).toEqual(['Episode 1']);
});

test('a refresh does not restore a podcast that was removed during it', async () => {
  const urlKey = await device.addFeed(host.feedUrl);
  const refresh = device.podcasts.refreshPodcast({url: host.feedUrl});
  await device.podcasts.removePodcast(urlKey);
  await refresh;
  expect(await listPodcasts(device.database)).toEqual([]);
});

test('the artwork is stored on the phone', async () => {
  const {artworkPath} = await addFeedWithArtwork();
  expect(await device.platform.files.readText(artworkPath)).toBe('image');
});

test('removing a podcast deletes its episode list and artwork', async () => {
  const {urlKey, artworkPath} = await addFeedWithArtwork();
  await device.podcasts.removePodcast(urlKey);
  await device.podcasts.waitUntilIdle();
  expect(await listTitles(urlKey)).toEqual([]);
  expect(await device.platform.files.getSize(artworkPath)).toBeNull();
});
