import {useNavigation} from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {useTranslation} from 'react-i18next';

import {formatFileSize} from '@features/sourceFile';
import {ListRow} from '@ui/components';

import {useDictionaryUsage, useStorageUsage} from '../logic/useStorageUsage';

export function StorageRow() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {data: usage} = useStorageUsage();
  const {dictionaryBytes} = useDictionaryUsage();
  return (
    <ListRow
      testID="storage-row"
      role="button"
      icon={HardDrive}
      label={t('storage.title')}
      value={usage && formatFileSize(usage.usedBytes + dictionaryBytes)}
      onPress={() => navigation.navigate('Storage')}
    />
  );
}
