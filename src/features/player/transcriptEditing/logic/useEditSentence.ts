import {MAX_SENTENCE_LENGTH, type SentenceRecord} from '@phrasetrail/corpus';
import {normalizeText} from '@phrasetrail/text';
import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {z} from 'zod';

import {editSentence, getSentence} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount} from '@core/services';

export function getFormValues({text, translation}: SentenceRecord) {
  return {text, translation: translation ?? ''};
}

export function createFormSchema(t: TFunction<'transcript'>) {
  const limitedText = z
    .string()
    .refine(
      text => normalizeText(text).length <= MAX_SENTENCE_LENGTH,
      t('edit.tooLong', {maxLength: MAX_SENTENCE_LENGTH}),
    );
  return z.object({
    text: limitedText.refine(
      text => normalizeText(text) !== '',
      t('edit.required'),
    ),
    translation: limitedText,
  });
}

/** Reads once, so that the form keeps what the learner typed whatever a sync does. */
export function useInitialSentence(sentenceId: string) {
  return useDatabaseQuery({
    queryKey: ['transcript', 'sentence', sentenceId],
    tables: [],
    read: database => getSentence(database, sentenceId),
  });
}

export function useEditSentence(sentence: SentenceRecord) {
  const {database} = useAccount();
  const initialValues = getFormValues(sentence);
  return useMutation({
    mutationFn: ({text, translation}: typeof initialValues) =>
      editSentence(database, sentence.id, {
        ...(text !== initialValues.text && {text}),
        ...(translation !== initialValues.translation && {translation}),
      }),
  });
}
