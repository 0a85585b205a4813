import {useMutation} from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {Button} from '@ui/components';
import {showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {useServices} from '@core/services';

/** Dismisses the keyboard first, because it would cover the snackbar. */
export const showMessage: typeof showSnackbar = snackbar => {
  Keyboard.dismiss();
  showSnackbar(snackbar);
};

export function PasteButton({onPaste}: {onPaste(text: string): void}) {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  const {clipboard} = useServices().platform;
  const pasteText = useMutation({
    mutationFn: () => clipboard.getText(),
    meta: {isErrorHandled: true},
    onSettled: text =>
      text ? onPaste(text) : showMessage({message: t('paste.clipboardEmpty')}),
  });
  return (
    <Button
      variant="text"
      icon={ClipboardPaste}
      label={t('paste.fromClipboard')}
      style={tw`shrink`}
      onPress={() => pasteText.mutate()}
    />
  );
}
