import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {Platform} from 'react-native';
import Config from 'react-native-config';

import type {GoogleSignIn} from '@core/platform';

export function createGoogleSignIn(): GoogleSignIn | null {
  const webClientId = Config.GOOGLE_WEB_CLIENT_ID;
  const iosClientId = Config.GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (Platform.OS === 'ios' && !iosClientId)) {
    return null;
  }
  return {
    // The update dialog leads to Google Play, which such a phone lacks too.
    hasServices: () =>
      GoogleSignin.hasPlayServices({showPlayServicesUpdateDialog: false}).catch(
        () => false,
      ),
    async requestCredential() {
      // `webClientId` becomes the audience of the token.
      GoogleSignin.configure({webClientId, iosClientId});
      const response = await GoogleSignin.signIn();
      if (response.type === 'cancelled') {
        return null;
      }
      // Removes Google's tokens from the phone, so the next sign-in offers every account.
      GoogleSignin.signOut().catch(() => undefined);
      if (!response.data.idToken) {
        throw new Error('Google returned no idToken');
      }
      return {identityToken: response.data.idToken};
    },
  };
}
