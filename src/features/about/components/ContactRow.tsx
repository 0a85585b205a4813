import Mail from 'lucide-react-native/icons/mail';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@ui/components';
import {useServices} from '@core/services';

import {useOpenLink} from '../logic/useOpenLink';

export function ContactRow() {
  const {t} = useTranslation('about');
  const {email} = useServices().platform.operator;
  const openLink = useOpenLink();
  return (
    <ListRow
      role="link"
      icon={Mail}
      tone="coral"
      label={t('contact')}
      description={email}
      onPress={() => openLink(`mailto:${email}`)}
    />
  );
}
