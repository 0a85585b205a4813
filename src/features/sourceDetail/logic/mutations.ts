import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {showSnackbar} from '@ui/overlays';
import {
  markKnown,
  savePhrases,
  type SourcePhrase,
  unmarkKnown,
} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

export function useMarkKnown() {
  const {t} = useTranslation(['sourceDetail', 'common']);
  const {database} = useAccount();
  const {mutate: undoMark} = useMutation({
    mutationFn: (lemma: string) => unmarkKnown(database, lemma, Date.now()),
  });
  return useMutation({
    async mutationFn(phrase: SourcePhrase) {
      const {lemma} = phrase;
      await markKnown(database, phrase, Date.now());
      showSnackbar({
        message: t('markedKnown', {lemma}),
        action: {label: t('common:undo'), onPress: () => undoMark(lemma)},
      });
    },
  }).mutate;
}

export function useSavePhrases() {
  const {t} = useTranslation('sourceDetail');
  const {database} = useAccount();
  const {haptics} = useServices().platform;
  return useMutation({
    async mutationFn(phrases: SourcePhrase[]) {
      await savePhrases(database, phrases, Date.now());
      haptics.trigger('success');
      const count = phrases.length;
      showSnackbar({
        message:
          count === 1
            ? t('learned', {lemma: phrases[0]?.lemma})
            : t('added', {count}),
      });
    },
  }).mutate;
}
