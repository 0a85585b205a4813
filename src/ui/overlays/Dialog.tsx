import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, Card, Text} from '../components';
import {useTheme} from '../theme';
import {Overlay} from './Overlay';

export interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirming?: boolean;
  onConfirm(): void;
  /** Without it, the dialog only informs, and Back confirms. */
  onCancel?(): void;
}

/** Asks for a confirmation. It is open while it is mounted, and `children` can be form fields. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirming,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>) {
  const {tw} = useTheme();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Overlay onRequestClose={onCancel ?? onConfirm}>
      <KeyboardAvoidingView
        testID="dialog"
        behavior="padding"
        style={[tw`flex-1 bg-scrim/50`, {paddingTop: insets.top}]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`grow items-center justify-center p-5`}
        >
          <Card
            style={[tw`w-full max-w-100`, {marginBottom: insets.bottom}]}
            contentStyle={tw`gap-3 p-5`}
          >
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message !== undefined && (
              <Text color="text-secondary">{message}</Text>
            )}
            {children}
            <View style={tw`mt-2 flex-row flex-wrap gap-3`}>
              {onCancel && (
                <Button
                  variant="secondary"
                  label={cancelLabel ?? t('cancel')}
                  style={tw`grow`}
                  onPress={() => onCancel()}
                />
              )}
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isLoading={isConfirming}
                style={tw`grow`}
                onPress={() => onConfirm()}
              />
            </View>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
