import Captions from 'lucide-react-native/icons/captions';
import Headphones from 'lucide-react-native/icons/headphones';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {MenuSheet} from '@ui/overlays';
import {usePushScreen} from '@core/navigation';

import {usePlayerContext} from '../logic/playerContext';

interface Props {
  title: string;
  onOpenTools(): void;
  onClose(): void;
}

/** The items refer to the Sentence that was current at the opening or, if there was none, to the current one. */
export function PlayerMenu({title, onOpenTools, onClose}: Props) {
  const {t} = useTranslation('player');
  const {player, sourceId, sentences, saveSentence} = usePlayerContext();
  const pushScreen = usePushScreen();
  const [initialIndex] = useState(
    player.listeningStore.getState().sentenceIndex,
  );
  const sentenceIndex = useStore(player.listeningStore, state =>
    initialIndex >= 0 ? initialIndex : Math.max(state.sentenceIndex, 0),
  );
  const sentence = sentences[sentenceIndex];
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
          onPress: () => pushScreen('EditSentence', {sentenceId: sentence.id}),
        },
      ]
    : [];
  const items = [
    {icon: Headphones, label: t('tools'), onPress: onOpenTools},
    ...sentenceItems,
    {
      icon: Captions,
      label: t(sentence ? 'replaceSubtitles' : 'addSubtitles'),
      onPress: () => pushScreen('Subtitles', {sourceId}),
    },
  ];
  return <MenuSheet title={title} items={items} onClose={onClose} />;
}
