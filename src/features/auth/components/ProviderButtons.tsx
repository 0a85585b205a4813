import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, ErrorNotice, Notice, Text} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {AppleSignIn, GoogleSignIn} from '@core/platform';
import {useServices} from '@core/services';

import {
  assertGoogleServices,
  GoogleServicesError,
} from '../logic/googleServices';
import {getProviderErrorKey} from '../logic/signInError';
import {useProviderSignIn} from '../logic/useProviderSignIn';
import {GoogleButton} from './GoogleButton';

const BUTTON_HEIGHT = 52;

function ProviderError({
  provider,
  error,
}: {
  provider: 'Apple' | 'Google';
  error: Error;
}) {
  const {t} = useTranslation('auth');
  return (
    <ErrorNotice
      message={t(`errors.${getProviderErrorKey(error)}`, {provider})}
    />
  );
}

function AppleOption({apple}: {apple: AppleSignIn}) {
  const {colorScheme} = useTheme();
  const {t} = useTranslation('auth');
  const {session} = useServices();
  const signIn = useProviderSignIn(
    apple.requestCredential,
    session.signInWithApple,
  );
  if (signIn.isPending) {
    return <Button isLoading variant="secondary" label={t('signingIn')} />;
  }
  return (
    <>
      {signIn.error && <ProviderError provider="Apple" error={signIn.error} />}
      <apple.Button
        color={colorScheme === 'dark' ? 'white' : 'black'}
        height={BUTTON_HEIGHT}
        onPress={signIn.mutate}
      />
    </>
  );
}

function GoogleOption({google}: {google: GoogleSignIn}) {
  const {t} = useTranslation('auth');
  const {session} = useServices();
  const signIn = useProviderSignIn(
    () => assertGoogleServices(google).then(google.requestCredential),
    session.signInWithGoogle,
  );
  if (signIn.isPending) {
    return <Button isLoading variant="secondary" label={t('signingIn')} />;
  }
  if (signIn.error instanceof GoogleServicesError) {
    return (
      <View role="alert" aria-live="polite">
        <Notice icon={Info} message={t('noGoogleServices')} />
      </View>
    );
  }
  return (
    <>
      {signIn.error && <ProviderError provider="Google" error={signIn.error} />}
      <GoogleButton onPress={signIn.mutate} />
    </>
  );
}

/** Each option has its own state, so one that never answers blocks no other way to sign in. */
export function ProviderButtons() {
  const {tw} = useTheme();
  const {t} = useTranslation('auth');
  const {appleSignIn, googleSignIn} = useServices().platform;
  if (!appleSignIn && !googleSignIn) {
    return null;
  }
  return (
    <>
      <Text variant="caption" color="text-muted" style={tw`text-center`}>
        {t('or')}
      </Text>
      {appleSignIn && <AppleOption apple={appleSignIn} />}
      {googleSignIn && <GoogleOption google={googleSignIn} />}
    </>
  );
}
