import type {CardContext} from '@phrasetrail/corpus';
import {useWindowDimensions, View} from 'react-native';

import {TappableSentence} from '@features/lookup';
import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {getSentenceVariant} from '../logic/sentenceVariant';
import {PreviousSentence} from './PreviousSentence';

/** In a lower window, the previous sentence or large type would push the original sentence out of view. */
const MIN_HEIGHT_FOR_FULL_CONTEXT = 760;

/** The original sentence with the Phrase highlighted, between its adjacent sentences. */
export function CardContextView({context}: {context: CardContext}) {
  const {tw} = useTheme();
  const isCompact = useWindowDimensions().height < MIN_HEIGHT_FOR_FULL_CONTEXT;
  const sentenceId = context.sentenceId ?? undefined;
  return (
    <View style={tw`grow justify-center gap-3 py-1`}>
      {context.previousText !== null && (
        <PreviousSentence
          text={context.previousText}
          sentenceId={sentenceId}
          isCompact={isCompact}
        />
      )}
      <View style={tw`gap-1`}>
        <TappableSentence
          text={context.text}
          sentenceId={sentenceId}
          highlightedSpans={context.spans}
          variant={isCompact ? 'study' : getSentenceVariant(context.text)}
        />
        {context.translation !== null && (
          <Text color="text-secondary">{context.translation}</Text>
        )}
      </View>
      {context.nextText !== null && (
        <TappableSentence
          text={context.nextText}
          sentenceId={sentenceId}
          color="text-muted"
        />
      )}
    </View>
  );
}
