import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {z} from 'zod';

import {
  Button,
  ErrorText,
  FormInput,
  Notice,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  Text,
  TrailIllustration,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useServices, useSessionState} from '@core/services';

import {getSignInErrorKey, isServerUnavailable} from '../logic/signInError';
import {useRequestCode} from '../logic/useRequestCode';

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
      onSuccess: resendAt =>
        navigation.navigate('VerifyCode', {email, resendAt}),
    }),
  );

  return (
    <Screen testID="sign-in-screen">
      {!lastSession && <StackHeader />}
      <ScreenScrollView
        contentContainerStyle={tw`items-center justify-center pb-2`}
      >
        <TrailIllustration />
        <View style={tw`gap-2`}>
          <Text role="heading" variant="title" style={tw`text-center`}>
            {t('title')}
          </Text>
          <Text color="text-secondary" style={tw`text-center`}>
            {t('tagline')}
          </Text>
        </View>
      </ScreenScrollView>
      <ScreenFooter>
        <View style={tw`w-full max-w-110 gap-3 self-center`}>
          {lastSession?.isForced && (
            <Notice icon={LogIn} message={t('sessionEnded')} />
          )}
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
          {lastSession && isServerUnavailable(requestCode.error) ? (
            <Button
              variant="secondary"
              icon={CloudOff}
              label={t('continueOffline')}
              onPress={() => continueAsGuest.mutate()}
            />
          ) : (
            <Text variant="caption" color="text-muted" style={tw`text-center`}>
              {t('accountHint')}
            </Text>
          )}
        </View>
      </ScreenFooter>
    </Screen>
  );
}
