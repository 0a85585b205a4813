import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Waypoints from 'lucide-react-native/icons/waypoints';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton, Screen, TabHeader} from '@ui/components';
import {useBackAction} from '@core/navigation';
import {useIsMember} from '@core/services';

import {CenterSearch} from '../components/CenterSearch';
import {InitialCenter} from '../components/InitialCenter';
import {LockedPreview} from '../components/LockedPreview';
import {NetworkView} from '../components/NetworkView';
import {
  type NetworkScreenProps,
  useCenterHistory,
} from '../logic/useCenterHistory';

export function NetworkScreen(props: NetworkScreenProps) {
  const {t} = useTranslation(['network', 'common']);
  const isMember = useIsMember();
  const {lemma, previousLemma, ...history} = useCenterHistory(props);
  const [isList, setIsList] = useState(false);
  const [isSearching, setIsSearching] = useState(false);
  const openSearch = () => setIsSearching(true);
  const closeSearch = () => setIsSearching(false);
  useBackAction(
    isMember && (isSearching || previousLemma !== undefined),
    isSearching ? closeSearch : history.popCenter,
  );

  if (!isMember) {
    return (
      <Screen testID="network-screen">
        <TabHeader title={t('title')} />
        <LockedPreview />
      </Screen>
    );
  }
  if (isSearching) {
    return (
      <Screen testID="network-screen">
        <TabHeader title={t('title')}>
          <RoundButton
            icon={X}
            tone="neutral"
            label={t('common:close')}
            onPress={closeSearch}
          />
        </TabHeader>
        <CenterSearch
          onSelect={nextLemma => {
            history.pushCenter(nextLemma);
            closeSearch();
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen testID="network-screen">
      <TabHeader title={t('title')}>
        {previousLemma !== undefined && (
          <RoundButton
            icon={Undo2}
            tone="neutral"
            label={t('returnTo', {lemma: previousLemma})}
            onPress={history.popCenter}
          />
        )}
        {lemma !== undefined && (
          <RoundButton
            icon={isList ? Waypoints : List}
            tone="neutral"
            label={t(isList ? 'showGraph' : 'showList')}
            onPress={() => setIsList(!isList)}
          />
        )}
        <RoundButton
          icon={Search}
          tone="neutral"
          label={t('search.open')}
          onPress={openSearch}
        />
      </TabHeader>
      {lemma === undefined ? (
        <InitialCenter onSelect={history.replaceCenter} onSearch={openSearch} />
      ) : (
        <NetworkView
          lemma={lemma}
          isList={isList}
          onCenter={history.pushCenter}
        />
      )}
    </Screen>
  );
}
