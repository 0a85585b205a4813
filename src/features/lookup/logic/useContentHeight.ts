import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const DEFAULT_HEIGHT = 416;
const EXPANDED_HEIGHT = 620;
/** The Sheet's top margin, handle and bottom padding. */
const SHEET_FRAME_HEIGHT = 64;

/** The height does not depend on the content, so the sheet stays still while its parts load. */
export function useContentHeight(isExpanded = false): number {
  const {height, fontScale} = useWindowDimensions();
  const {top, bottom} = useSafeAreaInsets();
  return Math.min(
    (isExpanded ? EXPANDED_HEIGHT : DEFAULT_HEIGHT) * Math.max(fontScale, 1),
    height - top - bottom - SHEET_FRAME_HEIGHT,
  );
}
