import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {z} from 'zod';

import {
  Button,
  ErrorText,
  FormInput,
  Notice,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
  TrailIllustration,
  useIsKeyboardOpen,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useServices, useSessionState} from '@core/services';

import {LegalLinks} from '../components/LegalLinks';
import {PendingShareNotice} from '../components/PendingShareNotice';
import {ProviderButtons} from '../components/ProviderButtons';
import {getSignInErrorKey, isServerUnavailable} from '../logic/signInError';
import {useRequestCode} from '../logic/useRequestCode';

/** In a lower window, the illustration would push buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 760;

function createFormSchema(invalidEmailMessage: string) {
  // NFKC converts the full-width characters that Chinese keyboards type.
  const typedText = z.string().normalize('NFKC').trim();
  return z.object({email: typedText.pipe(z.email(invalidEmailMessage))});
}

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('auth');
  const {session} = useServices();
  const sessionState = useSessionState();
  const lastSession = sessionState.status === 'signedOut' ? sessionState : null;
  const isKeyboardOpen = useIsKeyboardOpen();
  const {height, fontScale} = useWindowDimensions();
  const showsIllustration =
    !isKeyboardOpen && height / fontScale >= MIN_ILLUSTRATED_HEIGHT;
  const requestCode = useRequestCode();
  const continueAsGuest = useMutation({
    mutationFn: () => session.continueAsGuest(),
  });
  const {control, handleSubmit} = useForm({
    defaultValues: {email: lastSession?.lastEmail ?? ''},
    resolver: zodResolver(createFormSchema(t('errors.invalidEmail'))),
  });

  const submitEmail = handleSubmit(({email}) =>
    requestCode.mutate(email, {
      onSuccess: sentCode =>
        navigation.navigate('VerifyCode', {email, ...sentCode}),
    }),
  );

  return (
    <Screen testID="sign-in-screen">
      {!lastSession && <StackHeader />}
      <ScreenScrollView contentContainerStyle={tw`items-center justify-center`}>
        {showsIllustration && <TrailIllustration />}
        <View style={tw`gap-2`}>
          <Text role="heading" variant="title" style={tw`text-center`}>
            {t('title')}
          </Text>
          <Text color="text-secondary" style={tw`text-center`}>
            {t('tagline')}
          </Text>
        </View>
        <View style={tw`mt-2 w-full max-w-110 gap-3`}>
          {lastSession?.isForced && (
            <Notice icon={LogIn} message={t('sessionEnded')} />
          )}
          {lastSession?.isAccountDeleted && (
            <Notice
              icon={CircleCheck}
              tone="accent"
              message={t('accountDeleted')}
            />
          )}
          <PendingShareNotice />
          <FormInput
            testID="email-input"
            control={control}
            name="email"
            label={t('emailLabel')}
            isLabelHidden
            icon={Mail}
            autoCapitalize="none"
            autoComplete="email"
            autoCorrect={false}
            inputMode="email"
            returnKeyType="send"
            onSubmitEditing={() => submitEmail()}
          />
          {requestCode.isError && (
            <ErrorText
              message={t(`errors.${getSignInErrorKey(requestCode.error)}`)}
            />
          )}
          <Button
            testID="request-code-button"
            label={t('requestCode')}
            isLoading={requestCode.isPending}
            onPress={() => submitEmail()}
          />
          {lastSession && isServerUnavailable(requestCode.error) && (
            <Button
              variant="secondary"
              icon={CloudOff}
              label={t('continueOffline')}
              onPress={() => continueAsGuest.mutate()}
            />
          )}
          <ProviderButtons />
          <LegalLinks />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
