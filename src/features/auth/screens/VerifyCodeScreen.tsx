import {SIGN_IN_CODE_LENGTH} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';
import MailCheck from 'lucide-react-native/icons/mail-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  ErrorText,
  IconBadge,
  Screen,
  ScreenScrollView,
  StackHeader,
  Text,
} from '@ui/components';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';
import {useServices} from '@core/services';

import {CodeInput} from '../components/CodeInput';
import {getSignInErrorKey} from '../logic/signInError';
import {useRequestCode} from '../logic/useRequestCode';
import {useSecondsUntil} from '../logic/useSecondsUntil';

export function VerifyCodeScreen({
  navigation,
  route,
}: ScreenProps<'VerifyCode'>) {
  const {email, resendAt, codeLength} = route.params;
  const {tw} = useTheme();
  const {t} = useTranslation('auth');
  const {session} = useServices();
  const [code, setCode] = useState('');
  const seconds = useSecondsUntil(resendAt);
  const isLongCode = codeLength > SIGN_IN_CODE_LENGTH;
  const requestCode = useRequestCode();
  const verifyCode = useMutation({
    meta: {isErrorHandled: true},
    mutationFn: (fullCode: string) => session.verifyCode(email, fullCode),
    onError: () => setCode(''),
  });
  const error = verifyCode.error ?? requestCode.error;

  function handleCodeChange(newCode: string) {
    if (verifyCode.isPending) {
      return;
    }
    setCode(newCode);
    requestCode.reset();
    verifyCode.reset();
    if (newCode.length === codeLength) {
      verifyCode.mutate(newCode);
    }
  }

  function resendCode() {
    handleCodeChange('');
    requestCode.mutate(email, {
      onSuccess: newParams => navigation.setParams(newParams),
    });
  }

  return (
    <Screen testID="verify-code-screen">
      <StackHeader />
      <ScreenScrollView
        contentContainerStyle={tw`w-full max-w-118 self-center`}
      >
        <View style={tw`flex-row items-center gap-3`}>
          <IconBadge icon={MailCheck} tone="accent" size="medium" />
          <Text role="heading" variant="title" style={tw`flex-1`}>
            {t('codeTitle')}
          </Text>
        </View>
        <View style={tw`mb-2`}>
          <Text color="text-secondary">{t('codeSentTo', {codeLength})}</Text>
          <Text variant="label">{email}</Text>
        </View>
        <CodeInput
          code={code}
          codeLength={codeLength}
          hasError={verifyCode.isError}
          onChange={handleCodeChange}
        />
        {error && (
          <ErrorText message={t(`errors.${getSignInErrorKey(error)}`)} />
        )}
        {verifyCode.isPending && <Button isLoading label={t('signingIn')} />}
        {seconds > 0 ? (
          <Text
            variant="label"
            color="text-secondary"
            style={tw`py-4 text-center`}
          >
            {seconds > 60
              ? t('resendCountdownMinutes', {minutes: Math.ceil(seconds / 60)})
              : t('resendCountdown', {seconds})}
          </Text>
        ) : (
          <Button
            variant="secondary"
            label={t('resend')}
            isLoading={requestCode.isPending}
            onPress={resendCode}
          />
        )}
        <Text variant="caption" color="text-muted" style={tw`text-center`}>
          {t(isLongCode ? 'longCodeHint' : 'codeHint')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
