import {useNavigation} from '@react-navigation/native';
import BookA from 'lucide-react-native/icons/book-a';
import {useTranslation} from 'react-i18next';

import {formatFileSize} from '@features/sourceFile';
import {ListGroup, ListRow} from '@ui/components';

import {useDictionaryUsage} from '../logic/useStorageUsage';

export function DictionaryStorageRow() {
  const {t} = useTranslation('settings');
  const navigation = useNavigation();
  const {dictionaryCount, dictionaryBytes} = useDictionaryUsage();
  if (dictionaryCount === 0) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        testID="dictionary-storage-row"
        role="button"
        icon={BookA}
        label={t('storage.dictionaries', {count: dictionaryCount})}
        value={formatFileSize(dictionaryBytes)}
        onPress={() => navigation.navigate('Dictionaries')}
      />
    </ListGroup>
  );
}
