import {useTranslation} from 'react-i18next';

import {IconBadge, PressableCard, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {ImportFormat} from '../logic/importFormats';

interface Props {
  format: ImportFormat;
  isDisabled: boolean;
  onPress(): void;
}

export function FormatTile({format, isDisabled, onPress}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  return (
    <PressableCard
      disabled={isDisabled}
      style={tw.style('grow basis-2/5', isDisabled && 'opacity-40')}
      contentStyle={tw`p-3.5`}
      onPress={onPress}
    >
      <IconBadge icon={format.icon} tone={format.tone} size="medium" />
      <Text variant="subheading" style={tw`mt-2.5`}>
        {t(`formats.${format.name}.title`)}
      </Text>
      <Text variant="caption" color="text-muted">
        {t(`formats.${format.name}.description`)}
      </Text>
    </PressableCard>
  );
}
