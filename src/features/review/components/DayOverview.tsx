import {useNavigation} from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Layers from 'lucide-react-native/icons/layers';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListGroup, ListRow, SectionTitle} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ReviewSummary} from '@core/corpus';
import {useSetting} from '@core/services';

export function DayOverview({summary}: {summary: ReviewSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const dailyNewLimit = useSetting('dailyNewLimit');
  const {reviewedCount, waitingNewCount} = summary;
  return (
    <View style={tw`gap-2`}>
      <SectionTitle title={t('overview.title')} />
      <ListGroup>
        <ListRow
          icon={CheckCheck}
          tone="accent"
          label={t('overview.reviewed')}
          value={t('overview.reviewCount', {count: reviewedCount})}
        />
        <ListRow
          icon={Layers}
          tone="yellow"
          label={t('overview.dailyNewLimit')}
          value={t('overview.cardCount', {count: dailyNewLimit})}
          description={
            waitingNewCount > 0
              ? t('waitingNewCards', {count: waitingNewCount})
              : undefined
          }
          onPress={() => navigation.navigate('Settings')}
        />
      </ListGroup>
    </View>
  );
}
