import type {SentenceRecord} from '@phrasetrail/corpus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import {useGlosses} from '../logic/queries';

interface Props {
  sentence: Pick<SentenceRecord, 'id' | 'text' | 'translation'>;
  isCentered: boolean;
}

function InlineGlosses({sentence: {id, text}, isCentered}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('translation');
  const glosses = useGlosses([{sentenceId: id, text, span: [0, text.length]}]);
  if (glosses.length === 0) {
    return null;
  }
  return (
    <View
      testID="sentence-glosses"
      style={tw.style(
        'mt-1 flex-row items-start gap-2',
        isCentered && 'justify-center',
      )}
    >
      <View style={tw`rounded-sm border border-text-muted/50 px-1.5`}>
        <Text variant="tag" color="text-secondary">
          {t('glosses.label')}
        </Text>
      </View>
      <View style={tw`shrink flex-row flex-wrap gap-x-3 gap-y-0.5`}>
        {glosses.map(({lemma, meaning}) => (
          <Text
            key={lemma}
            variant="caption"
            color="text-secondary"
            style={tw`max-w-full`}
          >
            <Text variant="captionStrong" color="text-secondary">
              {lemma}
            </Text>
            {` ${meaning}`}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** A Sentence's translation, or else its labelled glosses. */
export function SentenceTranslation({sentence, isCentered}: Props) {
  const {tw} = useTheme();
  return sentence.translation ? (
    <Text
      variant="caption"
      color="text-secondary"
      style={isCentered && tw`text-center`}
    >
      {sentence.translation}
    </Text>
  ) : (
    <InlineGlosses sentence={sentence} isCentered={isCentered} />
  );
}
