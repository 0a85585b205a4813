import {useMutation} from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '@ui/components';
import {type Phrase, setPhraseFavorite} from '@core/corpus';
import {useAccount, useServices} from '@core/services';

const APPEARANCES = {
  row: {on: {iconColor: 'coral'}, off: {iconColor: 'text-muted'}},
  header: {on: {tone: 'coral'}, off: {tone: 'neutral'}},
} as const;

interface Props {
  phrase: Phrase;
  variant: keyof typeof APPEARANCES;
}

export function FavoriteButton({phrase, variant}: Props) {
  const {t} = useTranslation('phrases');
  const {platform} = useServices();
  const {database} = useAccount();
  const toggle = useMutation({
    mutationFn({id, isFavorite}: Phrase) {
      platform.haptics.trigger('selection');
      return setPhraseFavorite(database, id, !isFavorite);
    },
  });
  return (
    <RoundButton
      {...APPEARANCES[variant][phrase.isFavorite ? 'on' : 'off']}
      testID="favorite-button"
      icon={Heart}
      isFilled={phrase.isFavorite}
      label={t(phrase.isFavorite ? 'removeFavorite' : 'addFavorite')}
      onPress={() => toggle.mutate(phrase)}
    />
  );
}
