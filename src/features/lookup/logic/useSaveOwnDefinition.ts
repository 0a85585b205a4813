import type {ExplanationLanguage} from '@phrasetrail/corpus';
import {useMutation} from '@tanstack/react-query';

import {editPhrase, savePhrase} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

import type {Entry} from './useEntry';

export function useSaveOwnDefinition(
  {fields: {lemma, kind}, context}: Entry,
  language: ExplanationLanguage,
  onSaved: () => void,
) {
  const {haptics} = useServices().platform;
  const {database} = useAccount();
  return useMutation({
    async mutationFn(text: string) {
      const definition =
        language === 'zh' ? {definitionZh: text} : {definitionEn: text};
      const input = {lemma, kind, context, ...definition};
      const phraseId = await savePhrase(database, input, Date.now());
      // A save fills only empty fields, and a queued request may have filled this one meanwhile.
      await editPhrase(database, phraseId, definition, Date.now());
    },
    onSuccess() {
      haptics.trigger('success');
      onSaved();
    },
  });
}
