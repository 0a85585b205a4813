import {zodResolver} from '@hookform/resolvers/zod';
import type {SentenceRecord} from '@phrasetrail/corpus';
import {useNavigation} from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import {useEffect} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {
  Button,
  ErrorNotice,
  FormInput,
  ScreenFooter,
  ScreenScrollView,
  Tag,
  Text,
} from '@ui/components';
import {UnsavedChangesGuard} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import {formatTimestamp} from '@core/audio';
import {CorpusError} from '@core/corpus';

import {
  createFormSchema,
  getFormValues,
  useEditSentence,
} from '../logic/useEditSentence';

export function SentenceForm({sentence}: {sentence: SentenceRecord}) {
  const {tw} = useTheme();
  const {t} = useTranslation('transcript');
  const navigation = useNavigation();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: getFormValues(sentence),
    resolver: zodResolver(createFormSchema(t)),
  });
  const {mutate, error, isPending, isSuccess} = useEditSentence(sentence);
  const submitForm = handleSubmit(values => mutate(values));
  const times = [sentence.startMs, sentence.endMs].filter(ms => ms !== null);

  // An effect runs after the render that turns the guard off.
  useEffect(() => {
    if (isSuccess) {
      navigation.goBack();
    }
  }, [isSuccess, navigation]);

  return (
    <>
      <ScreenScrollView contentContainerStyle={tw`pb-4`}>
        {error instanceof CorpusError && error.code === 'notFound' && (
          <ErrorNotice message={t('states.missingSentence.message')} />
        )}
        {times.length > 0 && (
          <View style={tw`flex-row`}>
            <Tag
              icon={Clock}
              tone="accent"
              label={times.map(formatTimestamp).join(' – ')}
            />
          </View>
        )}
        <FormInput
          testID="sentence-text-input"
          control={control}
          name="text"
          label={t('edit.text')}
          multiline
          style={tw`max-h-56 min-h-36 font-study`}
        />
        <FormInput
          testID="sentence-translation-input"
          control={control}
          name="translation"
          label={t('edit.translation')}
          placeholder={t('edit.optional')}
          multiline
          style={tw`max-h-56 min-h-28`}
        />
        <Text variant="caption" color="text-muted" style={tw`px-1`}>
          {t('edit.hint')}
        </Text>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          testID="save-sentence-button"
          label={t('edit.save')}
          isLoading={isPending}
          onPress={() => submitForm()}
        />
      </ScreenFooter>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSuccess} />
    </>
  );
}
