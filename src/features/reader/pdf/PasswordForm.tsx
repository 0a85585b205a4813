import {zodResolver} from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {
  Button,
  EmptyState,
  FormInput,
  IconBadge,
  RoundButton,
} from '@ui/components';

/** A PDF uses at most this many bytes of a password. */
const MAX_PASSWORD_LENGTH = 127;

interface Props {
  /** True once the file has rejected the last submitted password. */
  isIncorrect: boolean;
  isChecking: boolean;
  onSubmit(password: string): void;
}

export function PasswordForm({isIncorrect, isChecking, onSubmit}: Props) {
  const {t} = useTranslation('pdf');
  // A secure field has no Chinese keyboard, so a Chinese password needs the visible one.
  const [isVisible, setIsVisible] = useState(false);
  const {control, handleSubmit, setError} = useForm({
    defaultValues: {password: ''},
    resolver: zodResolver(
      z.object({password: z.string().min(1, t('password.required'))}),
    ),
  });
  const submitPassword = handleSubmit(({password}) => onSubmit(password));

  useEffect(() => {
    if (isIncorrect) {
      setError('password', {message: t('password.incorrect')});
    }
  }, [isIncorrect, setError, t]);

  return (
    <EmptyState
      illustration={<IconBadge icon={LockKeyhole} tone="yellow" size="large" />}
      title={t('password.title')}
      message={t('password.message')}
    >
      <FormInput
        testID="pdf-password-input"
        control={control}
        name="password"
        label={t('password.label')}
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        maxLength={MAX_PASSWORD_LENGTH}
        returnKeyType="go"
        accessory={
          <RoundButton
            icon={isVisible ? EyeOff : Eye}
            label={t(isVisible ? 'password.hide' : 'password.show')}
            iconColor="text-secondary"
            onPress={() => setIsVisible(!isVisible)}
          />
        }
        onSubmitEditing={() => submitPassword()}
      />
      <Button
        label={t('password.submit')}
        isLoading={isChecking}
        onPress={() => submitPassword()}
      />
    </EmptyState>
  );
}
