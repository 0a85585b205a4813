import AudioLines from 'lucide-react-native/icons/audio-lines';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Notice} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {SourceSummary} from '@core/corpus';
import {canTranscribe} from '@core/transcription';

import {openModelPicker} from '../logic/modelPicker';
import {useStartTranscription} from '../logic/mutations';
import {
  hasTranscriptionMark,
  useIsTranscriptPartial,
} from '../logic/useTranscriptionState';
import {TranscriptionMark} from './TranscriptionMark';

/** The state of the transcription of a Source that already shows Sentences. */
export function TranscriptionBanner({source}: {source: SourceSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcription');
  const startTranscription = useStartTranscription();
  const isPartial = useIsTranscriptPartial(source.id);
  if (hasTranscriptionMark(source)) {
    return (
      <View style={tw`border-b border-divider px-4 py-3`}>
        <TranscriptionMark source={source} />
      </View>
    );
  }
  if (source.areTimingsStale && canTranscribe(source)) {
    return (
      <Button
        variant="text"
        icon={AudioLines}
        label={t('transcribeAgain')}
        style={tw`-mt-2`}
        onPress={() => openModelPicker(source)}
      />
    );
  }
  return (
    isPartial && (
      <View style={tw`p-2`}>
        <Notice
          icon={AudioLines}
          tone="accent"
          message={t('partial.message')}
          action={{
            label: t('partial.continue'),
            onPress: () =>
              startTranscription({sourceIds: [source.id], model: 'local'}),
          }}
        />
      </View>
    )
  );
}
