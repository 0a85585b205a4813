import {useNavigation} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Info from 'lucide-react-native/icons/info';
import Pencil from 'lucide-react-native/icons/pencil';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '@ui/components';
import {MenuSheet, showSnackbar} from '@ui/overlays';
import {useTheme} from '@ui/theme';
import type {Phrase} from '@core/corpus';

import type {CardAction} from '../logic/sessionSteps';
import {useReviewMode} from '../logic/useReviewMode';

interface Props {
  phrase: Phrase;
  isBusy: boolean;
  onAction(action: CardAction, onSuccess: () => void): void;
}

/** The menu never names the Phrase, because it also opens from a cloze front. */
export function CardMenu({phrase, isBusy, onAction}: Props) {
  const {tw} = useTheme();
  const {t} = useTranslation('review');
  const navigation = useNavigation();
  const {otherMode, selectMode} = useReviewMode();
  const [isOpen, setIsOpen] = useState(false);

  const createRemovalItem = (kind: 'suspend' | 'markKnown') => ({
    label: t(`menu.${kind}.label`),
    description: t(`menu.${kind}.description`),
    onPress: () =>
      onAction({kind}, () => showSnackbar({message: t(`menu.${kind}.done`)})),
  });
  const items = [
    {
      label: t('menu.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPhrase', {phraseId: phrase.id}),
    },
    {
      label: t('menu.detail'),
      icon: Info,
      onPress: () => navigation.navigate('WordDetail', {phraseId: phrase.id}),
    },
    {
      label: t(`switchTo.${otherMode}`),
      icon: ArrowLeftRight,
      onPress: () => selectMode(otherMode),
    },
    {...createRemovalItem('suspend'), icon: CirclePause},
    phrase.kind !== 'snippet' && {
      ...createRemovalItem('markKnown'),
      icon: CircleCheck,
    },
  ];
  return (
    <>
      <RoundButton
        testID="card-menu-button"
        icon={EllipsisVertical}
        label={t('menu.title')}
        aria-busy={isBusy}
        disabled={isBusy}
        style={tw`-ml-1 -mr-2.5`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={t('menu.title')}
          items={items.filter(item => item !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
