import {formatFileSize} from '../logic/formatFileSize';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [1023 * 1024, '1.0 MB'],
  [500 * 1024 ** 2, '500 MB'],
  [2 * 1024 ** 3, '2.0 GB'],
])('%d bytes are shown as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});
