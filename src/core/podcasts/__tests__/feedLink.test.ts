import {getUrlKey, parseFeedLink} from '../feedLink';

test.each([
  ['feeds.example.com/show', 'https://feeds.example.com/show'],
  ['itpc://example.com/rss', 'http://example.com/rss'],
  ['feed:https://example.com/rss', 'https://example.com/rss'],
  ['【英语播客】https://example.com/rss。', 'https://example.com/rss'],
  ['www.ximalaya.com/album/1.xml', 'https://www.ximalaya.com/album/1.xml'],
])('%j is the link %s', (input, expected) => {
  expect(parseFeedLink(input)).toBe(expected);
});

test.each([
  ['Harbor Talk', 'noLink'],
  ['来小宇宙听 https://www.xiaoyuzhoufm.com/podcast/1', 'closedPlatform'],
  ['https://m.ximalaya.com/album/1', 'closedPlatform'],
  ['https://open.spotify.com/show/1', 'closedPlatform'],
])('%j is refused with %s', (input, code) => {
  expect(() => parseFeedLink(input)).toThrow(expect.objectContaining({code}));
});

test('spellings of one address have the same key', () => {
  expect(getUrlKey('http://www.Example.com/rss/#top')).toBe(
    getUrlKey('https://example.com/rss'),
  );
});

test('addresses with different queries have different keys', () => {
  expect(getUrlKey('https://example.com/rss?id=A')).not.toBe(
    getUrlKey('https://example.com/rss?id=a'),
  );
});
