import Captions from 'lucide-react-native/icons/captions';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import {SourceCover} from '@features/sourceFile';
import {Button, EmptyState, IconBadge} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {Source} from '@core/corpus';
import {usePushScreen} from '@core/navigation';

export function NoTranscript({source}: {source: Source}) {
  const {tw} = useTheme();
  const {t} = useTranslation('player');
  const pushScreen = usePushScreen();
  const state = source.sentenceCount > 0 ? 'syncingTranscript' : 'noTranscript';
  return (
    <ScrollView style={tw`flex-1`} contentContainerStyle={tw`grow px-4`}>
      <EmptyState
        illustration={
          source.type === 'podcast' && (
            <SourceCover
              source={source}
              width={160}
              fallback={
                <IconBadge icon={Captions} tone="accent" size="large" />
              }
            />
          )
        }
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
      >
        {state === 'noTranscript' && (
          <Button
            variant="outline"
            icon={Captions}
            label={t('addSubtitles')}
            onPress={() => pushScreen('Subtitles', {sourceId: source.id})}
          />
        )}
      </EmptyState>
    </ScrollView>
  );
}
