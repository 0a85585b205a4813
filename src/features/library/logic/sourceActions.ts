import {useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {CorpusError, isMediaSource, type SourceSummary} from '@core/corpus';
import {useOpenSource} from '@core/navigation';
import {useAccount} from '@core/services';

export function useSourceNavigation({
  id: sourceId,
  type,
  isReadable,
}: SourceSummary) {
  const {t} = useTranslation('library');
  const navigation = useNavigation();
  const openSource = useOpenSource();
  return {
    // A PDF shows its pages, and media plays, without Sentences.
    openContent: () =>
      isReadable || type === 'pdf' || isMediaSource({type})
        ? openSource(type, {sourceId})
        : showSnackbar({message: t('source.notReadable')}),
    openPhrases: () =>
      navigation.navigate(
        'Tabs',
        {screen: 'Phrases', params: {sourceId}},
        {pop: true},
      ),
    openDetail: () => navigation.navigate('SourceDetail', {sourceId}),
  };
}

export function useRetrySource() {
  const {t} = useTranslation(['library', 'common']);
  const {importer} = useAccount();
  return useMutation({
    mutationFn: (sourceId: string) => importer.retrySource(sourceId),
    meta: {isErrorHandled: true},
    onError(error) {
      const isInputMissing =
        error instanceof CorpusError && error.code === 'inputMissing';
      showSnackbar({
        message: t(
          isInputMissing ? 'source.inputMissing' : 'common:saveFailed',
        ),
      });
    },
  });
}
