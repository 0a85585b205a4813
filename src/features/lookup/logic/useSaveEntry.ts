import {useMutation} from '@tanstack/react-query';
import {AccessibilityInfo} from 'react-native';

import type {ContextMeaning, savePhrase} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

import type {Entry} from './useEntry';

/** Stores `entry` with `storePhrase`, and queues a request for whatever has not loaded. */
export function useSaveEntry(
  storePhrase: typeof savePhrase,
  {fields, context, match}: Entry,
  meaning: ContextMeaning | undefined,
) {
  const {platform} = useServices();
  const {database, requestQueue} = useAccount();
  return useMutation({
    async mutationFn(announcement: string) {
      const input = {...fields, context: context && {...context, ...meaning}};
      const phraseId = await storePhrase(database, input, Date.now());
      platform.haptics.trigger('success');
      AccessibilityInfo.announceForAccessibility(announcement);
      if (!match || (context && !meaning)) {
        await requestQueue.enqueue('explain', {
          phraseId,
          savedLemma: fields.lemma,
          context,
        });
      }
    },
  });
}
