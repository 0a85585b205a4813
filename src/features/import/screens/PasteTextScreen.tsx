import {zodResolver} from '@hookform/resolvers/zod';
import {MAX_TITLE_LENGTH} from '@phrasetrail/corpus';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

import {useResumeAfterSignIn} from '@features/billing';
import {
  Button,
  FormInput,
  Screen,
  ScreenFooter,
  ScreenScrollView,
} from '@ui/components';
import {UnsavedChangesGuard} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {ScreenProps} from '@core/navigation';

import {ImportFormHeader} from '../components/ImportFormHeader';
import {LinkCard} from '../components/LinkCard';
import {PastedTextField} from '../components/PastedTextField';
import {type PastedInput, useImportPasted} from '../logic/useImportPasted';

function createFormSchema(longTitleMessage: string, blankTextMessage: string) {
  return z.object({
    title: z.string().trim().max(MAX_TITLE_LENGTH, longTitleMessage),
    text: z.string().regex(/\S/, blankTextMessage),
  });
}

export function PasteTextScreen({route}: ScreenProps<'PasteText'>) {
  const {tw} = useTheme();
  const {t} = useTranslation('import');
  const {control, handleSubmit, formState, reset} = useForm({
    defaultValues: {
      title: route.params.title ?? '',
      text: route.params.text ?? '',
    },
    resolver: zodResolver(
      createFormSchema(
        t('paste.titleTooLong', {maxLength: MAX_TITLE_LENGTH}),
        t('paste.textRequired'),
      ),
    ),
  });
  const {field, fieldState} = useController({control, name: 'text'});
  const {
    url,
    linkProgress,
    ignoreLink,
    startImport,
    resetImport,
    isImporting,
    isImported,
    errorMessage,
  } = useImportPasted(route.params.folderId, field.value);
  const recordInput = useResumeAfterSignIn<PastedInput>(input => {
    reset({title: input.title, text: input.text}, {keepDefaultValues: true});
    startImport(input);
  });
  const submitText = handleSubmit(values => {
    const input = {...values, url};
    recordInput(input);
    startImport(input);
  });

  return (
    <Screen testID="paste-text-screen">
      <ImportFormHeader
        title={t('paste.title')}
        isImporting={isImporting}
        onCancel={resetImport}
      />
      <ScreenScrollView contentContainerStyle={tw`gap-3 pb-3`}>
        <FormInput
          testID="title-input"
          control={control}
          name="title"
          label={t('paste.titleLabel')}
          placeholder={t(
            url === null ? 'paste.titlePlaceholder' : 'link.titlePlaceholder',
          )}
          returnKeyType="done"
        />
        <PastedTextField
          text={field.value}
          isLink={url !== null}
          errorMessage={fieldState.error?.message ?? errorMessage}
          onChange={text => {
            resetImport();
            field.onChange(text);
          }}
        />
        {url !== null && (
          <LinkCard
            url={url}
            isImporting={isImporting}
            hasFailed={errorMessage !== undefined}
            progress={linkProgress}
            onDismiss={() => {
              resetImport();
              ignoreLink();
            }}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          testID="submit-text-button"
          label={t(url === null ? 'paste.submit' : 'link.submit')}
          isLoading={isImporting}
          onPress={() => submitText()}
        />
      </ScreenFooter>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isImported} />
    </Screen>
  );
}
