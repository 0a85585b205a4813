import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Quote from 'lucide-react-native/icons/quote';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  TrailIllustration,
} from '@ui/components';

import {useFirstCardStep} from '../logic/queries';
import {DownloadNotice} from './DownloadNotice';

export function NoCardsState() {
  const {t} = useTranslation(['review', 'common']);
  const navigation = useNavigation();
  const {data: step, isError, refetch} = useFirstCardStep();
  if (!step) {
    return isError ? <ErrorState onRetry={refetch} /> : <LoadingState />;
  }

  const buttons = {
    import: {
      label: t('common:importMaterial'),
      icon: Plus,
      onPress: () => navigation.navigate('Import', {folderId: null}),
    },
    read: {
      label: t('empty.openLibrary'),
      icon: BookOpen,
      onPress: () => navigation.navigate('Tabs', {screen: 'Library'}),
    },
    save: {
      label: t('empty.openPhrases'),
      icon: Quote,
      onPress: () => navigation.navigate('Tabs', {screen: 'Phrases'}),
    },
  };
  return (
    <EmptyState
      illustration={<TrailIllustration />}
      title={t('empty.title')}
      message={t(`empty.${step}`)}
    >
      <Button {...buttons[step]} />
      <DownloadNotice />
    </EmptyState>
  );
}
