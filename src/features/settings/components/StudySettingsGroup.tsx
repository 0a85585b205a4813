import {
  DEFAULT_LEVEL,
  EXPLANATION_LANGUAGES,
  LEVELS,
} from '@phrasetrail/corpus';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import Speech from 'lucide-react-native/icons/speech';
import Volume2 from 'lucide-react-native/icons/volume-2';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {ReminderRow} from '@features/reminder';
import {ListGroup, ListRow, SwitchRow} from '@ui/components';
import type {Voice} from '@core/platform';
import {useServices} from '@core/services';

import {useUpdateStudySettings} from '../logic/mutations';
import {useVoiceSample} from '../logic/useVoiceSample';
import {ChoiceRow} from './ChoiceRow';
import {DailyLimitDialog} from './DailyLimitDialog';

const VOICES: readonly Voice[] = ['en-US', 'en-GB'];

export function StudySettingsGroup() {
  const {t} = useTranslation('settings');
  const values = useStore(useServices().settings.store);
  const {mutate: updateSettings} = useUpdateStudySettings();
  const speakSample = useVoiceSample();
  const [isEditingLimit, setIsEditingLimit] = useState(false);
  return (
    <>
      <ListGroup>
        <ChoiceRow
          label={t('level.label')}
          icon={GraduationCap}
          tone="accent"
          values={LEVELS}
          selectedValue={values.level ?? DEFAULT_LEVEL}
          getLabel={level => t(`level.names.${level}`)}
          onSelect={level => updateSettings({level})}
        />
        <ChoiceRow
          label={t('explanationLang.label')}
          icon={Languages}
          tone="accent"
          values={EXPLANATION_LANGUAGES}
          selectedValue={values.explanationLang}
          getLabel={language => t(`explanationLang.${language}`)}
          onSelect={explanationLang => updateSettings({explanationLang})}
        />
        <SwitchRow
          label={t('autoPronounce')}
          icon={Volume2}
          tone="accent"
          isOn={values.autoPronounce}
          onChange={autoPronounce => updateSettings({autoPronounce})}
        />
        <ChoiceRow
          label={t('voice.label')}
          icon={Speech}
          tone="accent"
          values={VOICES}
          selectedValue={values.voice}
          getLabel={voice => t(`voice.${voice}`)}
          onSelect={voice => updateSettings({voice}, {onSuccess: speakSample})}
        />
        <ListRow
          label={t('dailyNewLimit.label')}
          icon={Layers}
          tone="accent"
          value={String(values.dailyNewLimit)}
          onPress={() => setIsEditingLimit(true)}
        />
        <ReminderRow
          onChange={reminderTime => updateSettings({reminderTime})}
        />
      </ListGroup>
      {isEditingLimit && (
        <DailyLimitDialog
          initialLimit={values.dailyNewLimit}
          onSave={dailyNewLimit => updateSettings({dailyNewLimit})}
          onClose={() => setIsEditingLimit(false)}
        />
      )}
    </>
  );
}
