import {FeedError} from './feedError';

export const FEED_LIMITS = {
  byteCount: 40 * 1024 ** 2,
  episodeCount: 10_000,
  /** Each unclosed `<br>` in a description adds a level. */
  nestingDepth: 1000,
};

export function assertFeedLimit(
  name: keyof typeof FEED_LIMITS,
  value: number,
): void {
  if (value > FEED_LIMITS[name]) {
    throw new FeedError(
      'tooLarge',
      `The feed's ${name} ${value} exceeds the limit of ${FEED_LIMITS[name]}.`,
    );
  }
}
