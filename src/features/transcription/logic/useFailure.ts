import type {TranscriptionModel} from '@phrasetrail/corpus';
import {useTranslation} from 'react-i18next';

import type {TranscriptionErrorCode} from '@core/corpus';

import {useStartTranscription} from './mutations';
import {useAllowance} from './useAllowance';
import {useCloudRequest} from './useTranscriptionState';

/** Returns the texts of a failure and its actions, the most promising first. */
export function useFailure(
  sourceId: string,
  errorCode: TranscriptionErrorCode,
) {
  const {t} = useTranslation(['transcription', 'common']);
  const startTranscription = useStartTranscription();
  const allowance = useAllowance();
  const isCloudFailure = useCloudRequest(sourceId) !== undefined;
  const isOverLimit = errorCode === 'transcriptionLimit';
  const failedModel = isCloudFailure || isOverLimit ? 'cloud' : 'local';

  function listModels(): TranscriptionModel[] {
    if (!allowance) {
      return ['local'];
    }
    return isCloudFailure && !isOverLimit
      ? ['cloud', 'local']
      : ['local', 'cloud'];
  }

  const needsUpgrade = isOverLimit && allowance?.remainingMs !== Infinity;
  const retryKey = needsUpgrade ? 'upgrade' : 'common:retry';
  const minutes = allowance?.remainingMinutes ?? 0;
  return {
    title: t(`failure.${errorCode}.title`, {minutes}),
    message: t(`failure.${errorCode}.message`),
    actions: listModels().map(model => ({
      label: t(model === failedModel ? retryKey : `${model}.switch`),
      onPress: () => startTranscription({sourceIds: [sourceId], model}),
    })),
  };
}
