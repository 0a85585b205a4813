import {useTranslation} from 'react-i18next';

import {
  QueryFallback,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import type {ScreenProps} from '@core/navigation';
import {useSharedFiles} from '@core/services';

import {StateMessage} from '../components/StateMessage';
import {SubtitlePicker} from '../components/SubtitlePicker';
import {useTranscriptSummary} from '../logic/useSubtitles';

export function SubtitlesScreen({route}: ScreenProps<'Subtitles'>) {
  const {t} = useTranslation('transcript');
  const {sourceId, filesHandle} = route.params;
  const file = useSharedFiles(filesHandle)?.[0];
  const query = useTranscriptSummary(sourceId);
  const summary = query.data;
  return (
    <Screen testID="subtitles-screen">
      <StackHeader title={t('subtitles.title')} />
      {summary === undefined && <QueryFallback query={query} />}
      {summary === null && (
        <ScreenScrollView>
          <StateMessage state="missingSource" />
        </ScreenScrollView>
      )}
      {summary && (
        <SubtitlePicker
          sourceId={sourceId}
          summary={summary}
          incomingFile={file}
        />
      )}
    </Screen>
  );
}
