import type {Ref} from 'react';

export interface WebViewHandle {
  /** Dispatches a `message` event with `data` on the page's `window`. */
  postMessage(data: string): void;
}

/** A transparent view of one local page. It fills its parent, never scrolls and never navigates. */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  /** The FileStore path of an HTML file. */
  pagePath: string;
  accessibilityLabel: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  /** Called when the system ends the page's process. Remount the view to recover. */
  onProcessTerminated(): void;
}
