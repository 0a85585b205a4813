import Link from 'lucide-react-native/icons/link';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatFileSize} from '@features/sourceFile';
import {Icon, ProgressBar, RoundButton, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {getLinkHost, type LinkProgress} from '@core/links';

interface Props {
  url: string;
  isImporting: boolean;
  hasFailed: boolean;
  /** Null until the host answers. */
  progress: LinkProgress | null;
  onDismiss(): void;
}

export function LinkCard({
  url,
  isImporting,
  hasFailed,
  progress,
  onDismiss,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['import', 'common']);
  const status = progress?.receivedBytes
    ? t('link.downloading', {size: formatFileSize(progress.receivedBytes)})
    : t('link.connecting');
  return (
    <View
      testID="link-card"
      style={tw`flex-row items-center gap-3 rounded-md bg-accent-soft py-3 pl-4 pr-1`}
    >
      <Icon icon={Link} color="primary" />
      <View style={tw`flex-1`}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="head">
          {getLinkHost(url)}
        </Text>
        <Text variant="caption" color="text-secondary">
          {isImporting ? status : t(hasFailed ? 'link.failed' : 'link.hint')}
        </Text>
        {isImporting && progress !== null && progress.totalBytes !== null && (
          <ProgressBar
            progress={progress.receivedBytes / progress.totalBytes}
            label={t('common:loading')}
            style={tw`mt-2 bg-surface`}
          />
        )}
      </View>
      <RoundButton
        icon={X}
        label={t('link.asText')}
        iconColor="text-secondary"
        onPress={() => onDismiss()}
      />
    </View>
  );
}
