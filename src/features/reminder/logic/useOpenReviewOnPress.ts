import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from '@core/services';

/** Opens the Review tab when the reminder is pressed. Call it in the screen that holds the tabs. */
export function useOpenReviewOnPress(): void {
  const {reminders} = useServices().platform;
  const navigation = useNavigation();
  useEffect(
    () =>
      reminders.subscribeToPresses(() =>
        navigation.navigate('Tabs', {screen: 'Review'}, {pop: true}),
      ),
    [navigation, reminders],
  );
}
