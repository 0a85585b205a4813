import {createNativeStackNavigator} from '@react-navigation/native-stack';

import {
  AboutScreen,
  LegalDocumentScreen,
  LicenseScreen,
  LicensesScreen,
} from '@features/about';
import {SignInScreen, VerifyCodeScreen} from '@features/auth';
import {PaywallHost, PaywallScreen} from '@features/billing';
import {DictionariesScreen} from '@features/dictionaries';
import {ExportScreen} from '@features/export';
import {
  ChooseMediaScreen,
  ImportScreen,
  PasteTextScreen,
  VideoLinkScreen,
} from '@features/import';
import {IncomingShareHost} from '@features/incoming';
import {DictionaryArticleScreen} from '@features/lookup';
import {EditPhraseScreen, WordDetailScreen} from '@features/phrases';
import {
  EditSentenceScreen,
  PlayerScreen,
  ReplaceWordsScreen,
  SubtitlesScreen,
} from '@features/player';
import {PodcastScreen, PodcastsScreen} from '@features/podcasts';
import {
  ContentsScreen,
  PdfContentsScreen,
  ReaderScreen,
  SearchScreen,
} from '@features/reader';
import {ReminderScheduler} from '@features/reminder';
import {
  ReviewScopesScreen,
  ReviewSessionScreen,
  SuspendedCardsScreen,
} from '@features/review';
import {
  AccountScreen,
  DeleteAccountScreen,
  LevelQuestionScreen,
  SettingsScreen,
  StorageScreen,
} from '@features/settings';
import {SourceDetailScreen} from '@features/sourceDetail';
import {StatsScreen} from '@features/stats';
import {ModelPickerHost, TranscriptionWakeLock} from '@features/transcription';
import {WordListResultScreen, WordListsScreen} from '@features/wordLists';
import type {StackRoutes} from '@core/navigation';
import {useSetting} from '@core/services';

import {FileAccessHost} from '../FileAccessHost';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

/**
 * No screen uses a modal `presentation`: iOS would draw it above the sheets
 * and dialogs, which are siblings of this navigator.
 */
export function RootNavigator({hasAccount}: {hasAccount: boolean}) {
  const hasLevel = useSetting('level') !== null;
  return (
    <>
      <Stack.Navigator screenOptions={{headerShown: false}}>
        {hasAccount && !hasLevel && (
          <Stack.Screen name="LevelQuestion" component={LevelQuestionScreen} />
        )}
        {hasAccount && hasLevel && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="PasteText" component={PasteTextScreen} />
            <Stack.Screen name="VideoLink" component={VideoLinkScreen} />
            <Stack.Screen name="ChooseMedia" component={ChooseMediaScreen} />
            <Stack.Screen name="Podcasts" component={PodcastsScreen} />
            <Stack.Screen name="Podcast" component={PodcastScreen} />
            <Stack.Screen name="WordLists" component={WordListsScreen} />
            <Stack.Screen
              name="WordListResult"
              component={WordListResultScreen}
            />
            <Stack.Screen name="SourceDetail" component={SourceDetailScreen} />
            <Stack.Screen name="Reader" component={ReaderScreen} />
            <Stack.Screen name="ReaderContents" component={ContentsScreen} />
            <Stack.Screen name="ReaderSearch" component={SearchScreen} />
            <Stack.Screen name="PdfContents" component={PdfContentsScreen} />
            <Stack.Screen name="Subtitles" component={SubtitlesScreen} />
            <Stack.Screen name="ReplaceWords" component={ReplaceWordsScreen} />
            <Stack.Screen name="EditSentence" component={EditSentenceScreen} />
            <Stack.Screen name="Player" component={PlayerScreen} />
            <Stack.Screen name="WordDetail" component={WordDetailScreen} />
            <Stack.Screen name="EditPhrase" component={EditPhraseScreen} />
            <Stack.Screen
              name="ReviewSession"
              component={ReviewSessionScreen}
            />
            <Stack.Screen name="Stats" component={StatsScreen} />
            <Stack.Screen name="ReviewScopes" component={ReviewScopesScreen} />
            <Stack.Screen
              name="SuspendedCards"
              component={SuspendedCardsScreen}
            />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountScreen}
            />
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
            <Stack.Screen name="Dictionaries" component={DictionariesScreen} />
            <Stack.Screen
              name="DictionaryArticle"
              component={DictionaryArticleScreen}
            />
          </>
        )}
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        <Stack.Screen name="Terms" component={LegalDocumentScreen} />
        <Stack.Screen name="PrivacyPolicy" component={LegalDocumentScreen} />
      </Stack.Navigator>
      {hasAccount && <ModelPickerHost />}
      {hasAccount && <TranscriptionWakeLock />}
      {hasAccount && hasLevel && <PaywallHost />}
      <FileAccessHost />
      {hasAccount && hasLevel && <IncomingShareHost />}
      <ReminderScheduler hasAccount={hasAccount} />
    </>
  );
}
