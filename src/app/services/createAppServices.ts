import {createAccountDeletion} from '@core/accountDeletion';
import {createPlayback, createPronouncer} from '@core/audio';
import {createMembershipGate} from '@core/billing';
import {createErrorLogger} from '@core/diagnostics';
import {createImportedLexicon} from '@core/dictionaries';
import {createCoreLexicon, createLookupService} from '@core/lexicon';
import type {Platform} from '@core/platform';
import type {AppServices} from '@core/services';
import {createSession} from '@core/session';
import {createSettings} from '@core/settings';
import {createSpeechModelFiles} from '@core/transcription';

export function createAppServices(platform: Platform): AppServices {
  const {api, session} = createSession(platform);
  const settings = createSettings(platform.storage);
  // The first update comes from `settings.restore`, so nothing is sent before the stored choice is known.
  settings.store.subscribe(({sendsErrorReports}) =>
    platform.crashReporter.setEnabled(sendsErrorReports),
  );
  const coreLexicon = createCoreLexicon(platform, api);
  const importedLexicon = createImportedLexicon(
    createErrorLogger(platform.crashReporter, 'dictionary'),
  );
  const pronouncer = createPronouncer(
    platform.speech,
    () => settings.store.getState().voice,
  );
  return {
    platform,
    api,
    session,
    accountDeletion: createAccountDeletion({
      platform,
      api,
      session,
      onError: createErrorLogger(platform.crashReporter, 'cleanup'),
    }),
    settings,
    membershipGate: createMembershipGate(session, Date.now),
    coreLexicon,
    importedLexicon,
    lookupService: createLookupService({
      api,
      getProviders: () => [importedLexicon, coreLexicon],
    }),
    pronouncer,
    playback: createPlayback(pronouncer),
    speechModel: createSpeechModelFiles(platform, api),
  };
}
