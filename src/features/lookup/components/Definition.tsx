import {PARTS_OF_SPEECH} from '@phrasetrail/corpus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {PlainDefinition} from '../logic/definitions';
import {PartOfSpeechLabel} from './PartOfSpeechLabel';

const FOLDED_LINE_COUNT = 3;

function DefinitionLine({line}: {line: string}) {
  const partOfSpeech = PARTS_OF_SPEECH.find(name =>
    line.startsWith(`${name}. `),
  );
  return (
    <>
      <PartOfSpeechLabel partOfSpeech={partOfSpeech} />
      {partOfSpeech ? line.slice(`${partOfSpeech}. `.length) : line}
    </>
  );
}

interface Props extends PlainDefinition {
  isExpanded: boolean;
  onExpandedChange(isExpanded: boolean): void;
}

/** The definition and its source. A long one is folded. */
export function Definition({
  text,
  source,
  isExpanded,
  onExpandedChange,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('lookup');
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [fullHeight, setFullHeight] = useState(0);
  const isFoldable = isExpanded || fullHeight > visibleHeight + 1;
  const lines = text
    .split(/^/m)
    .map((line, index) => <DefinitionLine key={index} line={line} />);

  return (
    <View style={tw`overflow-hidden`}>
      {/* An invisible copy measures the unfolded height. */}
      <View
        aria-hidden
        style={tw`absolute inset-x-0 opacity-0`}
        onLayout={event => setFullHeight(event.nativeEvent.layout.height)}
      >
        <Text>{lines}</Text>
      </View>
      <Text
        testID="definition"
        numberOfLines={isExpanded ? undefined : FOLDED_LINE_COUNT}
        onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}
      >
        {lines}
      </Text>
      <Text variant="caption" color="text-muted" style={tw`mt-0.5 max-w-[70%]`}>
        {t(`source.${source}`)}
      </Text>
      {isFoldable && (
        <Touchable
          role="button"
          testID="fold-definition-button"
          aria-expanded={isExpanded}
          style={tw`absolute inset-x-0 bottom-0 min-h-12 items-end justify-end`}
          onPress={() => onExpandedChange(!isExpanded)}
        >
          <Text variant="captionStrong" color="primary">
            {t(isExpanded ? 'showLess' : 'showMore')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
