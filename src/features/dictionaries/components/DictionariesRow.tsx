import {useNavigation} from '@react-navigation/native';
import BookA from 'lucide-react-native/icons/book-a';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@ui/components';

import {useEnabledDictionaries} from '../logic/articles';
import {useCoreDictionary} from '../logic/useCoreDictionary';

/** The row of Settings. It shows the built-in dictionary's state until one is imported. */
export function DictionariesRow() {
  const {t} = useTranslation('dictionaries');
  const navigation = useNavigation();
  const {state, label} = useCoreDictionary();
  const count = useEnabledDictionaries().length;
  const coreLabel = state.status === 'ready' ? t('core.label') : label;
  return (
    <ListRow
      testID="dictionaries-row"
      role="button"
      icon={BookA}
      tone={state.status === 'failed' ? 'coral' : 'yellow'}
      label={t('title')}
      value={count > 0 ? t('enabledCount', {count}) : coreLabel}
      onPress={() => navigation.navigate('Dictionaries')}
    />
  );
}
