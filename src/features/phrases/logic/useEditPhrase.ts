import {
  createLemmaKey,
  MAX_DEFINITION_LENGTH,
  MAX_LEMMA_LENGTH,
  MAX_SNIPPET_LENGTH,
  type PhraseKind,
} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';
import type {TFunction} from 'i18next';
import {z} from 'zod';

import {
  editPhrase,
  findPhraseByLemma,
  getDisplayText,
  type Phrase,
  type PhraseEdit,
  QUERY_TABLES,
  savePhrase,
} from '@core/corpus';
import {useDatabaseQuery} from '@core/query';
import {useAccount} from '@core/services';

type FormValues = Required<PhraseEdit>;

const FIELD_NAMES = ['lemma', 'definitionZh', 'definitionEn'] as const;

export function getFormValues(phrase: Phrase): FormValues {
  const {definitionZh, definitionEn} = phrase;
  return {lemma: getDisplayText(phrase), definitionZh, definitionEn};
}

export function createFormSchema(kind: PhraseKind, t: TFunction<'phrases'>) {
  const maxLength = kind === 'snippet' ? MAX_SNIPPET_LENGTH : MAX_LEMMA_LENGTH;
  const definition = z
    .string()
    .max(
      MAX_DEFINITION_LENGTH,
      t('edit.tooLong', {maxLength: MAX_DEFINITION_LENGTH}),
    );
  return z.object({
    lemma: z
      .string()
      .refine(text => createLemmaKey(text) !== '', t('edit.required'))
      .refine(
        // Normalization can lengthen a text: "…" becomes "...".
        text => Math.max(text.length, createLemmaKey(text).length) <= maxLength,
        t('edit.tooLong', {maxLength}),
      ),
    definitionZh: definition,
    definitionEn: definition,
  });
}

/** Omits the untouched fields, so that another device's edit of them survives. */
function getChanges(initialPhrase: Phrase, values: FormValues): PhraseEdit {
  const initialValues = getFormValues(initialPhrase);
  const changedNames = FIELD_NAMES.filter(
    name => values[name] !== initialValues[name],
  );
  return Object.fromEntries(changedNames.map(name => [name, values[name]]));
}

/** `phraseId` is null if the Phrase was deleted during the edit. Saving then creates it under a new id. */
export function useEditPhrase(initialPhrase: Phrase, phraseId: string | null) {
  const {database} = useAccount();
  return useMutation({
    async mutationFn(values: FormValues) {
      const now = Date.now();
      const savedId =
        phraseId ??
        (await savePhrase(database, {...initialPhrase, ...values}, now));
      const changes = phraseId ? getChanges(initialPhrase, values) : values;
      await editPhrase(database, savedId, changes, now);
      return savedId;
    },
  });
}

/** Returns the other Phrase that has `lemma`, with which saving would merge. */
export function useDuplicatePhrase(
  phraseId: string | null,
  lemma: string,
): Phrase | null {
  const {data: phrase} = useDatabaseQuery({
    queryKey: ['phrases', 'lemma', lemma],
    tables: QUERY_TABLES.phrases,
    keepsPreviousData: true,
    read: database => findPhraseByLemma(database, lemma),
  });
  return phrase && phrase.id !== phraseId ? phrase : null;
}
