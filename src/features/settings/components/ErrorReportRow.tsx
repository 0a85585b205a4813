import Bug from 'lucide-react-native/icons/bug';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@ui/components';
import {useSetting} from '@core/services';

import {useUpdateDeviceSettings} from '../logic/mutations';

export function ErrorReportRow() {
  const {t} = useTranslation('settings');
  const isOn = useSetting('sendsErrorReports');
  const {mutate: updateSettings} = useUpdateDeviceSettings();
  return (
    <SwitchRow
      icon={Bug}
      label={t('errorReports.label')}
      description={t('errorReports.description')}
      isOn={isOn}
      onChange={sendsErrorReports => updateSettings({sendsErrorReports})}
    />
  );
}
