import {MAX_LEMMA_LENGTH} from '@phrasetrail/corpus';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Search from 'lucide-react-native/icons/search';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {type TextInput, View} from 'react-native';

import {Input, Pill, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {WordReplacement} from '@core/corpus';

interface Props {
  input: WordReplacement;
  sentenceCount: number;
  onChange(fields: Partial<WordReplacement>): void;
}

const FIELD_PROPS = {
  isLabelHidden: true,
  autoCapitalize: 'none',
  autoCorrect: false,
  maxLength: MAX_LEMMA_LENGTH,
} as const;

export function ReplacementFields({input, sentenceCount, onChange}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcript', {keyPrefix: 'replace'});
  const replacementRef = useRef<TextInput>(null);
  return (
    <>
      <Input
        {...FIELD_PROPS}
        autoFocus
        testID="search-text-input"
        icon={Search}
        label={t('searchText')}
        value={input.searchText}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={searchText => onChange({searchText})}
        onSubmitEditing={() => replacementRef.current?.focus()}
      />
      <Input
        {...FIELD_PROPS}
        ref={replacementRef}
        testID="replacement-text-input"
        icon={CornerDownRight}
        label={t('replacementText')}
        value={input.replacementText}
        returnKeyType="done"
        onChangeText={replacementText => onChange({replacementText})}
      />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <Pill
          icon={CaseSensitive}
          label={t('matchCase')}
          isSelected={input.isCaseSensitive}
          onPress={() => onChange({isCaseSensitive: !input.isCaseSensitive})}
        />
        {sentenceCount > 0 && (
          <Text variant="caption" color="text-muted" style={tw`px-1`}>
            {t('sentenceCount', {count: sentenceCount})}
          </Text>
        )}
      </View>
    </>
  );
}
