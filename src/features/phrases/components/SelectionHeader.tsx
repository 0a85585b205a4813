import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, RoundButton, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {Selection} from '../logic/useSelection';

export function SelectionHeader({selection}: {selection: Selection}) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const {phraseIds, isAllSelected, selectAll, selectNone, stopSelecting} =
    selection;
  return (
    <View style={tw`min-h-15 flex-row items-center gap-1 px-1`}>
      <RoundButton
        icon={X}
        label={t('selection.exit')}
        onPress={stopSelecting}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="subheading"
        style={tw`flex-1 text-[18px] leading-6`}
      >
        {t('selection.count', {selectedCount: phraseIds?.size ?? 0})}
      </Text>
      <Button
        variant="text"
        label={t(isAllSelected ? 'selection.none' : 'selection.all')}
        onPress={() => (isAllSelected ? selectNone() : selectAll())}
      />
    </View>
  );
}
