import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  QueryFallback,
  ScreenScrollView,
} from '@ui/components';

import type {usePhrase} from '../logic/usePhrase';

/** The body of a screen whose Phrase is loading, unreadable or deleted. */
export function MissingPhrase({query}: {query: ReturnType<typeof usePhrase>}) {
  const {t} = useTranslation('phrases');
  const navigation = useNavigation();
  if (query.data === undefined) {
    return <QueryFallback query={query} />;
  }
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<IconBadge icon={Trash} size="large" />}
        title={t('missing.title')}
        message={t('missing.message')}
      >
        <Button
          variant="secondary"
          label={t('missing.goBack')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
