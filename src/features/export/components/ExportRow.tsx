import {useNavigation} from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@ui/components';

export function ExportRow() {
  const {t} = useTranslation('export');
  const navigation = useNavigation();
  return (
    <ListRow
      testID="export-row"
      role="button"
      icon={Share}
      tone="yellow"
      label={t('title')}
      value={t('formatSummary')}
      onPress={() => navigation.navigate('Export', {})}
    />
  );
}
