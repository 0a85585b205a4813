import {useMutation} from '@tanstack/react-query';
import Highlighter from 'lucide-react-native/icons/highlighter';
import {useTranslation} from 'react-i18next';

import {SwitchRow} from '@ui/components';
import {useServices, useSetting} from '@core/services';

/** Shows or hides the marks of Phrases, in both the Reader and the Player. */
export function MarksSwitchRow() {
  const {t} = useTranslation();
  const {settings} = useServices();
  const isOn = useSetting('showsMarks');
  const {mutate: updateSettings} = useMutation({mutationFn: settings.update});
  return (
    <SwitchRow
      icon={Highlighter}
      label={t('showMarks')}
      isOn={isOn}
      onChange={showsMarks => updateSettings({showsMarks})}
    />
  );
}
