import {useMutation} from '@tanstack/react-query';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FormInput, RoundButton} from '@ui/components';
import {Dialog} from '@ui/overlays';
import {useServices} from '@core/services';

import {getFeedErrorMessage} from '../logic/labels';
import {useAddPodcast} from '../logic/useAddPodcast';

interface Props {
  onAdded(urlKey: string): void;
  onClose(): void;
}

export function AddPodcastDialog({onAdded, onClose}: Props) {
  const {t} = useTranslation('podcasts');
  const {clipboard} = useServices().platform;
  const addPodcast = useAddPodcast();
  const {control, handleSubmit, setError, setValue} = useForm({
    defaultValues: {link: ''},
  });
  const submitLink = handleSubmit(({link}) =>
    addPodcast.mutate(link, {
      onSuccess: onAdded,
      onError: error =>
        setError('link', {message: getFeedErrorMessage(t, error)}),
    }),
  );
  const pasteLink = useMutation({
    mutationFn: () => clipboard.getText(),
    meta: {isErrorHandled: true},
    onSettled: text =>
      text
        ? setValue('link', text.replace(/\s+/g, ' '), {shouldValidate: true})
        : setError('link', {message: t('add.clipboardEmpty')}),
  });
  return (
    <Dialog
      title={t('add.title')}
      message={t('add.message')}
      confirmLabel={t('add.confirm')}
      isConfirming={addPodcast.isPending}
      onConfirm={submitLink}
      onCancel={onClose}
    >
      <FormInput
        testID="feed-link-input"
        control={control}
        name="link"
        label={t('add.label')}
        placeholder="https://"
        autoFocus
        selectTextOnFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="go"
        accessory={
          <RoundButton
            icon={ClipboardPaste}
            iconColor="primary"
            label={t('add.paste')}
            onPress={() => pasteLink.mutate()}
          />
        }
        onSubmitEditing={() => submitLink()}
      />
    </Dialog>
  );
}
