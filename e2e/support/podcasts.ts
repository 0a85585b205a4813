import {execFileSync} from 'node:child_process';

import type {Page} from '@playwright/test';

import {buildItem, buildTranscriptTag, startFeedHost} from '@dev/testing/feeds';
import {serveContent} from '@dev/testing/webSite';

import type {Translate} from './fixtures';
import {createAudioFile, createSubtitleFile} from './media';
import {tapButton} from './phrases';

const ARTWORK_OPTIONS =
  '-v error -f lavfi -i gradients=s=300x300:c0=navy:c1=orange:seed=1 -frames:v 1 -c:v png -f image2pipe -';

export const CHANNEL_XML = `<title>Harbor Talk</title><itunes:author>Ada Pier</itunes:author>
  <itunes:image href="/art.png"/>
  <description>Slow, clear conversations with the people who live and work by the sea. Each week a
  guest tells one true story, and we go over the expressions that they used to tell it.</description>`;

export const ITEMS = [
  ['Why the Ferry Is Always Late', '28:40', '/ferry.srt'],
  [
    'A Night in the Lighthouse, and What the Keeper Wrote Down Before the Storm',
    '1:12:05',
    '/missing.srt',
  ],
  ['Selling Fish at Dawn', '19:10', '/ferry.srt'],
  ['Knots for Beginners', '41:02'],
  ['The Last Boat Builder', '33:30'],
].map(([title, duration, transcriptUrl], index) =>
  buildItem({
    title,
    day: 29 - 7 * index,
    url: `/audio.mp3?episode=${index}`,
    xml: `<itunes:duration>${duration}</itunes:duration>
      <description>Our guest has worked in the harbor for thirty years, and explains what a working day looks like.</description>
      ${transcriptUrl ? buildTranscriptTag(transcriptUrl, 'application/srt') : ''}`,
  }),
);

export async function startPodcastHost() {
  const host = await startFeedHost();
  const subtitles = createSubtitleFile('ferry.srt', [
    [0, 4, 'The ferry waits for the tide.'],
  ]);
  Object.assign(host.routes, {
    '/art.png': serveContent(
      execFileSync('ffmpeg', ARTWORK_OPTIONS.split(' ')),
      'image/png',
    ),
    '/audio.mp3': serveContent(
      createAudioFile('audio.mp3', 60).content,
      'audio/mpeg',
    ),
    '/ferry.srt': serveContent(subtitles.content, 'text/plain'),
    '/show': serveContent(
      '<html><link rel="alternate" type="application/rss+xml" href="/feed"></html>',
    ),
    '/about': serveContent('<html><p>About us</p></html>'),
  });
  host.publishFeed(ITEMS, CHANNEL_XML);
  return host;
}

export async function openPodcastList(page: Page, t: Translate) {
  await page.getByTestId('import-button').tap();
  await page
    .getByTestId('import-screen')
    .getByText(t('import:formats.podcast.title'), {exact: true})
    .tap();
}

export async function submitFeedLink(page: Page, t: Translate, link: string) {
  await page.getByTestId('feed-link-input').fill(link);
  await tapButton(page, t('podcasts:add.confirm'));
}

export function getEpisodeRow(page: Page, title: string) {
  return page.getByTestId('episode-row').filter({hasText: title});
}

export function tapEpisodeButton(page: Page, title: string, name: string) {
  return getEpisodeRow(page, title)
    .getByRole('button', {name, exact: true})
    .tap();
}
