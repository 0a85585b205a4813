import {findFirstLink} from '@core/links';

import {isRestrictedSite} from '../restrictedSites';
import {parseVideoPage} from '../videoPage';

const PAGE_URL = 'https://talks.example/2027/tides?ref=home';

test.each([
  ['Open Graph', '<meta property="og:video" content="//talks.example/a.mp4">'],
  [
    'schema.org',
    '<script type="application/ld+json">{"@graph":[{"@type":"ImageObject","contentUrl":"/a.png"},{"@type":"VideoObject","contentUrl":"\\/a.mp4"}]}</script>',
  ],
  ['a source element', '<VIDEO><source src=" ../a.mp4 "></VIDEO>'],
  ['a base element', '<base href="/"><video src="a.mp4"></video>'],
  [
    'a page with invalid JSON',
    '<script type="application/ld+json">{</script><video src="/a.mp4">',
  ],
])('finds the video of %s', (_name, html) => {
  expect(parseVideoPage(html, PAGE_URL).mediaUrls).toEqual([
    'https://talks.example/a.mp4',
  ]);
});

test('decodes entities and encodes other characters in an address', () => {
  expect(
    parseVideoPage('<video src="/潮 1.mp4?a=1&amp;b=2">', PAGE_URL).mediaUrls,
  ).toEqual(['https://talks.example/%E6%BD%AE%201.mp4?a=1&b=2']);
});

test('ignores addresses that are not HTTP', () => {
  const html =
    '<video src="blob:https://talks.example/1"></video><video src="file:///a.mp4">';
  expect(parseVideoPage(html, PAGE_URL).mediaUrls).toEqual([]);
});

test.each([
  ['【潮汐的秘密-哔哩哔哩】 https://b23.tv/aB3xY', true],
  ['Look at https://m.YouTube.com/watch?v=1. It is good.', true],
  ['https://notyoutube.com/a.mp4', false],
  ['https://talks.example/youtube.com/a.mp4', false],
])('classifies the link in "%s" as restricted: %s', (text, isRestricted) => {
  expect(isRestrictedSite(findFirstLink(text))).toBe(isRestricted);
});
