import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {
  Button,
  ListGroup,
  ListRow,
  Notice,
  SwitchRow,
  Text,
} from '@ui/components';
import {Sheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {useInterfaceLanguage} from '@core/i18n';
import {useServices} from '@core/services';

import {usePermissionRequest} from '../logic/permission';
import {
  DEFAULT_REMINDER_TIME,
  formatReminderTime,
  parseReminderTime,
  serializeReminderTime,
} from '../logic/reminderTime';

function TimeRow({
  time,
  onChange,
}: {
  time: string;
  onChange(time: string): void;
}) {
  const {tw} = useTheme();
  const {t} = useTranslation('reminder');
  const {TimePicker} = useServices().platform;
  const language = useInterfaceLanguage();
  return (
    <ListRow
      icon={Clock}
      tone="yellow"
      label={t('time')}
      accessory={
        <TimePicker
          date={parseReminderTime(time, Date.now())}
          label={t('time')}
          locale={language}
          onChange={date => onChange(serializeReminderTime(date))}
          renderButton={openPicker => (
            <Button
              variant="secondary"
              label={formatReminderTime(time, language)}
              accessibilityHint={t('changeTime')}
              style={tw`-my-1 min-h-12`}
              onPress={openPicker}
            />
          )}
        />
      }
    />
  );
}

interface Props {
  time: string | null;
  /** Set while the reminder is on and the permission is not granted. */
  missingPermission: 'denied' | 'undetermined' | null;
  onChange(time: string | null): void;
  onClose(): void;
}

export function ReminderSheet({
  time,
  missingPermission,
  onChange,
  onClose,
}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation(['reminder', 'common']);
  const permissionRequest = usePermissionRequest();
  const [previousTime, setPreviousTime] = useState(DEFAULT_REMINDER_TIME);

  function enableReminder(newTime: string): void {
    onChange(newTime);
    permissionRequest.mutate();
  }

  function toggleReminder(): void {
    if (time === null) {
      enableReminder(previousTime);
    } else {
      setPreviousTime(time);
      onChange(null);
    }
  }

  const permissionActions = {
    denied: {
      label: t('common:openSystemSettings'),
      onPress: () => Linking.openSettings(),
    },
    undetermined: {
      label: t('permission.allow'),
      onPress: () => permissionRequest.mutate(),
    },
  };
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <ListGroup>
        <SwitchRow
          icon={Bell}
          tone="accent"
          label={t('enable')}
          isOn={time !== null}
          onChange={toggleReminder}
        />
        <TimeRow
          time={time ?? previousTime}
          onChange={time === null ? enableReminder : onChange}
        />
      </ListGroup>
      {missingPermission && !permissionRequest.isPending ? (
        <>
          <Notice
            icon={BellOff}
            message={t(`permission.${missingPermission}`)}
          />
          <Button {...permissionActions[missingPermission]} />
        </>
      ) : (
        <Text variant="caption" color="text-muted" style={tw`px-1`}>
          {t('description')}
        </Text>
      )}
    </Sheet>
  );
}
