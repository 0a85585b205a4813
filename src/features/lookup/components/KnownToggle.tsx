import {useMutation} from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';

import {Pill} from '@ui/components';
import {markKnown, type PhraseInput, unmarkKnown} from '@core/corpus';
import {useAccount} from '@core/services';

/** The window width, divided by the font scale, below which the label would wrap the headword's row. */
const MIN_WIDTH_FOR_LABEL = 370;

interface Props {
  phrase: PhraseInput;
  isKnown: boolean;
  isBesideHeadword: boolean;
}

export function KnownToggle({phrase, isKnown, isBesideHeadword}: Props) {
  const {t} = useTranslation();
  const {database} = useAccount();
  const {width, fontScale} = useWindowDimensions();
  const isLabelHidden =
    isBesideHeadword && width / fontScale < MIN_WIDTH_FOR_LABEL;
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
      icon={isKnown || isLabelHidden ? Check : Circle}
      isLabelHidden={isLabelHidden}
      isSelected={isKnown}
      onPress={() => toggleKnown()}
    />
  );
}
