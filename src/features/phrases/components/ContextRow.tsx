import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {TappableSentence} from '@features/lookup';
import {Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {selectMeaning} from '@core/corpus';
import {useSetting} from '@core/services';

import {createExcerpt} from '../logic/excerpt';
import type {ContextItem} from '../logic/useContexts';
import {SourceLink} from './SourceLink';

interface Props {
  context: ContextItem;
  isTextHidden: boolean;
}

/** One sentence of a Phrase, with its surroundings, its meaning there and its Source. */
export function ContextRow({context, isTextHidden}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const meaning = selectMeaning(context, useSetting('explanationLang'));
  return (
    <View testID="occurrence" style={tw`px-3.5`}>
      {!isTextHidden && (
        <View style={tw`gap-2 pt-3`}>
          <TappableSentence
            {...createExcerpt(context)}
            sentenceId={context.sentenceId}
          />
          {Boolean(meaning) && (
            <View style={tw`self-start rounded-sm bg-yellow-soft px-2 py-1`}>
              <Text variant="caption" color="yellow-text">
                {t('detail.meaningPrefix')}
                <Text testID="occurrence-meaning" variant="captionStrong">
                  {meaning}
                </Text>
              </Text>
            </View>
          )}
        </View>
      )}
      <SourceLink context={context} />
    </View>
  );
}
