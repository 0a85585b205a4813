import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Card, Icon, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ReviewSummary} from '@core/corpus';

import {formatNextDue} from '../logic/labels';
import {ProgressRing} from './ProgressRing';

export function AllDoneCard({summary}: {summary: ReviewSummary}) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  return (
    <Card contentStyle={tw`gap-4`}>
      <View style={tw`flex-row items-center gap-4`}>
        <ProgressRing progress={1}>
          <Icon icon={Check} size={36} color="primary" />
        </ProgressRing>
        <View style={tw`flex-1 gap-1`}>
          <Text role="heading" variant="heading">
            {t(summary.reviewedCount > 0 ? 'today.done' : 'today.nothingDue')}
          </Text>
          <Text color="text-secondary">{formatNextDue(t, summary)}</Text>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t('today.keepReading')}
        icon={BookOpen}
        onPress={() => navigation.navigate('Tabs', {screen: 'Library'})}
      />
    </Card>
  );
}
