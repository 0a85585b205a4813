import {replaceTranscript} from '@core/corpus';
import {parseSubtitles} from '@core/formats';
import {buildItem, buildTranscriptTag, startFeedHost} from '@dev/testing/feeds';
import {createPodcastDevice, openPodcasts} from '@dev/testing/podcasts';
import {serveContent} from '@dev/testing/webSite';

import {listTranscriptRequests} from '../transcripts';

const ITEM = buildItem({
  xml:
    buildTranscriptTag('/srt', 'application/srt') +
    buildTranscriptTag('/vtt', 'text/vtt'),
});
const SRT = '1\n00:00:01,000 --> 00:00:02,000\nThe tide is out.';
const VTT = 'WEBVTT\n\n00:01.000 --> 00:02.000\nThe tide is in.';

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

async function pickEpisode() {
  host.publishFeed([ITEM]);
  return device.pickEpisode(await device.addFeed(host.feedUrl));
}

async function listSentenceTexts() {
  const rows = await device.database.selectAll('SELECT text FROM sentences');
  return rows.map(({text}) => text);
}

test('the best of several transcripts is used', async () => {
  host.routes['/srt'] = serveContent(SRT);
  host.routes['/vtt'] = serveContent(VTT);
  await pickEpisode();
  expect(await listSentenceTexts()).toEqual(['The tide is in.']);
});

test('the next transcript is used if the best is missing', async () => {
  host.routes['/srt'] = serveContent(SRT);
  await pickEpisode();
  expect(await listSentenceTexts()).toEqual(['The tide is out.']);
});

test('untimed text under a timed type is ignored', async () => {
  host.routes['/srt'] = host.routes['/vtt'] = serveContent('The tide is in.');
  await pickEpisode();
  expect(await listSentenceTexts()).toEqual([]);
  expect(await listTranscriptRequests(device.database)).toEqual([]);
});

test('a refresh fetches a transcript that was published late', async () => {
  await device.pickEpisode(await device.addFeed(host.feedUrl));
  host.publishFeed([ITEM]);
  host.routes['/vtt'] = serveContent(VTT);
  await device.podcasts.refreshPodcast({url: host.feedUrl});
  await device.podcasts.waitUntilIdle();
  expect(await listSentenceTexts()).toEqual(['The tide is in.']);
});

describe('a transcript that failed', () => {
  let sourceId;

  beforeEach(async () => {
    sourceId = await pickEpisode();
    host.routes['/vtt'] = serveContent(VTT);
  });

  test('is marked', async () => {
    expect(await listTranscriptRequests(device.database)).toMatchObject([
      {sourceId, hasFailed: true},
    ]);
  });

  test('is fetched when the connection returns', async () => {
    device.platform.connectivity.setConnected(false);
    device.platform.connectivity.setConnected(true);
    await device.podcasts.waitUntilIdle();
    expect(await listSentenceTexts()).toEqual(['The tide is in.']);
  });

  test('is fetched at the next start', async () => {
    await device.podcasts.close();
    await openPodcasts(device).podcasts.waitUntilIdle();
    expect(await listSentenceTexts()).toEqual(['The tide is in.']);
  });

  test('does not replace subtitles that the learner has attached since', async () => {
    await replaceTranscript(
      device.database,
      sourceId,
      await parseSubtitles(SRT),
    );
    await device.podcasts.retryTranscripts();
    expect(await listSentenceTexts()).toEqual(['The tide is out.']);
  });
});
