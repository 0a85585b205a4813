import {throwIfAborted} from '@core/async';
import {
  assertFeedLimit,
  FeedError,
  findFeedLinks,
  type ParsedFeed,
  parseFeed,
} from '@core/formats';
import {type LinkPlatform, resolveUrl} from '@core/links';
import type {PublicResponse} from '@core/platform';

import {removeFragment} from './feedLink';
import {readLink} from './readLink';

const MAX_CANDIDATE_COUNT = 4;

export type FetchedFeed = ParsedFeed & {url: string};

function assertFeedResponse(
  {headers}: PublicResponse,
  byteCount: number,
): void {
  const contentType = headers['content-type'] ?? '';
  if (/^\s*(audio|video)\//i.test(contentType)) {
    throw new FeedError('mediaFile', `The Content-Type is ${contentType}.`);
  }
  assertFeedLimit('byteCount', byteCount);
}

/** Resolves with the feed at `url` or, if that is a page, with the URLs of its feeds. */
function fetchDocument(
  platform: LinkPlatform,
  url: string,
  signal?: AbortSignal,
): Promise<FetchedFeed | string[]> {
  const download = {url, signal, assertAcceptable: assertFeedResponse};
  return readLink(platform, download, async (path, {finalUrl}) => {
    const resolveHref = (href: string) => resolveUrl(href, finalUrl ?? url);
    const file = {files: platform.files, path, signal};
    try {
      return {
        ...(await parseFeed(file, resolveHref)),
        url: removeFragment(url),
      };
    } catch (error) {
      if (!(error instanceof FeedError && error.code === 'notFeed')) {
        throw error;
      }
      return (await findFeedLinks(file)).flatMap(
        href => resolveHref(href) ?? [],
      );
    }
  });
}

/** Rejects with a `FeedError` or a `LinkError`, unless `signal` aborts. */
export async function fetchFeed(
  platform: LinkPlatform,
  url: string,
  signal?: AbortSignal,
): Promise<FetchedFeed> {
  const result = await fetchDocument(platform, url, signal);
  if (Array.isArray(result)) {
    throw new FeedError('notFeed', 'The response is not RSS or Atom.');
  }
  return result;
}

/** Like `fetchFeed`, but `url` can also be a page, whose first feed with episodes is the result. */
export async function discoverFeed(
  platform: LinkPlatform,
  url: string,
  signal?: AbortSignal,
): Promise<FetchedFeed> {
  const result = await fetchDocument(platform, url, signal);
  if (!Array.isArray(result)) {
    return result;
  }
  let firstError: unknown;
  for (const feedUrl of result.slice(0, MAX_CANDIDATE_COUNT)) {
    try {
      return await fetchFeed(platform, feedUrl, signal);
    } catch (error) {
      throwIfAborted(signal);
      firstError ??= error;
    }
  }
  throw firstError ?? new FeedError('notFeed', 'The page declares no feed.');
}
