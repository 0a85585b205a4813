import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import {useTranslation} from 'react-i18next';

import {Pill} from '@ui/components';
import {markKnown, type PhraseInput, unmarkKnown} from '@core/corpus';
import {useAccount} from '@core/services';

interface Props {
  phrase: PhraseInput;
  isKnown: boolean;
}

export function KnownToggle({phrase, isKnown}: Props) {
  const {t} = useTranslation();
  const {database} = useAccount();
  const {mutate: toggleKnown} = useMutation({
    mutationFn: () =>
      isKnown
        ? unmarkKnown(database, phrase.lemma, Date.now())
        : markKnown(database, phrase, Date.now()),
  });
  return (
    <Pill
      testID="known-toggle"
      label={t('known')}
      icon={isKnown ? Check : Circle}
      isSelected={isKnown}
      onPress={() => toggleKnown()}
    />
  );
}
