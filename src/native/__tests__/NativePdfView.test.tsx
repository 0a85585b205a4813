import {act, fireEvent, render, screen} from '@testing-library/react-native';

import {NativePdfView} from '../NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
}));

const getPdfProps = () => screen.UNSAFE_getByType('Pdf').props;

function resizeView(width, height) {
  fireEvent(screen.root, 'layout', {nativeEvent: {layout: {width, height}}});
}

function renderView() {
  const handlers = {
    onLoad: jest.fn(),
    onError: jest.fn(),
    onPageChange: jest.fn(),
    onTap: jest.fn(),
  };
  render(
    <NativePdfView
      path="book.pdf"
      password={null}
      initialPage={5}
      {...handlers}
    />,
  );
  resizeView(390, 600);
  return handlers;
}

test('reports only the pages that the learner turns to', () => {
  const {onPageChange} = renderView();
  act(() => [1, 5, 6, 6, 1].forEach(getPdfProps().onPageChanged));
  expect(onPageChange.mock.calls).toEqual([[6], [1]]);
});

test('stays on the current page after a rotation', () => {
  renderView();
  getPdfProps().onPageChanged(9);
  resizeView(800, 300);
  expect(getPdfProps().page).toBe(9);
});

test('flattens the bookmarks and omits those without a page', () => {
  const {onLoad} = renderView();
  getPdfProps().onLoadComplete(9, '', {}, [
    {
      title: 'Part',
      pageIdx: '0',
      children: [{title: 'Chapter', pageIdx: 3, children: []}],
    },
    {title: 'Web site', pageIdx: '9223372036854775807', children: []},
  ]);
  expect(onLoad).toHaveBeenCalledWith({
    pageCount: 9,
    outline: [
      {title: 'Part', page: 1, depth: 0},
      {title: 'Chapter', page: 4, depth: 1},
    ],
  });
});

test.each([
  ['Password required or incorrect password.', 'passwordRejected'],
  ['Load pdf failed. path=/documents/book.pdf', 'unreadable'],
])('reports "%s" as %s', (message, expectedError) => {
  const {onError} = renderView();
  getPdfProps().onError(new Error(message));
  expect(onError).toHaveBeenCalledWith(expectedError);
});
