import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  QueryFallback,
  ScreenScrollView,
} from '@ui/components';

import {useInitialLemma} from '../logic/queries';

interface Props {
  onSelect(lemma: string): void;
  onSearch(): void;
}

/** Selects the first center, or shows the empty state until the corpus has one. */
export function InitialCenter({onSelect, onSearch}: Props) {
  const {t} = useTranslation(['network', 'common']);
  const navigation = useNavigation();
  const query = useInitialLemma();
  const lemma = query.data;
  useEffect(() => {
    if (lemma) {
      onSelect(lemma);
    }
  }, [lemma, onSelect]);

  if (lemma !== null) {
    return <QueryFallback query={query} />;
  }
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<IconBadge icon={Waypoints} tone="accent" size="large" />}
        title={t('empty.title')}
        message={t('empty.message')}
      >
        <Button icon={Search} label={t('empty.search')} onPress={onSearch} />
        <Button
          variant="secondary"
          icon={Plus}
          label={t('common:importMaterial')}
          onPress={() => navigation.navigate('Import', {folderId: null})}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
