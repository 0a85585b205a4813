import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import {getImportErrorMessage} from '@features/sourceFile';
import {
  Button,
  ErrorNotice,
  Notice,
  ScreenFooter,
  ScreenScrollView,
} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {TranscriptSummary} from '@core/corpus';
import type {PickedFile} from '@core/platform';

import {useSubtitleFile} from '../logic/useSubtitles';
import {StateMessage} from './StateMessage';
import {TranscriptOverview} from './TranscriptOverview';

interface Props {
  sourceId: string;
  summary: TranscriptSummary;
  incomingFile: PickedFile | undefined;
}

export function SubtitlePicker({sourceId, summary, incomingFile}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcript', {keyPrefix: 'subtitles'});
  const {t: translateImport} = useTranslation('import');
  const navigation = useNavigation();
  const hasTranscript = summary.sentenceCount > 0;
  const {unconfirmedFile, attachedAs, error, isBusy, ...actions} =
    useSubtitleFile(sourceId, hasTranscript, incomingFile);
  const role = unconfirmedFile?.sentenceCount ? 'transcript' : 'translation';
  return (
    <>
      {/* A new key scrolls to the top, where the outcome is. */}
      <ScreenScrollView
        key={error?.message ?? attachedAs}
        contentContainerStyle={tw`pb-4`}
      >
        {error && (
          <ErrorNotice
            message={getImportErrorMessage(translateImport, error)}
          />
        )}
        {attachedAs && (
          <Notice
            icon={CircleCheck}
            tone="accent"
            message={t(`${attachedAs}.done`)}
          />
        )}
        {hasTranscript ? (
          <TranscriptOverview summary={summary} />
        ) : (
          <StateMessage state="noTranscript" />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {attachedAs && (
          <Button
            testID="subtitles-done-button"
            label={t('finish')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Button
          testID="pick-subtitles-button"
          variant={attachedAs ? 'text' : 'primary'}
          label={t(hasTranscript ? 'pickAnother' : 'pick')}
          isLoading={isBusy}
          onPress={actions.pickFile}
        />
      </ScreenFooter>
      {unconfirmedFile && (
        <Dialog
          title={t(`${role}.title`)}
          message={t(`${role}.message`, {
            fileName: unconfirmedFile.fileName,
            count: unconfirmedFile.sentenceCount,
          })}
          confirmLabel={t(`${role}.confirm`)}
          onConfirm={() => actions.attachFile(unconfirmedFile)}
          onCancel={actions.discardFile}
        />
      )}
    </>
  );
}
