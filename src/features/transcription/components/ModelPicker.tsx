import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {Button, Text} from '@ui/components';
import {Sheet, useCloseSheet} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import {usePushScreen} from '@core/navigation';
import {useSetting} from '@core/services';

import {closeModelPicker, modelPickerStore} from '../logic/modelPicker';
import {useStartTranscription} from '../logic/mutations';
import {sumDurationsMs, useAllowance} from '../logic/useAllowance';
import {ModelOptions} from './ModelOptions';

function ModelPicker({sources}: {sources: SourceSummary[]}) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcription');
  const closeSheet = useCloseSheet();
  const pushScreen = usePushScreen();
  const startTranscription = useStartTranscription();
  const defaultModel = useSetting('transcriptionModel');
  const allowance = useAllowance();
  const durationMs = sumDurationsMs(sources);
  const [model, setModel] = useState(
    durationMs < (allowance?.remainingMs ?? 0) ? defaultModel : 'local',
  );
  const needsSignIn = model === 'cloud' && !allowance;

  function submitChoice(): void {
    if (needsSignIn) {
      pushScreen('SignIn', undefined);
    } else {
      startTranscription({sourceIds: sources.map(({id}) => id), model});
    }
  }

  return (
    <View testID="model-picker" style={tw`-mt-2 gap-3`}>
      <Text color="text-secondary" numberOfLines={2}>
        {sources.length > 1
          ? t('picker.sourceCount', {count: sources.length})
          : sources[0]?.title}
      </Text>
      <ModelOptions
        durationMs={durationMs}
        selectedModel={model}
        onSelect={setModel}
      />
      {sources.some(({sentenceCount}) => sentenceCount > 0) && (
        <Text variant="caption" color="text-muted">
          {t('picker.replacement')}
        </Text>
      )}
      <View>
        <Button
          testID="start-transcription-button"
          label={t(needsSignIn ? 'picker.signIn' : 'picker.start')}
          onPress={() => closeSheet(submitChoice)}
        />
        <Button
          testID="transcribe-later-button"
          variant="text"
          label={t('picker.later')}
          onPress={() => closeSheet()}
        />
      </View>
    </View>
  );
}

/** Shows the picker above whichever screen is open. */
export function ModelPickerHost() {
  const {t} = useTranslation('transcription');
  const {sources} = useStore(modelPickerStore);
  // The next account must not see this one's Sources.
  useEffect(() => closeModelPicker, []);
  return (
    sources.length > 0 && (
      <Sheet title={t('picker.title')} onClose={closeModelPicker}>
        <ModelPicker sources={sources} />
      </Sheet>
    )
  );
}
