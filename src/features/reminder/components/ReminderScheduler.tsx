import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {useServices, useSetting} from '@core/services';

import {useNotificationPermission} from '../logic/permission';
import {createScheduleUpdater} from '../logic/scheduling';

/**
 * Schedules the reminder again at each start and each return to the app,
 * because vendors' systems drop alarms and the time zone can change.
 */
export function ReminderScheduler({hasAccount}: {hasAccount: boolean}) {
  const {t} = useTranslation('reminder');
  const {reminders} = useServices().platform;
  const reminderTime = useSetting('reminderTime');
  const time = hasAccount ? reminderTime : null;
  const {dataUpdatedAt: permissionCheckedAt} = useNotificationPermission(
    time !== null,
  );
  const [updateSchedule] = useState(() =>
    createScheduleUpdater(reminders, () => Date.now()),
  );

  useEffect(() => {
    updateSchedule(time, {
      title: t('notification.title'),
      body: t('notification.body'),
      channelName: t('title'),
    }).catch(() => showSnackbar({message: t('schedulingFailed')}));
  }, [permissionCheckedAt, t, time, updateSchedule]);

  return null;
}
