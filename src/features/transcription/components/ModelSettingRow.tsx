import type {TranscriptionModel} from '@phrasetrail/corpus';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow, Text} from '@ui/components';
import {Sheet, useCloseSheet} from '@ui/overlays';
import {useSetting} from '@core/services';

import {ModelOptions} from './ModelOptions';

interface Props {
  onSelect(model: TranscriptionModel): void;
}

function DefaultModelOptions({onSelect}: Props) {
  const closeSheet = useCloseSheet();
  return (
    <ModelOptions
      selectedModel={useSetting('transcriptionModel')}
      onSelect={model => {
        onSelect(model);
        closeSheet();
      }}
    />
  );
}

export function ModelSettingRow({onSelect}: Props) {
  const {t} = useTranslation('transcription');
  const model = useSetting('transcriptionModel');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        testID="transcription-model-row"
        label={t('setting.label')}
        icon={AudioLines}
        tone="yellow"
        value={t(`${model}.name`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('setting.label')} onClose={() => setIsOpen(false)}>
          <DefaultModelOptions onSelect={onSelect} />
          <Text variant="caption" color="text-muted">
            {t('setting.hint')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
