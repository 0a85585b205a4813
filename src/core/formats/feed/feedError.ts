export type FeedErrorCode =
  /** The input has no web address. */
  | 'noLink'
  /** The link is a page of a service that keeps its shows in its own app. */
  | 'closedPlatform'
  /** The link is an audio or video file. */
  | 'mediaFile'
  /** The content is neither RSS nor Atom, and declares no feed. */
  | 'notFeed'
  /** No item has an audio or video enclosure. */
  | 'noEpisodes'
  /** The text is not in the encoding that the feed declares. */
  | 'wrongEncoding'
  /** The document ends inside its root element. */
  | 'truncated'
  /** The feed exceeds a limit on its size, its episodes or its nesting. */
  | 'tooLarge';

/** Input that gives no podcast. The app translates `code` for display. */
export class FeedError extends Error {
  override readonly name = 'FeedError';

  constructor(
    readonly code: FeedErrorCode,
    message: string,
  ) {
    super(message);
  }
}
