import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {QueryFallback, RoundButton, Screen, TabHeader} from '@ui/components';

import {RefusedPdfDialog} from '../components/RefusedPdfDialog';
import {SourceList} from '../components/SourceList';
import {useLibrary} from '../logic/useLibrary';
import {useRefusedSourcePaywall} from '../logic/useRefusedSourcePaywall';

export function LibraryScreen() {
  const {t} = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const [folderId, setFolderId] = useState<string | null>(null);
  const {library, loadMoreSources} = useLibrary(folderId);
  useRefusedSourcePaywall();

  return (
    <Screen testID="library-screen">
      <TabHeader title={t('common:tabs.Library')}>
        <RoundButton
          testID="settings-button"
          icon={Settings}
          tone="neutral"
          label={t('openSettings')}
          onPress={() => navigation.navigate('Settings')}
        />
        <RoundButton
          testID="import-button"
          icon={Plus}
          tone="primary"
          label={t('openImport')}
          onPress={() =>
            navigation.navigate('Import', {
              folderId: library.data?.selectedFolder?.id ?? null,
            })
          }
        />
      </TabHeader>
      {library.data ? (
        <SourceList
          library={library.data}
          onSelectFolder={setFolderId}
          onEndReached={loadMoreSources}
        />
      ) : (
        <QueryFallback query={library} />
      )}
      <RefusedPdfDialog />
    </Screen>
  );
}
