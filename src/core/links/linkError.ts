export type LinkErrorCode =
  | 'offline'
  /** The phone has a network, but the connection to the host failed. */
  | 'unreachable'
  | 'timeout'
  | 'notFound'
  /** The host requires a login or refuses apps. */
  | 'forbidden'
  /** The host answered with any other error status. */
  | 'hostError'
  /** The content is of a kind that the caller cannot use. */
  | 'unsupported'
  | 'pageTooLarge'
  /** The site plays its videos only in its own app or page. */
  | 'restrictedSite'
  | 'noVideo'
  | 'unplayableVideo'
  | 'liveStream'
  | 'protectedStream'
  | 'noArticle'
  | 'unknownEncoding'
  | 'signInRequired'
  /** The API did not parse the page. */
  | 'serviceUnavailable';

/** A link that cannot be fetched or read. The app translates `code` for display. */
export class LinkError extends Error {
  override readonly name = 'LinkError';

  constructor(
    readonly code: LinkErrorCode,
    message: string,
  ) {
    super(message);
  }
}
