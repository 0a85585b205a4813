import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {type AudiobookPlayer, estimateCharOffset} from '@core/audio';
import {useServices} from '@core/services';

import type {PageLocation, TextPosition} from '../bridge';
import {comparePositions} from '../comparePositions';
import {isSentenceOnPage, needsPageTurn} from './pageRules';

export interface PageControls {
  location: PageLocation | null;
  /** Highlights a Sentence without turning the page. */
  onSpokenSentenceChange(sentenceIndex: number | null): void;
  onMove(position: TextPosition): void;
}

/** Highlights the spoken Sentence and turns the pages with it, until the learner pages away. */
export function usePageFollowing(
  player: AudiobookPlayer,
  {location, onSpokenSentenceChange, onMove}: PageControls,
) {
  const {positionStore} = useServices().playback;
  const [isFollowing, setIsFollowing] = useState(true);
  /** The Sentence of a move that the page has not yet confirmed. */
  const pendingIndexRef = useRef<number | null>(null);
  const previousPositionRef = useRef(location?.position);

  function getSpokenPosition(): TextPosition | null {
    const {cue} = player.store.getState();
    return (
      cue && {
        sentenceIndex: cue.sentenceIndex,
        charOffset: estimateCharOffset(
          cue,
          positionStore.getState().positionMs,
        ),
      }
    );
  }

  function moveToNarration(): void {
    const spoken = getSpokenPosition();
    if (spoken) {
      pendingIndexRef.current = spoken.sentenceIndex;
      onMove(spoken);
    }
  }

  // A WebView in the background would queue the commands and replay them all.
  const updateHighlight = useEffectEvent(() => {
    if (AppState.currentState !== 'background') {
      onSpokenSentenceChange(getSpokenPosition()?.sentenceIndex ?? null);
    }
  });

  const updatePage = useEffectEvent(() => {
    const spoken = getSpokenPosition();
    if (!spoken || !location || AppState.currentState === 'background') {
      return;
    }
    if (!isFollowing) {
      setIsFollowing(isSentenceOnPage(location, spoken.sentenceIndex));
    } else if (
      needsPageTurn(location, spoken) &&
      pendingIndexRef.current !== spoken.sentenceIndex
    ) {
      moveToNarration();
    }
  });

  const handleLocationChange = useEffectEvent((page: PageLocation) => {
    const spoken = getSpokenPosition();
    const previousPosition = previousPositionRef.current ?? page.position;
    previousPositionRef.current = page.position;
    // A new layout keeps the position, and a move changes it.
    if (comparePositions(previousPosition, page.position) !== 0) {
      setIsFollowing(
        !spoken ||
          isSentenceOnPage(page, spoken.sentenceIndex) ||
          page.position.sentenceIndex === pendingIndexRef.current,
      );
      pendingIndexRef.current = null;
    }
    // A restarted page has lost the highlight.
    updateHighlight();
  });

  useEffect(() => {
    if (location) {
      handleLocationChange(location);
    }
  }, [location]);

  useEffect(
    () =>
      player.store.subscribe(({cue}) => {
        updateHighlight();
        if (!cue) {
          setIsFollowing(true);
        }
      }),
    [player],
  );
  useEffect(() => positionStore.subscribe(() => updatePage()), [positionStore]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      updateHighlight();
      updatePage();
    });
    return () => subscription.remove();
  }, []);

  return {isFollowing, moveToNarration};
}
