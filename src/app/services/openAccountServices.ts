import {type Account, openAccount} from '@core/account';
import {createActivityRecorder} from '@core/activity';
import {createBilling, getMaxSourceCount} from '@core/billing';
import {createImporter, resumeInterruptedWork} from '@core/corpus';
import {createErrorLogger} from '@core/diagnostics';
import {
  handleDeleteDictionaryRequest,
  openDictionaries,
} from '@core/dictionaries';
import {createSourceFormats} from '@core/formats';
import {handleExplainRequest} from '@core/lexicon';
import {deleteLinkDownloads} from '@core/links';
import {createPdfPasswords} from '@core/pdf';
import type {JobKind} from '@core/platform';
import {createPodcasts} from '@core/podcasts';
import {getLocalTime} from '@core/scheduler';
import type {
  AccountServices,
  AppServices,
  QueuedRequests,
} from '@core/services';
import type {User} from '@core/session';
import {createSourceFiles} from '@core/sourceFiles';
import {
  createCloudTranscriber,
  createLocalTranscriber,
} from '@core/transcription';
import {undoUnfinishedWordLists} from '@core/wordLists';

import {watchJobFailures} from './watchJobFailures';

/** Opens the data of `user`, or of the guest if it is null, and resumes its background work. */
export async function openAccountServices(
  {
    platform,
    api,
    session,
    settings,
    membershipGate,
    playback,
    coreLexicon,
    importedLexicon,
    speechModel,
  }: AppServices,
  user: User | null,
): Promise<AccountServices> {
  const createLogger = (job: JobKind) =>
    createErrorLogger(platform.crashReporter, job);

  function loadStudySettings(latestUser: User | null): void {
    settings.loadStudySettings(
      latestUser,
      account.requestQueue.listPending('updateUser'),
    );
  }

  const account: Account<QueuedRequests> = await openAccount<QueuedRequests>({
    platform,
    api,
    userId: user?.id ?? null,
    requestHandlers: {
      deleteDictionary: handleDeleteDictionaryRequest,
      explain: handleExplainRequest,
      async updateUser(body, context) {
        const updatedUser = await context.api.request('patch', '/me', {
          body,
          signal: context.signal,
        });
        // A sync in flight still carries the old settings. It must end while this request is pending.
        await account.syncEngine.syncNow();
        await session.updateUser(updatedUser);
      },
    },
    independentKinds: ['deleteDictionary', 'explain'],
    onUser(latestUser) {
      loadStudySettings(latestUser);
      session.updateUser(latestUser).catch(createLogger('sync'));
    },
    onError: createLogger('sync'),
  });
  loadStudySettings(user);

  const {database} = account;
  const {files} = platform;
  const formats = createSourceFormats(platform);
  const billing = createBilling({
    platform,
    userId: user?.id ?? null,
    api,
    session,
    syncEngine: account.syncEngine,
    getTime: Date.now,
  });
  const {requireMembership} = membershipGate;
  const importer = createImporter({
    database,
    files,
    formats,
    unplayableExtensions: platform.unplayableExtensions,
    sourceLimit: {
      getMaxCount: () =>
        getMaxSourceCount(session.store.getState(), Date.now()),
      requestUpgrade: title => requireMembership({kind: 'sourceLimit', title}),
    },
    getTime: Date.now,
  });
  const sourceFiles = createSourceFiles({
    database,
    files,
    formats,
    api: user && api.forUser(user.id),
    connectivity: platform.connectivity,
    downloadPublicUrl: platform.downloadPublicUrl,
    settings,
    onUploaded: account.syncEngine.syncNow,
    onError: createLogger('transfer'),
  });
  const pdfPasswords = createPdfPasswords({
    platform,
    userId: user?.id ?? null,
    api,
    database,
    syncEngine: account.syncEngine,
  });
  await deleteLinkDownloads(files).catch(createLogger('cleanup'));
  const podcasts = createPodcasts({
    platform,
    database,
    importer,
    getTime: Date.now,
    onError: createLogger('podcast'),
  });
  const localTranscriber = createLocalTranscriber({
    platform,
    database,
    speechModel,
    sourceFiles,
    onError: createLogger('localTranscription'),
  });
  const cloudTranscriber = createCloudTranscriber({
    api: user && api.forUser(user.id),
    connectivity: platform.connectivity,
    database,
    syncEngine: account.syncEngine,
    sourceFiles,
    // After a failed sync, the phone may still see a member whom the server would refuse again.
    requestUpgrade: async title =>
      !billing.getEntitlement().active &&
      requireMembership({kind: 'cloudMinutes', title}),
    onError: createLogger('cloudTranscription'),
  });
  const activityRecorder = createActivityRecorder({
    database,
    playback,
    getTime: () => getLocalTime(Date.now()),
    onError: createLogger('activityRecording'),
  });
  const dictionaries = await openDictionaries({
    platform,
    userId: user?.id ?? null,
    api,
    requestQueue: account.requestQueue,
    settings,
    lexicon: importedLexicon,
    onError: createLogger('dictionary'),
  });
  const failureWatcher = await watchJobFailures(
    {...account, coreLexicon, dictionaries},
    platform.crashReporter,
  );
  const resumedWork = resumeInterruptedWork(database, files, importer).catch(
    createLogger('import'),
  );
  const wordListCleanup = undoUnfinishedWordLists(database).catch(
    createLogger('wordList'),
  );
  return {
    ...account,
    activityRecorder,
    billing,
    cloudTranscriber,
    dictionaries,
    importer,
    localTranscriber,
    sourceFiles,
    pdfPasswords,
    podcasts,
    async close() {
      // Stopping stores the position, so the database must still be open.
      playback.stop(playback.store.getState().session);
      await activityRecorder.close();
      await billing.close();
      await resumedWork;
      await wordListCleanup;
      await dictionaries.close();
      await cloudTranscriber.close();
      await localTranscriber.close();
      await podcasts.close();
      await importer.close();
      await sourceFiles.close();
      await pdfPasswords.close();
      await failureWatcher.close();
      await account.close();
    },
  };
}
