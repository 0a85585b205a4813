import AudioLines from 'lucide-react-native/icons/audio-lines';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, EmptyState} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary, TranscriptionErrorCode} from '@core/corpus';
import {canTranscribe, getTranscriptionError} from '@core/transcription';

import {openModelPicker} from '../logic/modelPicker';
import {useFailure} from '../logic/useFailure';
import {useTranscriptionProgress} from '../logic/useTranscriptionState';
import {ProgressRow} from './ProgressRow';

type Props = PropsWithChildren<{
  source: SourceSummary;
  illustration: ReactNode;
}>;

function RunningPrompt({source, illustration}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcription');
  const {model, phase} = useTranscriptionProgress(source);

  function getMessageKey() {
    if (phase === 'needsConnection') {
      return phase;
    }
    if (model === 'cloud' && !source.isFileUploaded) {
      return 'uploading';
    }
    return model ?? 'otherDevice';
  }

  return (
    <EmptyState
      illustration={illustration}
      title={t(
        phase === 'transcribing' ? 'running.title' : 'running.preparing',
      )}
      message={t(`running.${getMessageKey()}`)}
    >
      <View style={tw`rounded-lg border border-divider bg-surface p-4`}>
        <ProgressRow source={source} />
      </View>
    </EmptyState>
  );
}

function FailurePrompt({
  source,
  illustration,
  errorCode,
}: Props & {errorCode: TranscriptionErrorCode}) {
  const {title, message, actions} = useFailure(source.id, errorCode);
  return (
    <EmptyState illustration={illustration} title={title} message={message}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          {...action}
          variant={index === 0 ? 'primary' : 'outline'}
        />
      ))}
    </EmptyState>
  );
}

/** Fills the place of a missing transcript. `children` are the other ways to get one. */
export function TranscriptionPrompt(props: Props) {
  const {source, illustration, children} = props;
  const {t} = useTranslation('transcription');
  const errorCode = getTranscriptionError(source);
  if (errorCode) {
    return <FailurePrompt {...props} errorCode={errorCode} />;
  }
  if (source.status === 'transcribing') {
    return <RunningPrompt {...props} />;
  }
  return (
    <EmptyState
      illustration={illustration}
      title={t('empty.title')}
      message={t(canTranscribe(source) ? 'empty.message' : 'empty.stream')}
    >
      {canTranscribe(source) && (
        <Button
          testID="transcribe-button"
          icon={AudioLines}
          label={t('transcribe')}
          onPress={() => openModelPicker(source)}
        />
      )}
      {children}
    </EmptyState>
  );
}
