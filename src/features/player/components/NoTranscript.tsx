import Captions from 'lucide-react-native/icons/captions';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {SourceCover} from '@features/sourceFile';
import {TranscriptionPrompt} from '@features/transcription';
import {Button, EmptyState, IconBadge} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';
import {usePushScreen} from '@core/navigation';

export function NoTranscript({source}: {source: Source}) {
  const {tw} = useTheme();
  const {t} = useTranslation('player');
  const pushScreen = usePushScreen();
  const illustration = source.type === 'podcast' && (
    <SourceCover
      source={source}
      width={160}
      fallback={<IconBadge icon={Captions} tone="accent" size="large" />}
    />
  );
  return (
    <ScrollView style={tw`flex-1`} contentContainerStyle={tw`grow px-4`}>
      {source.sentenceCount > 0 ? (
        <EmptyState
          illustration={illustration}
          title={t('syncingTranscript.title')}
          message={t('syncingTranscript.message')}
        />
      ) : (
        <TranscriptionPrompt source={source} illustration={illustration}>
          <Button
            variant="outline"
            icon={Captions}
            label={t('addSubtitles')}
            onPress={() => pushScreen('Subtitles', {sourceId: source.id})}
          />
        </TranscriptionPrompt>
      )}
    </ScrollView>
  );
}
