import type {Span} from '@phrasetrail/corpus';
import {useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Card, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {LookupTarget} from '../logic/candidates';
import {splitExcerpt} from '../logic/excerpt';
import {useLookupSheetHeight} from '../logic/sheetLayout';

const MAX_LINE_COUNT = 4;
const MAX_FONT_SCALE = 1.35;
/** Of the `study` variant. The width includes the unused ends of lines. */
const LINE_HEIGHT = 27;
const CHARACTER_WIDTH = 9.5;
/** The card's margins, borders and padding. */
const FRAME_WIDTH = 56;
const FRAME_HEIGHT = 36;

interface Props {
  target: LookupTarget;
  selectedSpans: Span[];
  /** The y coordinate of the original sentence's bottom edge in the window. */
  sentenceBottom: number;
}

/** Repeats the tapped sentence above the Lookup sheet if the sheet covers it and a line fits there. */
export function CoveredSentence({
  target,
  selectedSpans,
  sentenceBottom,
}: Props) {
  const {tw} = useTheme();
  const {width, height, fontScale} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheetTop = height - insets.bottom - useLookupSheetHeight();
  const textScale = Math.min(fontScale, MAX_FONT_SCALE);
  const lineCount = Math.min(
    Math.floor(
      (sheetTop - insets.top - FRAME_HEIGHT) / (LINE_HEIGHT * textScale),
    ),
    MAX_LINE_COUNT,
  );
  if (sentenceBottom <= sheetTop || lineCount < 1) {
    return null;
  }
  const lineLength = Math.floor(
    (width - FRAME_WIDTH) / (CHARACTER_WIDTH * textScale),
  );
  const segments = splitExcerpt(target, selectedSpans, lineCount * lineLength);
  const textProps = {
    variant: 'study',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View aria-hidden testID="covered-sentence" style={tw`px-3 pb-2`}>
      <Card contentStyle={tw`px-3.5 py-2.5`}>
        <Text {...textProps} numberOfLines={lineCount}>
          {segments.map(({text, isSelected}, index) =>
            isSelected ? (
              <Text
                key={index}
                {...textProps}
                color="on-accent"
                style={tw`bg-accent`}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      </Card>
    </View>
  );
}
