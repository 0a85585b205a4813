import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useEnabledDictionaries} from '@features/dictionaries';
import {useScaledWindowSize} from '@ui/components';

/** Fits the meaning in context, a folded definition and one row of tags. */
const CONTENT_HEIGHT = 440;
const MIN_CONTENT_HEIGHT = 412;
/** Added while an imported dictionary is enabled. */
const ARTICLE_HEIGHT = 110;
/** The part of the height that grows with the font scale. */
const TEXT_HEIGHT = 240;
/** The content grows up to this share of the window's height. */
const MAX_WINDOW_RATIO = 0.62;
/** The Sheet's handle and bottom padding. */
const FRAME_HEIGHT = 36;
const TOP_MARGIN = 28;
/** Both apply to a size divided by the font scale. */
const MIN_REGULAR_WINDOW_WIDTH = 370;
const MIN_REGULAR_CONTENT_HEIGHT = 400;

/** The height does not depend on the content, so the sheet stays still while its parts load. */
export function useContentHeight(): number {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const articleHeight =
    useEnabledDictionaries().length > 0 ? ARTICLE_HEIGHT : 0;
  return Math.min(
    CONTENT_HEIGHT + articleHeight + TEXT_HEIGHT * Math.max(fontScale - 1, 0),
    Math.max(MIN_CONTENT_HEIGHT, height * MAX_WINDOW_RATIO),
    height - top - bottom - TOP_MARGIN - FRAME_HEIGHT,
  );
}

/** Returns the height at which the sheet opens, without the bottom inset. */
export function useLookupSheetHeight(): number {
  return useContentHeight() + FRAME_HEIGHT;
}

/** Returns the dimensions in which a small window or large text needs the compact layout. */
export function useCompactLayout() {
  const {fontScale} = useWindowDimensions();
  return {
    isNarrow: useScaledWindowSize().width < MIN_REGULAR_WINDOW_WIDTH,
    isShort: useContentHeight() / fontScale < MIN_REGULAR_CONTENT_HEIGHT,
  };
}
