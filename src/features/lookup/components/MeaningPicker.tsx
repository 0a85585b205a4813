import {
  type ExplanationLanguage,
  listDistinctMeanings,
  splitLikelyMeanings,
} from '@phrasetrail/corpus';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, LoadingState, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {selectMeaning} from '@core/corpus';

import type {Meanings} from '../logic/useMeanings';
import {ContextMeaning} from './ContextMeaning';
import {PartOfSpeechLabel} from './PartOfSpeechLabel';

interface Props {
  meanings: Meanings;
  language: ExplanationLanguage;
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
}

/** The meaning in context, which unfolds into the list of all senses. */
export function MeaningPicker({
  meanings,
  language,
  isOpen,
  onOpenChange,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('lookup');
  const {current, isLoading, status} = meanings;
  const currentText = current ? selectMeaning(current, language) : null;
  const options = listDistinctMeanings(meanings.options, language).filter(
    option => splitLikelyMeanings(option.meaningZh ?? '').length === 1,
  );
  const hasAlternatives = options.some(
    option => selectMeaning(option, language) !== currentText,
  );
  const closedLabel = t(currentText ? 'meaning.change' : 'meaning.choose');

  return (
    <ContextMeaning
      meaning={currentText}
      placeholder={t(
        `meaning.${isLoading ? 'loading' : status === 'ranked' ? 'unranked' : status}`,
      )}
      action={
        (hasAlternatives || isOpen) && (
          <Touchable
            role="button"
            testID="change-meaning-button"
            aria-expanded={isOpen}
            style={tw`min-h-12 flex-row items-center gap-0.5 px-3 pb-4.5 pt-3`}
            onPress={() => onOpenChange(!isOpen)}
          >
            <Text variant="captionStrong" color="yellow-text">
              {isOpen ? t('showLess') : closedLabel}
            </Text>
            <Icon
              icon={isOpen ? ChevronUp : ChevronDown}
              size={16}
              color="yellow-text"
            />
          </Touchable>
        )
      }
    >
      {isOpen && isLoading && <LoadingState />}
      {isOpen && !isLoading && (
        <View
          role="radiogroup"
          style={tw`-mx-1.5 -mb-1 mt-1.5 rounded-tile bg-surface px-3`}
        >
          {options.map((option, index) => {
            const text = selectMeaning(option, language);
            return (
              <Touchable
                key={text}
                role="radio"
                testID="meaning-option"
                aria-checked={text === currentText}
                style={tw.style(
                  'min-h-12 flex-row items-center gap-2 py-2',
                  index > 0 && 'border-t border-divider',
                )}
                onPress={() => {
                  meanings.select(option);
                  onOpenChange(false);
                }}
              >
                <Text style={tw`flex-1`}>
                  <PartOfSpeechLabel partOfSpeech={option.partOfSpeech} />
                  {text}
                </Text>
                {text === currentText && <Icon icon={Check} color="primary" />}
              </Touchable>
            );
          })}
        </View>
      )}
    </ContextMeaning>
  );
}
