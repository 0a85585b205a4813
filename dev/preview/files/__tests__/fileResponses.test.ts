import {createFileResponse, createWebViewPageResponse} from '../fileResponses';

const file = new Blob(['0123456789']);

test.each([
  ['bytes=2-4', '234', 'bytes 2-4/10'],
  ['bytes=0-0', '0', 'bytes 0-0/10'],
  ['bytes=7-', '789', 'bytes 7-9/10'],
  ['bytes=-2', '89', 'bytes 8-9/10'],
  ['bytes=8-99', '89', 'bytes 8-9/10'],
])('serves the range %s', async (header, expectedBody, expectedRange) => {
  const response = createFileResponse(file, header);
  expect(response.status).toBe(206);
  expect(response.headers.get('Content-Range')).toBe(expectedRange);
  expect(await response.text()).toBe(expectedBody);
});

test('serves the whole file without a Range header', async () => {
  expect(await createFileResponse(file, null).text()).toBe('0123456789');
});

test('refuses a range that starts past the end', () => {
  expect(createFileResponse(file, 'bytes=10-').status).toBe(416);
});

test('inserts the bridge directly after the doctype', async () => {
  const page = new Blob(['<!DOCTYPE html><p>Text']);
  const response = await createWebViewPageResponse(page);
  expect(await response.text()).toMatch(
    /^<!DOCTYPE html><script>window.ReactNativeWebView.*<p>Text$/,
  );
});
