import type {PropsWithChildren} from 'react';
import {Pressable, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {Text, type TextVariant} from '@ui/components';
import {type ColorName, useTheme} from '@ui/theme';

import type {ChunkSegment} from '../logic/textChunks';

const FILL_STYLES = {
  selection: {classes: 'bg-accent', color: 'on-accent'},
  highlight: {classes: 'bg-highlight', color: 'text'},
} as const;

/** Android has no dotted text decoration. */
function DottedUnderline({children}: PropsWithChildren) {
  const {tw, colors} = useTheme();
  return (
    <View testID="sentence-underline" style={tw`max-w-full`}>
      {children}
      <View
        pointerEvents="none"
        style={tw`absolute inset-x-0 bottom-0.5 h-0.5`}
      >
        <Svg width="100%" height={2}>
          <Line
            x1={0}
            x2="100%"
            y1={1}
            y2={1}
            stroke={colors.primary}
            strokeWidth={2}
            strokeDasharray="2 2"
          />
        </Svg>
      </View>
    </View>
  );
}

interface TextProps {
  /** The whole text, to which the spans of the segments refer. */
  text: string;
  variant: TextVariant;
  color: ColorName;
}

function Segment({text, variant, color, span, mark}: TextProps & ChunkSegment) {
  const {tw} = useTheme();
  if (!mark || mark.kind === 'underline') {
    const plainText = (
      <Text variant={variant} color={color} style={tw`max-w-full`}>
        {text.slice(...span)}
      </Text>
    );
    return mark ? <DottedUnderline>{plainText}</DottedUnderline> : plainText;
  }
  return (
    <Text
      testID={`sentence-${mark.kind}`}
      variant={variant}
      color={FILL_STYLES[mark.kind].color}
      // The margins cancel the padding, so that a mark moves no text.
      style={tw.style(FILL_STYLES[mark.kind].classes, {
        '-ml-0.5 rounded-l-[6px] pl-0.5': mark.span[0] === span[0],
        '-mr-0.5 rounded-r-[6px] pr-0.5': mark.span[1] === span[1],
      })}
    >
      {text.slice(...span)}
    </Text>
  );
}

interface Props extends TextProps {
  segments: ChunkSegment[];
  onPress?(): void;
  onLongPress?(): void;
}

/** Each segment is a view of its own, because nested Text has no rounded corners on a phone. */
export function SentenceChunk({
  segments,
  onPress,
  onLongPress,
  ...textProps
}: Props) {
  const {tw} = useTheme();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={tw`max-w-full flex-row`}
      onPress={onPress}
      onLongPress={onLongPress}
    >
      {segments.map(segment => (
        <Segment key={segment.span[0]} {...textProps} {...segment} />
      ))}
    </Pressable>
  );
}
