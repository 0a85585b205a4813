import {zodResolver} from '@hookform/resolvers/zod';
import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Merge from 'lucide-react-native/icons/merge';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  Button,
  FormInput,
  Notice,
  ScreenFooter,
  ScreenScrollView,
} from '@ui/components';
import {UnsavedChangesGuard} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {Phrase} from '@core/corpus';
import type {ScreenProps} from '@core/navigation';

import {getShortText} from '../logic/excerpt';
import {
  createFormSchema,
  getFormValues,
  useDuplicatePhrase,
  useEditPhrase,
} from '../logic/useEditPhrase';

interface Props {
  initialPhrase: Phrase;
  /** Null if the Phrase has been deleted since the form opened. */
  phraseId: string | null;
}

export function PhraseForm({initialPhrase, phraseId}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('phrases');
  const navigation = useNavigation<ScreenProps<'EditPhrase'>['navigation']>();
  const {control, formState, handleSubmit, setFocus} = useForm({
    defaultValues: getFormValues(initialPhrase),
    resolver: zodResolver(createFormSchema(initialPhrase.kind, t)),
  });
  const lemma = useWatch({control, name: 'lemma'});
  const duplicate = useDuplicatePhrase(phraseId, lemma);
  const editing = useEditPhrase(initialPhrase, phraseId);
  const submitForm = handleSubmit(values => editing.mutate(values));

  // An effect runs after the render that turns the guard off.
  useEffect(() => {
    if (editing.data === initialPhrase.id) {
      navigation.goBack();
    } else if (editing.data) {
      navigation.popTo('WordDetail', {phraseId: editing.data});
    }
  }, [editing.data, initialPhrase.id, navigation]);

  return (
    <>
      <ScreenScrollView contentContainerStyle={tw`pb-4`}>
        {phraseId === null && (
          <Notice icon={CircleAlert} tone="coral" message={t('edit.deleted')} />
        )}
        {initialPhrase.kind === 'snippet' ? (
          <FormInput
            testID="lemma-input"
            control={control}
            name="lemma"
            label={t('edit.snippet')}
            multiline
            style={tw`max-h-56 min-h-40 font-study`}
          />
        ) : (
          <FormInput
            testID="lemma-input"
            control={control}
            name="lemma"
            label={t('edit.lemma')}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('definitionZh')}
          />
        )}
        {duplicate && (
          <Notice
            icon={Merge}
            message={t('edit.mergeNotice', {text: getShortText(duplicate)})}
          />
        )}
        {(['definitionZh', 'definitionEn'] as const).map(name => (
          <FormInput
            key={name}
            control={control}
            name={name}
            label={t(`edit.${name}`)}
            placeholder={t('edit.optional')}
            multiline
            style={tw`max-h-56 min-h-32`}
          />
        ))}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          testID="save-phrase-button"
          label={t(duplicate ? 'edit.saveAndMerge' : 'edit.save')}
          isLoading={editing.isPending}
          onPress={() => submitForm()}
        />
      </ScreenFooter>
      <UnsavedChangesGuard
        hasChanges={formState.isDirty && !editing.isSuccess}
      />
    </>
  );
}
