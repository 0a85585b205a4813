import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {PropsWithChildren} from 'react';
import {View} from 'react-native';

import {Icon, Text, Touchable} from '@ui/components';
import {useTheme} from '@ui/theme';
import {getDisplayText, type Phrase, selectDefinition} from '@core/corpus';
import {useSetting} from '@core/services';

/** A row that opens Word detail. `children` are an action in place of the chevron. */
export function PhraseLink({
  phrase,
  children,
}: PropsWithChildren<{phrase: Phrase}>) {
  const {tw} = useTheme();
  const navigation = useNavigation();
  const definition = selectDefinition(phrase, useSetting('explanationLang'));
  return (
    <View style={tw`flex-row items-center`}>
      <Touchable
        role="button"
        style={tw`min-h-13 flex-1 flex-row items-center gap-3 px-3.5 py-2.5`}
        onPress={() => navigation.navigate('WordDetail', {phraseId: phrase.id})}
      >
        <View style={tw`flex-1 gap-0.5`}>
          <Text
            variant={phrase.kind === 'snippet' ? 'study' : 'subheading'}
            numberOfLines={2}
          >
            {getDisplayText(phrase)}
          </Text>
          {definition !== '' && (
            <Text variant="caption" color="text-secondary" numberOfLines={1}>
              {definition}
            </Text>
          )}
        </View>
        {!children && <Icon icon={ChevronRight} color="text-muted" />}
      </Touchable>
      {children}
    </View>
  );
}
