import {useMemo, useState} from 'react';

import {createSentenceSnippet, useSaveSnippet} from '@features/lookup';
import type {Source, TimedSentence} from '@core/corpus';

import {PlayerContext, type PlayerContextValue} from '../logic/playerContext';
import {useMediaPlayer} from '../logic/useMediaPlayer';
import {PlayerLayout} from './PlayerLayout';
import {ToolsSheet} from './ToolsSheet';

interface Props {
  source: Source;
  sentences: TimedSentence[];
  linkedSentenceId: string | undefined;
}

export function SourcePlayer({source, sentences, linkedSentenceId}: Props) {
  const {player, hasFile} = useMediaPlayer(source, sentences, linkedSentenceId);
  const {mutate: saveSnippet} = useSaveSnippet();
  const [isTextHidden, setIsTextHidden] = useState(false);
  const [areToolsOpen, setAreToolsOpen] = useState(false);
  const {id: sourceId, subtitleOffsetMs} = source;
  const context = useMemo<PlayerContextValue>(
    () => ({
      player,
      sourceId,
      sentences,
      subtitleOffsetMs,
      isTextHidden,
      saveSentence: ({id, text}) =>
        saveSnippet(createSentenceSnippet(id, text)),
    }),
    [isTextHidden, player, saveSnippet, sentences, sourceId, subtitleOffsetMs],
  );

  return (
    <PlayerContext value={context}>
      <PlayerLayout
        source={source}
        hasFile={hasFile}
        onOpenTools={() => setAreToolsOpen(true)}
      />
      {areToolsOpen && (
        <ToolsSheet
          player={player}
          source={source}
          hasTranscript={sentences.length > 0}
          isTextHidden={isTextHidden}
          onTextHiddenChange={setIsTextHidden}
          onClose={() => setAreToolsOpen(false)}
        />
      )}
    </PlayerContext>
  );
}
