import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl} from 'react-native';

import {
  Button,
  ListRow,
  Notice,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
} from '@ui/components';
import type {Dictionary} from '@core/dictionaries';
import type {ScreenProps} from '@core/navigation';

import {CoreDictionaryRow} from '../components/CoreDictionaryRow';
import {DeleteDialog} from '../components/DeleteDialog';
import {OfferedRow} from '../components/OfferedRow';
import {StoredRow} from '../components/StoredRow';
import {TaskCard} from '../components/TaskCard';
import {TitledGroup} from '../components/TitledGroup';
import {
  useDictionaryLists,
  usePickDictionaryFiles,
} from '../logic/useDictionaries';

const FORMATS = ['mdx', 'starDict', 'csv'] as const;

export function DictionariesScreen({navigation}: ScreenProps<'Dictionaries'>) {
  const {t} = useTranslation(['dictionaries', 'common']);
  const {
    tasks,
    storedDictionaries,
    offeredDictionaries,
    refreshQuery,
    isGuest,
  } = useDictionaryLists();
  const picking = usePickDictionaryFiles();
  const [deletionTarget, setDeletionTarget] = useState<Dictionary | null>(null);
  const orderedIds = storedDictionaries.map(({id}) => id);
  const refreshControl = (
    <RefreshControl
      refreshing={refreshQuery.isRefetching}
      onRefresh={refreshQuery.refetch}
    />
  );

  return (
    <Screen testID="dictionaries-screen">
      <StackHeader title={t('title')} />
      {/* A new key returns to the top, where the tasks appear. */}
      <ScreenScrollView
        key={`${picking.submittedAt}-${tasks.length > 0}`}
        refreshControl={isGuest ? undefined : refreshControl}
      >
        {tasks.map(task => (
          <TaskCard key={task.id} task={task} />
        ))}
        {refreshQuery.isError && (
          <Notice
            icon={CloudOff}
            message={t('refreshFailed')}
            action={{label: t('common:retry'), onPress: refreshQuery.refetch}}
          />
        )}
        <TitledGroup
          title={t('stored.title')}
          hint={t(orderedIds.length > 0 ? 'stored.hint' : 'stored.emptyHint')}
        >
          {storedDictionaries.map(dictionary => (
            <StoredRow
              key={dictionary.id}
              dictionary={dictionary}
              orderedIds={orderedIds}
              onDelete={() => setDeletionTarget(dictionary)}
            />
          ))}
          <CoreDictionaryRow />
        </TitledGroup>
        {offeredDictionaries.length > 0 && (
          <TitledGroup title={t('offered.title')} hint={t('offered.hint')}>
            {offeredDictionaries.map(dictionary => (
              <OfferedRow
                key={dictionary.id}
                dictionary={dictionary}
                onDelete={() => setDeletionTarget(dictionary)}
              />
            ))}
          </TitledGroup>
        )}
        <TitledGroup title={t('formats.title')} hint={t('formats.hint')}>
          {FORMATS.map(format => (
            <ListRow
              key={format}
              label={t(`formats.${format}.name`)}
              description={t(`formats.${format}.description`)}
            />
          ))}
        </TitledGroup>
      </ScreenScrollView>
      <ScreenFooter>
        {isGuest ? (
          <Button
            icon={LogIn}
            label={t('signInToImport')}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Button
            testID="import-dictionary-button"
            icon={Plus}
            label={t('import')}
            isLoading={picking.isPending}
            onPress={() => picking.mutate()}
          />
        )}
      </ScreenFooter>
      {deletionTarget && (
        <DeleteDialog
          dictionary={deletionTarget}
          onClose={() => setDeletionTarget(null)}
        />
      )}
    </Screen>
  );
}
