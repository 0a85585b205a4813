import Captions from 'lucide-react-native/icons/captions';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Headphones from 'lucide-react-native/icons/headphones';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton, StackHeader} from '@ui/components';
import {type MenuItem, MenuSheet} from '@ui/overlays';
import {usePushScreen} from '@core/navigation';

import {usePlayerContext} from '../logic/playerContext';
import {TranslationButton} from './TranslationButton';

export function PlayerHeader({
  title,
  onOpenTools,
}: {
  title: string;
  onOpenTools(): void;
}) {
  const {t} = useTranslation('player');
  const {player, sourceId, sentences, saveSentence} = usePlayerContext();
  const pushScreen = usePushScreen();
  const [menuItems, setMenuItems] = useState<MenuItem[] | null>(null);

  /** The items refer to the Sentence that is current when the menu opens. */
  function openMenu(): void {
    const sentence =
      sentences[Math.max(player.listeningStore.getState().sentenceIndex, 0)];
    const sentenceItems = sentence
      ? [
          {
            icon: Quote,
            label: t('saveSentence'),
            onPress: () => saveSentence(sentence),
          },
          {
            icon: Pencil,
            label: t('editSentence'),
            onPress: () =>
              pushScreen('EditSentence', {sentenceId: sentence.id}),
          },
        ]
      : [];
    setMenuItems([
      {icon: Headphones, label: t('tools'), onPress: onOpenTools},
      ...sentenceItems,
      {
        icon: Captions,
        label: t(sentence ? 'replaceSubtitles' : 'addSubtitles'),
        onPress: () => pushScreen('Subtitles', {sourceId}),
      },
    ]);
  }

  return (
    <StackHeader title={title}>
      <TranslationButton />
      <RoundButton
        testID="player-menu-button"
        icon={EllipsisVertical}
        label={t('more')}
        onPress={openMenu}
      />
      {menuItems && (
        <MenuSheet
          title={title}
          items={menuItems}
          onClose={() => setMenuItems(null)}
        />
      )}
    </StackHeader>
  );
}
