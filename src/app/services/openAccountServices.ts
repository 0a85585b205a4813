import {type Account, openAccount} from '@core/account';
import {createImporter, resumeInterruptedWork} from '@core/corpus';
import {handleExplainRequest} from '@core/lexicon';
import type {
  AccountServices,
  AppServices,
  QueuedRequests,
} from '@core/services';
import type {User} from '@core/session';

function logError(error: unknown): void {
  console.error(error);
}

/** Opens the data of `userId`, or of the guest if it is null, and resumes its background work. */
export async function openAccountServices(
  {platform, api, session, settings}: AppServices,
  userId: string | null,
): Promise<AccountServices> {
  async function applyUser(user: User): Promise<void> {
    if (!account.requestQueue.hasPending('updateUser')) {
      const {explanationLang, autoPronounce, voice, dailyNewLimit} = user;
      await settings.update({
        explanationLang,
        autoPronounce,
        voice,
        dailyNewLimit,
      });
    }
    await session.updateUser(user);
  }

  const account: Account<QueuedRequests> = await openAccount<QueuedRequests>({
    platform,
    api,
    userId,
    requestHandlers: {
      explain: handleExplainRequest,
      async updateUser(body, context) {
        await context.api.request('patch', '/me', {
          body,
          signal: context.signal,
        });
        // A sync in flight still carries the old settings. It must end while this request is pending.
        await account.syncEngine.syncNow();
      },
    },
    onUser: user => applyUser(user).catch(logError),
    onError: logError,
  });

  const {database} = account;
  const {files} = platform;
  const importer = createImporter({database, files, getTime: Date.now});
  const resumedWork = resumeInterruptedWork(database, files, importer).catch(
    logError,
  );
  return {
    ...account,
    importer,
    async close() {
      await resumedWork;
      await importer.close();
      await account.close();
    },
  };
}
