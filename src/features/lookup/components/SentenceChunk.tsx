import {View} from 'react-native';

import {Text, type TextVariant} from '@ui/components';
import {type ColorName, useTheme} from '@ui/theme';

import type {ChunkSegment, MarkKind} from '../logic/textChunks';

const MARK_STYLES: Record<MarkKind, {classes: string; color: ColorName}> = {
  selection: {classes: 'bg-accent', color: 'on-accent'},
  highlight: {classes: 'bg-highlight', color: 'text'},
};

interface Props {
  /** The whole text, to which the spans of `segments` refer. */
  text: string;
  segments: ChunkSegment[];
  variant: TextVariant;
  color: ColorName;
  onPress?(): void;
}

/** Each segment is a view of its own, because nested Text has no rounded corners on a phone. */
export function SentenceChunk({
  text,
  segments,
  variant,
  color,
  onPress,
}: Props) {
  const {tw} = useTheme();
  const elements = segments.map(({span, mark}) => (
    <Text
      key={span[0]}
      role="none"
      suppressHighlighting
      testID={mark && `sentence-${mark.kind}`}
      variant={variant}
      color={mark ? MARK_STYLES[mark.kind].color : color}
      style={
        mark
          ? // The margins cancel the padding, so that a mark moves no text.
            tw.style(MARK_STYLES[mark.kind].classes, {
              '-ml-0.5 rounded-l-[6px] pl-0.5': mark.span[0] === span[0],
              '-mr-0.5 rounded-r-[6px] pr-0.5': mark.span[1] === span[1],
            })
          : tw`max-w-full`
      }
      onPress={onPress}
    >
      {text.slice(...span)}
    </Text>
  ));
  return segments.length > 1 ? (
    <View style={tw`max-w-full flex-row`}>{elements}</View>
  ) : (
    elements
  );
}
