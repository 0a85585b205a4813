/** The messages between the app and the page that shows an article. */

export interface ShowArticleCommand {
  html: string;
  stylesheet: string;
  /** The `id` or `name` of the element to scroll to. */
  anchor?: string;
  /** Otherwise the page is cut off at the view's height. */
  isScrollable: boolean;
  fontScale: number;
  colors: {surface: string; text: string; link: string};
  /** Read by screen readers. */
  recordingLabel: string;
}

export type ArticleEvent =
  | {type: 'ready'}
  | {type: 'resized'; height: number}
  | {type: 'recordingTapped'; path: string}
  /** Without `word`, the link leads to another part of the same article. */
  | {type: 'linkTapped'; word?: string; anchor?: string};
