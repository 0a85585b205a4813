import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '@ui/components';
import {useInterfaceLanguage} from '@core/i18n';
import {useSetting} from '@core/services';

import {useNotificationPermission} from '../logic/permission';
import {formatReminderTime} from '../logic/reminderTime';
import {ReminderSheet} from './ReminderSheet';

export function ReminderRow({onChange}: {onChange(time: string | null): void}) {
  const {t} = useTranslation('reminder');
  const language = useInterfaceLanguage();
  const time = useSetting('reminderTime');
  const {data: permission = 'granted'} = useNotificationPermission(
    time !== null,
  );
  const missingPermission =
    time !== null && permission !== 'granted' ? permission : null;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        testID="reminder-row"
        label={t('title')}
        icon={missingPermission ? BellOff : Bell}
        tone={missingPermission ? 'coral' : 'accent'}
        value={time === null ? t('off') : formatReminderTime(time, language)}
        description={missingPermission ? t('permission.missing') : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReminderSheet
          time={time}
          missingPermission={missingPermission}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
