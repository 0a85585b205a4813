import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';

import {TranscriptionMark} from '@features/transcription';
import {ActionTag, Tag} from '@ui/components';
import type {SourceErrorCode, SourceSummary} from '@core/corpus';
import {isTranscriptionErrorCode} from '@core/transcription';

import {useRetrySource, useSourceNavigation} from '../logic/sourceActions';

const RETRYABLE_CODES: SourceErrorCode[] = [
  'importFailed',
  'parsingFailed',
  'extractionFailed',
  'unknown',
];

export function SourceFailure({source}: {source: SourceSummary}) {
  const {t} = useTranslation(['library', 'common']);
  const retrySource = useRetrySource();
  const {openContent} = useSourceNavigation(source);
  const errorCode = source.errorCode ?? 'unknown';
  if (isTranscriptionErrorCode(errorCode)) {
    return <TranscriptionMark source={source} />;
  }
  const label = t(`failure.${errorCode}`);

  if (errorCode === 'passwordRequired' || errorCode === 'passwordIncorrect') {
    return (
      <ActionTag
        tone="yellow"
        icon={Lock}
        label={label}
        actionLabel={t('source.enterPassword')}
        onPress={openContent}
      />
    );
  }
  if (!RETRYABLE_CODES.includes(errorCode)) {
    return <Tag tone="coral" icon={CircleAlert} label={label} />;
  }
  return (
    <ActionTag
      tone="coral"
      icon={CircleAlert}
      label={label}
      actionLabel={t('common:retry')}
      onPress={() => retrySource.mutate(source.id)}
    />
  );
}
