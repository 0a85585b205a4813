import {useNavigation} from '@react-navigation/native';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import Flame from 'lucide-react-native/icons/flame';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon, RoundButton, Text, Touchable} from '@ui/components';
import {TONES, useTheme} from '@ui/theme';

import {useStreakQuery} from '../logic/queries';

/** The streak, which is grey until the learner has studied today, and the way to Stats. */
export function StatsHeaderActions() {
  const {tw} = useTheme();
  const {t} = useTranslation('stats');
  const navigation = useNavigation();
  const streak = useStreakQuery().data;
  const {background, foreground} =
    TONES[streak?.includesToday ? 'coral' : 'neutral'];
  const openStats = () => navigation.navigate('Stats');
  return (
    <>
      {streak && streak.dayCount > 0 && (
        <Touchable
          testID="streak-button"
          role="button"
          aria-label={t('streakLabel', {count: streak.dayCount})}
          style={tw`p-0.5`}
          onPress={openStats}
        >
          <View
            style={tw`min-h-11 flex-row items-center gap-1 rounded-full bg-${background} pl-3 pr-3.5`}
          >
            <Icon
              icon={Flame}
              size={18}
              color={foreground}
              isFilled={streak.includesToday}
            />
            <Text variant="subheading" color={foreground}>
              {streak.dayCount}
            </Text>
          </View>
        </Touchable>
      )}
      <RoundButton
        testID="stats-button"
        icon={ChartColumns}
        tone="neutral"
        label={t('title')}
        onPress={openStats}
      />
    </>
  );
}
