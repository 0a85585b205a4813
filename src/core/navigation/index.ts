import type {SourceType, Span} from '@phrasetrail/corpus';
import {
  type NavigatorScreenParams,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useCallback} from 'react';

import type {PaywallReason} from '@core/billing';
import {
  isMediaSource,
  type PhraseFilter,
  type PhraseSortMode,
  type ReviewScope,
} from '@core/corpus';
import type {PdfOutlineEntry} from '@core/platform';

export {useBackAction} from './useBackAction';

export type TabRoutes = {
  Library: undefined;
  /** `sourceId` filters the list to one Source. */
  Phrases: {sourceId: string} | undefined;
  Review: undefined;
  /** `lemma` is the center of the graph. */
  Network: {lemma: string} | undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  SignIn: undefined;
  VerifyCode: {email: string; resendAt: number; codeLength: number};
  /** `filesHandle` comes from `shareInbox.registerFiles`. Its files are imported at once. */
  Import: {folderId: string | null; filesHandle?: number};
  PasteText: {folderId: string | null; text?: string; title?: string};
  VideoLink: {folderId: string | null; text?: string};
  /** `filesHandle` names the subtitle file to attach. */
  ChooseMedia: {filesHandle: number} | undefined;
  Podcasts: {folderId: string | null};
  Podcast: {urlKey: string; folderId: string | null};
  /** The file of `filesHandle` opens in the preview. */
  WordLists: {filesHandle: number} | undefined;
  WordListResult: {listId: string};
  LevelQuestion: undefined;
  SourceDetail: {sourceId: string};
  Reader: {
    sourceId: string;
    /** Highlights that Sentence and leaves the reading position alone. */
    sentenceId?: string;
    /** Selects the page with this Phrase if the Sentence spans several. */
    phraseId?: string;
    /** The result of `ReaderContents`. */
    selectedSectionIndex?: number;
    /** The result of `PdfContents`. */
    selectedPage?: number;
    /** This and `searchText` are the result of `ReaderSearch`. */
    selectedMatch?: {sentenceIndex: number; span: Span};
    searchText?: string;
  };
  ReaderContents: {sourceId: string; currentSectionIndex: number};
  ReaderSearch: {sourceId: string; searchText?: string};
  PdfContents: {
    sourceId: string;
    outline: PdfOutlineEntry[];
    currentPage: number;
  };
  /** `sentenceId` starts at that Sentence and leaves the stored position alone. */
  Player: {sourceId: string; sentenceId?: string};
  Subtitles: {sourceId: string; filesHandle?: number};
  ReplaceWords: {sourceId: string};
  EditSentence: {sentenceId: string};
  WordDetail: {phraseId: string};
  EditPhrase: {phraseId: string};
  ReviewSession: {scope: ReviewScope} | undefined;
  ReviewScopes: undefined;
  SuspendedCards: undefined;
  Stats: undefined;
  /** `title` names the Source or Folder of `filter`. */
  Export: {
    phraseIds?: string[];
    filter?: PhraseFilter;
    title?: string;
    sortMode?: PhraseSortMode;
  };
  Paywall: {reason: PaywallReason};
  Settings: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  Storage: undefined;
  About: undefined;
  Terms: undefined;
  PrivacyPolicy: undefined;
  Licenses: undefined;
  License: {index: number};
  Dictionaries: undefined;
  /** `anchor` is the `id` of the element to scroll to. */
  DictionaryArticle: {word: string; dictionaryId: string; anchor?: string};
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}

/**
 * Returns a function that pushes a screen even if one of that name is on top.
 * Unlike `navigation.push`, it also works inside a sheet.
 */
export function usePushScreen() {
  const navigation = useNavigation();
  return useCallback(
    <Name extends keyof StackRoutes>(name: Name, params: StackRoutes[Name]) =>
      navigation.dispatch(StackActions.push(name, params)),
    [navigation],
  );
}

type SourceTarget = Pick<
  StackRoutes['Reader'],
  'sourceId' | 'sentenceId' | 'phraseId'
>;

/** Returns a function that opens a Source, or one of its Sentences, in the Player or the Reader. */
export function useOpenSource() {
  const navigation = useNavigation();
  return (type: SourceType, target: SourceTarget) =>
    navigation.navigate(isMediaSource({type}) ? 'Player' : 'Reader', target);
}
