import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';

import {findSectionIndex, type Source} from '@core/corpus';
import type {WebViewHandle} from '@core/platform';

import {
  type PageCommand,
  type PageEvent,
  type PageLocation,
  type PageSelection,
  parseEvent,
  type TappedWord,
  type TextPosition,
} from '../bridge';
import {useAppearance} from './useAppearance';

const LOAD_TIMEOUT_MS = 20_000;

interface PageState {
  status: 'loading' | 'visible' | 'failed';
  /** The Sections that the page has requested. */
  sectionIndexes: number[];
  selection: PageSelection | null;
}

const INITIAL_STATE: PageState = {
  status: 'loading',
  sectionIndexes: [],
  selection: null,
};
const FAILED_STATE: PageState = {...INITIAL_STATE, status: 'failed'};

interface Options {
  source: Source;
  initialPosition: TextPosition;
  onLocationChange(location: PageLocation, isMove: boolean): void;
  onWordTap(word: TappedWord): void;
}

export type PageBridge = ReturnType<typeof usePageBridge>;

/** The app's side of the bridge. A restarted page returns to the last position. */
export function usePageBridge({
  source,
  initialPosition,
  onLocationChange,
  onWordTap,
}: Options) {
  const appearance = useAppearance();
  const webViewRef = useRef<WebViewHandle>(null);
  const positionRef = useRef(initialPosition);
  const [restartCount, setRestartCount] = useState(0);
  const [state, setState] = useState(INITIAL_STATE);

  const sendCommand = useCallback((command: PageCommand) => {
    webViewRef.current?.postMessage(JSON.stringify(command));
  }, []);

  useEffect(() => {
    sendCommand({type: 'setAppearance', appearance});
  }, [appearance, sendCommand]);

  // A page under another screen receives no Sections, so it cannot time out.
  const isLoading = useIsFocused() && state.status === 'loading';
  useEffect(() => {
    if (isLoading) {
      const timer = setTimeout(() => setState(FAILED_STATE), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
  }, [isLoading]);

  function updateState(changes: Partial<PageState>): void {
    setState(previousState => ({...previousState, ...changes}));
  }

  function showPosition(position: TextPosition, isMove: boolean): void {
    const {sentenceIndex} = position;
    const sectionIndex = findSectionIndex(source.sections, sentenceIndex);
    sendCommand({type: 'showPosition', sectionIndex, position, isMove});
  }

  function handleEvent(event: PageEvent | null): void {
    switch (event?.type) {
      case 'ready':
        setState(INITIAL_STATE);
        sendCommand({type: 'setAppearance', appearance});
        return showPosition(positionRef.current, false);
      case 'failed':
        return setState(FAILED_STATE);
      case 'sectionsRequested':
        return updateState({
          sectionIndexes: event.sectionIndexes.filter(
            index => index < source.sections.length,
          ),
        });
      case 'locationChanged':
        positionRef.current = event.location.position;
        updateState({status: 'visible'});
        return onLocationChange(event.location, event.isMove);
      case 'wordTapped':
        return onWordTap(event.word);
      case 'selectionChanged':
        return updateState({selection: event.selection});
    }
  }

  return {
    ...state,
    webViewRef,
    restartCount,
    sendCommand,
    handleMessage: (data: string) => handleEvent(parseEvent(data)),
    moveToPosition: (position: TextPosition) => showPosition(position, true),
    restartPage(): void {
      setState(INITIAL_STATE);
      setRestartCount(count => count + 1);
    },
  };
}
