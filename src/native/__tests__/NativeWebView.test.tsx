import {runInNewContext} from 'node:vm';

import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';

import {NativeWebView} from '../NativeWebView';

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/var/My Documents',
}));

function renderWebView(overrides = {}, nativeView = {}) {
  render(
    <NativeWebView
      pagePath="reader/page.html"
      accessibilityLabel="Reader"
      onMessage={jest.fn()}
      onProcessTerminated={jest.fn()}
      {...overrides}
    />,
    {createNodeMock: () => nativeView},
  );
  return screen.getByLabelText('Reader').props;
}

test('percent-encodes the URL of the page', () => {
  const {source} = renderWebView({pagePath: '书/100% #1.html'});

  expect(source.uri).toBe(
    'file:///var/My%20Documents/%E4%B9%A6/100%25%20%231.html',
  );
});

test('lets the page read the document directory', () => {
  expect(renderWebView()).toMatchObject({
    allowFileAccess: true,
    allowFileAccessFromFileURLs: true,
    allowingReadAccessToURL: 'file:///var/My%20Documents/',
  });
});

test.each([
  ['file:///var/My%20Documents/reader/page.html', true],
  ['file:///private/var/My%20Documents/reader/page.html', true],
  ['file:///var/My%20Documents/other.html', false],
  ['https://site.test/reader/page.html', false],
])('answers a request to load %s with %s', (url, isAllowed) => {
  expect(renderWebView().onShouldStartLoadWithRequest({url})).toBe(isAllowed);
});

test('dispatches a message on the window with its text unchanged', () => {
  const data = '"\'`\\ ); </script>\n\u2028语迹';
  const ref = createRef();
  const dispatchEvent = jest.fn();
  renderWebView(
    {ref},
    {
      injectJavaScript: script =>
        runInNewContext(script, {window: {dispatchEvent}, MessageEvent}),
    },
  );

  ref.current.postMessage(data);

  const [event] = dispatchEvent.mock.lastCall;
  expect([event.type, event.data]).toEqual(['message', data]);
});

test('passes on the data of a message from the page', () => {
  const onMessage = jest.fn();

  renderWebView({onMessage}).onMessage({nativeEvent: {data: 'ready'}});

  expect(onMessage).toHaveBeenCalledWith('ready');
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'reports %s as a terminated process',
  eventName => {
    const onProcessTerminated = jest.fn();

    renderWebView({onProcessTerminated})[eventName]({nativeEvent: {}});

    expect(onProcessTerminated).toHaveBeenCalledTimes(1);
  },
);
