import {useNavigation} from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import {useTranslation} from 'react-i18next';

import {ListGroup, ListRow} from '@ui/components';
import {useSetting} from '@core/services';

interface Props {
  waitingNewCount: number;
  suspendedCount: number;
}

export function QueueOptions({waitingNewCount, suspendedCount}: Props) {
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const dailyNewLimit = useSetting('dailyNewLimit');
  return (
    <ListGroup>
      <ListRow
        icon={LibraryBig}
        tone="accent"
        label={t('scope.title')}
        onPress={() => navigation.navigate('ReviewScopes')}
      />
      <ListRow
        icon={Layers}
        tone="yellow"
        label={t('dailyNewLimit')}
        value={t('cardCount', {count: dailyNewLimit})}
        description={
          waitingNewCount > 0
            ? t('waitingNewCards', {count: waitingNewCount})
            : undefined
        }
        onPress={() => navigation.navigate('Settings')}
      />
      {suspendedCount > 0 && (
        <ListRow
          icon={CirclePause}
          label={t('suspended.title')}
          value={t('cardCount', {count: suspendedCount})}
          onPress={() => navigation.navigate('SuspendedCards')}
        />
      )}
    </ListGroup>
  );
}
