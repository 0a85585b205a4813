import {useNavigation} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@ui/components';

export function AboutRow() {
  const {t} = useTranslation('about');
  const navigation = useNavigation();
  return (
    <ListRow
      testID="about-row"
      role="button"
      icon={Info}
      label={t('title')}
      onPress={() => navigation.navigate('About')}
    />
  );
}
