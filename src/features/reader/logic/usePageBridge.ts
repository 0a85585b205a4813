import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';

import type {Source} from '@core/corpus';
import type {WebViewHandle} from '@core/platform';
import {useServices} from '@core/services';

import {
  type PageCommand,
  type PageEvent,
  type PageLocation,
  type PageSelection,
  type PageTarget,
  parseEvent,
  type Popup,
  type TappedWord,
  type TextPosition,
} from '../bridge';
import {getSourceBookDirectory, isBook} from './book';
import {getPositionTarget} from './positions';
import {useAppearance} from './useAppearance';

const LOAD_TIMEOUT_MS = 20_000;

interface PageState {
  status: 'loading' | 'visible' | 'failed';
  /** The Sections that the page has requested. */
  sectionIndexes: number[];
  selection: PageSelection | null;
  popup: Popup | null;
}

const INITIAL_STATE: PageState = {
  status: 'loading',
  sectionIndexes: [],
  selection: null,
  popup: null,
};
const FAILED_STATE: PageState = {...INITIAL_STATE, status: 'failed'};

interface Options {
  source: Source;
  initialTarget: PageTarget;
  onLocationChange(location: PageLocation, isMove: boolean): void;
  onLinkFollow(): void;
  onWordTap(word: TappedWord): void;
}

export type PageBridge = ReturnType<typeof usePageBridge>;

/** The app's side of the bridge. A restarted page returns to the last position. */
export function usePageBridge({
  source,
  initialTarget,
  onLocationChange,
  onLinkFollow,
  onWordTap,
}: Options) {
  const appearance = useAppearance();
  const {files} = useServices().platform;
  const webViewRef = useRef<WebViewHandle>(null);
  const targetRef = useRef(initialTarget);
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

  function moveToTarget(target: PageTarget): void {
    // The process can have ended under the screen that chose `target`.
    targetRef.current = target;
    sendCommand({...target, type: 'showPosition', isMove: true});
  }

  function initializePage(): void {
    setState(INITIAL_STATE);
    sendCommand({type: 'setAppearance', appearance});
    if (isBook(source)) {
      const directoryUri = files.getUri(getSourceBookDirectory(source.id));
      sendCommand({type: 'openBook', directoryUri, sections: source.sections});
    }
    sendCommand({...targetRef.current, type: 'showPosition', isMove: false});
  }

  function handleEvent(event: PageEvent | null): void {
    switch (event?.type) {
      case 'ready':
        return initializePage();
      case 'failed':
        return setState(FAILED_STATE);
      case 'sectionsRequested':
        return updateState({
          sectionIndexes: event.sectionIndexes.filter(
            index => index < source.sections.length,
          ),
        });
      case 'locationChanged':
        targetRef.current = event.location;
        updateState({status: 'visible'});
        return onLocationChange(event.location, event.isMove);
      case 'wordTapped':
        return onWordTap(event.word);
      case 'popupRequested':
        return updateState({popup: event.popup});
      case 'linkFollowed':
        return onLinkFollow();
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
    moveToPosition: (position: TextPosition) =>
      moveToTarget(getPositionTarget(source.sections, position)),
    moveToTarget,
    closePopup: () => updateState({popup: null}),
    restartPage(): void {
      setState(INITIAL_STATE);
      setRestartCount(count => count + 1);
    },
  };
}
