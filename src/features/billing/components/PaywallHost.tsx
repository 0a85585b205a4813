import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useStore} from 'zustand';

import {useServices} from '@core/services';

import {useRestoreCheckpoint} from '../logic/signInCheckpoint';

/** Opens the Paywall for `requireMembership`, above whichever screen is open. */
export function PaywallHost() {
  const navigation = useNavigation();
  const {membershipGate} = useServices();
  const reason = useStore(
    membershipGate.store,
    ({requests}) => requests[0]?.reason,
  );
  useRestoreCheckpoint();

  useEffect(() => {
    if (reason) {
      Keyboard.dismiss();
      navigation.navigate('Paywall', {reason});
    }
  }, [navigation, reason]);
  return null;
}
