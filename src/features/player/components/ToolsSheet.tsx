import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Replace from 'lucide-react-native/icons/replace';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {MarksSwitchRow} from '@features/lookup';
import {ListGroup, ListRow, SwitchRow} from '@ui/components';
import {Sheet, useCloseSheet} from '@ui/overlays';
import type {MediaPlayer} from '@core/audio';
import type {Source} from '@core/corpus';
import {usePushScreen} from '@core/navigation';

import {SubtitleOffsetRow} from './SubtitleOffsetRow';
import {LoopChoices, RepeatPoints, SpeedChoices} from './ToolChoices';

interface TranscriptToolsProps {
  player: MediaPlayer;
  source: Source;
  isTextHidden: boolean;
  onTextHiddenChange(isTextHidden: boolean): void;
}

function TranscriptTools({
  player,
  source,
  isTextHidden,
  onTextHiddenChange,
}: TranscriptToolsProps) {
  const {t} = useTranslation('player');
  const closeSheet = useCloseSheet();
  const pushScreen = usePushScreen();
  const isPausing = useStore(
    player.listeningStore,
    state => state.pausesAfterSentence,
  );

  function startDictation(): void {
    player.setModes({isDictating: true});
    player.skip(0);
  }

  return (
    <ListGroup>
      <SwitchRow
        icon={CirclePause}
        label={t('pauseAfterSentence')}
        isOn={isPausing}
        onChange={pausesAfterSentence => player.setModes({pausesAfterSentence})}
      />
      <SwitchRow
        icon={EyeOff}
        label={t('hideText')}
        isOn={isTextHidden}
        onChange={onTextHiddenChange}
      />
      <MarksSwitchRow />
      <ListRow
        icon={Keyboard}
        label={t('dictation.title')}
        onPress={() => closeSheet(startDictation)}
      />
      <SubtitleOffsetRow source={source} />
      <ListRow
        icon={Replace}
        label={t('replaceWords')}
        onPress={() =>
          closeSheet(() => pushScreen('ReplaceWords', {sourceId: source.id}))
        }
      />
    </ListGroup>
  );
}

interface Props extends TranscriptToolsProps {
  hasTranscript: boolean;
  onClose(): void;
}

export function ToolsSheet({hasTranscript, onClose, ...props}: Props) {
  const {t} = useTranslation('player');
  return (
    <Sheet title={t('tools')} onClose={onClose}>
      {hasTranscript && <LoopChoices player={props.player} />}
      <RepeatPoints player={props.player} />
      <SpeedChoices />
      {hasTranscript && <TranscriptTools {...props} />}
    </Sheet>
  );
}
