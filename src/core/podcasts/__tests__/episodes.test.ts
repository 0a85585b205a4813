import {
  countSources,
  getSource,
  replaceTranscript,
  savePosition,
} from '@core/corpus';
import {parseSubtitles} from '@core/formats';
import {buildItem, startFeedHost} from '@dev/testing/feeds';
import {createPodcastDevice} from '@dev/testing/podcasts';
import {serveContent} from '@dev/testing/webSite';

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

function addItems(...items) {
  host.publishFeed(items.map(buildItem));
  return device.addFeed(host.feedUrl);
}

test("a picked episode is a Source with the podcast's artwork as its cover", async () => {
  host.routes['/art'] = serveContent('GIF89a', 'image/gif');
  host.publishFeed(
    [buildItem({xml: '<itunes:duration>10:00</itunes:duration>'})],
    '<title>Harbor Talk</title><itunes:image href="/art"/>',
  );
  const sourceId = await device.pickEpisode(await device.addFeed(host.feedUrl));
  expect(await getSource(device.database, sourceId)).toMatchObject({
    type: 'podcast',
    title: 'Episode 1',
    author: 'Harbor Talk',
    durationSec: 600,
    mediaLink: {url: `${host.url}/audio/1.mp3`},
    isCoverCached: true,
  });
});

test('picking an episode twice at once creates one Source', async () => {
  const urlKey = await addItems({});
  await Promise.all([device.pickEpisode(urlKey), device.pickEpisode(urlKey)]);
  expect(await countSources(device.database)).toBe(1);
});

test('one of two episodes with the same title keeps its Source, transcript and progress when its GUID changes', async () => {
  const {database} = device;
  const first = {title: 'Daily Brief', day: 2};
  const second = {title: 'Daily Brief', day: 1};
  const urlKey = await addItems(first, second);
  const sourceId = await device.pickEpisode(urlKey);
  await replaceTranscript(
    database,
    sourceId,
    await parseSubtitles('1\n00:00:01,000 --> 00:00:02,000\nGood morning.'),
  );
  await savePosition(
    database,
    sourceId,
    {sentenceIndex: 0, charOffset: 0, progress: 0.4},
    2000,
  );

  await addItems({...first, guid: 'changed'}, second);

  expect(await device.listSourceIds(urlKey)).toEqual([sourceId, null]);
  expect(await getSource(database, sourceId)).toMatchObject({
    sentenceCount: 1,
    progress: 0.4,
  });
  expect(await countSources(database)).toBe(1);
});

test("a Source follows its episode's new URL", async () => {
  const sourceId = await device.pickEpisode(await addItems({}));
  await addItems({url: '/moved.mp3'});
  const {mediaLink} = await getSource(device.database, sourceId);
  expect(mediaLink.url).toBe(`${host.url}/moved.mp3`);
});

test('an episode keeps its Source when its GUID, URL and date change in turn', async () => {
  const urlKey = await addItems({});
  const sourceId = await device.pickEpisode(urlKey);
  await addItems({guid: 'new#1'});
  await addItems({guid: 'new#1', url: '/moved.mp3'});
  await addItems({guid: 'new#1', url: '/moved.mp3', day: 9});
  expect(await device.listSourceIds(urlKey)).toEqual([sourceId]);
});

test('episodes with the same GUID, title and date stay apart', async () => {
  const urlKey = await addItems({url: '/a.mp3'}, {url: '/b.mp3'});
  const sourceId = await device.pickEpisode(urlKey, 1);
  expect(await device.listSourceIds(urlKey)).toEqual([null, sourceId]);
});

test('a new episode that reuses the GUID and title of a dropped one has no Source', async () => {
  const item = {guid: 'latest', title: 'News'};
  const urlKey = await addItems(item);
  await device.pickEpisode(urlKey);
  await addItems({...item, day: 2});
  expect(await device.listSourceIds(urlKey)).toEqual([null]);
});

test('a podcast that is removed and added again still has its Sources', async () => {
  const urlKey = await addItems({});
  const sourceId = await device.pickEpisode(urlKey);
  await device.podcasts.removePodcast(urlKey);
  await addItems({});
  expect(await device.listSourceIds(urlKey)).toEqual([sourceId]);
});
