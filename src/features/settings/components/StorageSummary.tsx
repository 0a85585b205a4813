import Signal from 'lucide-react-native/icons/signal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatFileSize} from '@features/sourceFile';
import {Card, ListGroup, ProgressBar, SwitchRow, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import {useSetting} from '@core/services';
import {LARGE_FILE_BYTES} from '@core/sourceFiles';

import {useUpdateDeviceSettings} from '../logic/mutations';
import {DictionaryStorageRow} from './DictionaryStorageRow';
import {SpeechModelRow} from './SpeechModelRow';

/** Keeps the bar's fill visible when little storage is used. */
const MIN_USED_RATIO = 0.02;

interface Props {
  usedBytes: number;
  freeBytes: number;
}

export function StorageSummary({usedBytes, freeBytes}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('settings');
  const isMobileDataAllowed = useSetting('uploadsOnMobileData');
  const {mutate: updateSettings} = useUpdateDeviceSettings();
  const usedRatio =
    usedBytes > 0
      ? Math.max(usedBytes / (usedBytes + freeBytes), MIN_USED_RATIO)
      : 0;
  return (
    <View style={tw`gap-4 pb-4`}>
      <Card contentStyle={tw`gap-1 bg-brand`}>
        <Text variant="captionStrong" color="on-brand-muted">
          {t('storage.used')}
        </Text>
        <Text testID="storage-used" variant="title" color="on-brand">
          {formatFileSize(usedBytes)}
        </Text>
        <ProgressBar
          progress={usedRatio}
          label={t('storage.used')}
          color="yellow"
          style={tw`my-1 bg-on-brand/25`}
        />
        <Text variant="caption" color="on-brand">
          {t('storage.free', {size: formatFileSize(freeBytes)})}
        </Text>
      </Card>
      <ListGroup>
        <SwitchRow
          icon={Signal}
          tone="accent"
          label={t('storage.mobileData')}
          description={t(
            isMobileDataAllowed
              ? 'storage.mobileDataOn'
              : 'storage.mobileDataOff',
            {megabytes: LARGE_FILE_BYTES / 1024 ** 2},
          )}
          isOn={isMobileDataAllowed}
          onChange={uploadsOnMobileData =>
            updateSettings({uploadsOnMobileData})
          }
        />
      </ListGroup>
      <DictionaryStorageRow />
      <SpeechModelRow />
    </View>
  );
}
