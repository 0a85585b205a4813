import {type ComponentProps, useImperativeHandle, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {WebView} from 'react-native-webview';

import type {WebViewProps} from '@core/platform';

import {getFileUrl, isSameFileUrl} from './paths';

const TRANSPARENT = 'transparent';

const styles = StyleSheet.create({webView: {backgroundColor: TRANSPARENT}});

const STATIC_PROPS: ComponentProps<typeof WebView> = {
  style: styles.webView,

  allowFileAccess: true,
  allowFileAccessFromFileURLs: true,
  allowingReadAccessToURL: getFileUrl(''),

  // The library opens any origin outside this list in the system browser.
  originWhitelist: ['*'],
  setSupportMultipleWindows: false,
  allowsLinkPreview: false,
  dataDetectorTypes: ['none'],

  scrollEnabled: false,
  bounces: false,
  overScrollMode: 'never',
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
  automaticallyAdjustContentInsets: false,
  contentMode: 'mobile',
  setBuiltInZoomControls: false,
  // The page scales its own text.
  textZoom: 100,

  // The page draws its own selection menu. An empty `menuItems` hides
  // Android's, but never reaches iOS, where it equals the prop's default.
  menuItems: [],
  suppressMenuItems: [
    'copy',
    'select',
    'selectAll',
    'lookup',
    'translate',
    'share',
  ],
};

export function NativeWebView({
  ref,
  pagePath,
  accessibilityLabel,
  onMessage,
  onProcessTerminated,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);
  const pageUrl = getFileUrl(pagePath);

  useImperativeHandle(
    ref,
    () => ({
      // The library's own postMessage dispatches on `document` on Android.
      postMessage: data =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({data})}));`,
        ),
    }),
    [],
  );

  return (
    <WebView
      {...STATIC_PROPS}
      ref={webViewRef}
      source={{uri: pageUrl}}
      accessibilityLabel={accessibilityLabel}
      onShouldStartLoadWithRequest={({url}) => isSameFileUrl(url, pageUrl)}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={() => onProcessTerminated()}
      onRenderProcessGone={() => onProcessTerminated()}
    />
  );
}
