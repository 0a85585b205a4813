import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Tag} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary, TranscriptionErrorCode} from '@core/corpus';
import {getTranscriptionError} from '@core/transcription';

import {useCancelTranscription} from '../logic/mutations';
import {useFailure} from '../logic/useFailure';
import {ProgressRow} from './ProgressRow';

interface FailureProps {
  sourceId: string;
  errorCode: TranscriptionErrorCode;
}

function FailureMark({sourceId, errorCode}: FailureProps) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcription');
  const {title, actions} = useFailure(sourceId, errorCode);
  const dismissal = {
    label: t('dismiss'),
    onPress: useCancelTranscription(sourceId),
  };
  return (
    <View testID="transcription-failure" style={tw`w-full items-start`}>
      <Tag tone="coral" icon={CircleAlert} label={title} />
      <View style={tw`-mx-2 -mb-3 flex-row flex-wrap self-stretch`}>
        {[...actions, dismissal].map(action => (
          <Button
            key={action.label}
            {...action}
            variant="text"
            style={tw`min-w-12 max-w-full px-2`}
          />
        ))}
      </View>
    </View>
  );
}

/** The progress or the failure of a Source for which `hasTranscriptionMark` holds. */
export function TranscriptionMark({source}: {source: SourceSummary}) {
  const errorCode = getTranscriptionError(source);
  return errorCode ? (
    <FailureMark sourceId={source.id} errorCode={errorCode} />
  ) : (
    <ProgressRow source={source} />
  );
}
