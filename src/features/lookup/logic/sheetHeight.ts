import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useEnabledDictionaries} from '@features/dictionaries';

const CONTENT_HEIGHT = 412;
/** Added while an imported dictionary is enabled. */
const ARTICLE_HEIGHT = 110;
/** The part of the height that grows with the font scale. */
const TEXT_HEIGHT = 240;
/** The content grows up to this share of the window's height. */
const MAX_WINDOW_RATIO = 0.62;
/** The Sheet's handle and bottom padding. */
const FRAME_HEIGHT = 36;
const TOP_MARGIN = 28;

/** The height does not depend on the content, so the sheet stays still while its parts load. */
export function useContentHeight(): number {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  const articleHeight =
    useEnabledDictionaries().length > 0 ? ARTICLE_HEIGHT : 0;
  return Math.min(
    CONTENT_HEIGHT + articleHeight + TEXT_HEIGHT * Math.max(fontScale - 1, 0),
    Math.max(CONTENT_HEIGHT, height * MAX_WINDOW_RATIO),
    height - top - bottom - TOP_MARGIN - FRAME_HEIGHT,
  );
}

/** Returns the height at which the sheet opens, without the bottom inset. */
export function useLookupSheetHeight(): number {
  return useContentHeight() + FRAME_HEIGHT;
}
