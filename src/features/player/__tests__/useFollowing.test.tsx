import {act, renderHook} from '@testing-library/react-native';

import {createSimulatedPlayer} from '@dev/testing/simulatedPlayer';

import {useFollowing} from '../logic/useFollowing';

/** The list shows one row. After each scroll to the current row 0, momentum moves it to the next of `driftIndices`. */
function renderFollowing(driftIndices: number[] = []) {
  const {player} = createSimulatedPlayer();
  const {result} = renderHook(() => useFollowing(player));
  const list = {
    visibleIndex: 0,
    async scrollToIndex({index}) {
      list.visibleIndex = driftIndices.shift() ?? index;
    },
    computeVisibleIndices: () => ({
      startIndex: Math.floor(list.visibleIndex),
      endIndex: Math.ceil(list.visibleIndex),
    }),
    getAbsoluteLastScrollOffset: () => list.visibleIndex * 100,
    getLayout: () => ({height: 100}),
    getWindowSize: () => ({height: 100}),
  };
  result.current.listRef.current = list;
  return {result, list};
}

test('resuming scrolls again until the momentum has ended', async () => {
  const {result, list} = renderFollowing([0.5, 4, 2]);
  await act(async () => result.current.resumeFollowing());
  expect(list.visibleIndex).toBe(0);
  expect(result.current.isFollowing).toBe(true);
});

test('following stops if the row is hidden after the last attempt', async () => {
  const {result} = renderFollowing(Array(100).fill(5));
  await act(async () => result.current.resumeFollowing());
  expect(result.current.isFollowing).toBe(false);
});

test('following stops if a scroll without a drag hides the row', () => {
  const {result, list} = renderFollowing();
  list.visibleIndex = 5;
  act(() => result.current.listProps.onScroll());
  expect(result.current.isFollowing).toBe(false);
});
