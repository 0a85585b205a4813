import {
  type CSSProperties,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
} from 'react';

import type {WebViewProps} from '@core/platform';

import {getWebViewPageUrl} from '../files/fileUrls';

const FRAME_STYLE: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
};

export function IframeWebView({
  ref,
  pagePath,
  accessibilityLabel,
  onMessage,
}: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: data => frameRef.current?.contentWindow?.postMessage(data),
    }),
    [],
  );

  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>) {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      src={getWebViewPageUrl(pagePath)}
      title={accessibilityLabel}
      scrolling="no"
      style={FRAME_STYLE}
    />
  );
}
