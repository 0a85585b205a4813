import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';

import {Button, ErrorText, Icon, Text} from '@ui/components';
import {useTheme} from '@ui/theme';

import type {CurrentFile} from '../logic/useImportFiles';

interface ProgressProps extends CurrentFile {
  onCancel(): void;
}

export function FileProgress({
  fileName,
  fileNumber,
  fileCount,
  percent,
  onCancel,
}: ProgressProps) {
  const {tw, colors} = useTheme();
  const {t} = useTranslation(['import', 'common']);
  return (
    <View
      style={tw`flex-row items-center gap-3 rounded-md bg-accent-soft py-2 pl-4 pr-1`}
    >
      <ActivityIndicator aria-label={t('readingFile')} color={colors.primary} />
      <View style={tw`flex-1`}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {fileName}
        </Text>
        <Text variant="caption" color="text-secondary">
          {fileCount > 1
            ? t('readingFiles', {fileNumber, fileCount})
            : t('readingFile')}
          {percent !== null && ` ${percent}%`}
        </Text>
      </View>
      <Button variant="text" label={t('common:cancel')} onPress={onCancel} />
    </View>
  );
}

interface ErrorProps {
  fileName?: string;
  message: string;
}

export function FileError({fileName, message}: ErrorProps) {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  return (
    <View style={tw`flex-row gap-2 rounded-md bg-coral-soft p-3.5`}>
      <Icon icon={CircleAlert} color="coral-text" />
      <View style={tw`flex-1 gap-0.5`}>
        {fileName !== undefined && (
          <Text
            variant="label"
            color="coral-text"
            numberOfLines={2}
            style={tw`px-1`}
          >
            {t('fileFailed', {fileName})}
          </Text>
        )}
        <ErrorText message={message} />
      </View>
    </View>
  );
}
