import Share from 'lucide-react-native/icons/share';
import {useTranslation} from 'react-i18next';

import {
  Button,
  EmptyState,
  IconBadge,
  QueryFallback,
  Screen,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import type {ScreenProps} from '@core/navigation';

import {ExportForm} from '../components/ExportForm';
import {useScopes} from '../logic/useScopes';

export function ExportScreen({route, navigation}: ScreenProps<'Export'>) {
  const {t} = useTranslation(['export', 'common']);
  const query = useScopes(route.key, route.params);
  const scopes = query.data;
  return (
    <Screen testID="export-screen">
      <StackHeader title={t('title')} />
      {!scopes && <QueryFallback query={query} />}
      {scopes?.[0] && (
        <ExportForm
          scopes={scopes}
          defaultScope={scopes[0]}
          initialSortMode={route.params.sortMode}
        />
      )}
      {scopes?.length === 0 && (
        <ScreenScrollView>
          <EmptyState
            illustration={<IconBadge icon={Share} tone="yellow" size="large" />}
            title={t('empty.title')}
            message={t('empty.message')}
          >
            <Button
              label={t('common:importMaterial')}
              onPress={() => navigation.navigate('Import', {folderId: null})}
            />
          </EmptyState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
