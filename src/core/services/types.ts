import type {Account} from '@core/account';
import type {AccountDeletion} from '@core/accountDeletion';
import type {ActivityRecorder} from '@core/activity';
import type {ApiClient} from '@core/api';
import type {Playback, Pronouncer} from '@core/audio';
import type {Billing, MembershipGate} from '@core/billing';
import type {Importer} from '@core/corpus';
import type {Dictionaries, ImportedLexicon} from '@core/dictionaries';
import type {CoreLexicon, ExplainRequest, LookupService} from '@core/lexicon';
import type {PdfPasswords} from '@core/pdf';
import type {Platform} from '@core/platform';
import type {Podcasts} from '@core/podcasts';
import type {Session} from '@core/session';
import type {Settings, StudySettings} from '@core/settings';
import type {SourceFiles} from '@core/sourceFiles';
import type {
  CloudTranscriber,
  LocalTranscriber,
  SpeechModelFiles,
} from '@core/transcription';

/** The services that live as long as the app. */
export interface AppServices {
  platform: Platform;
  api: ApiClient;
  session: Session;
  accountDeletion: AccountDeletion;
  settings: Settings;
  membershipGate: MembershipGate;
  pronouncer: Pronouncer;
  playback: Playback;
  coreLexicon: CoreLexicon;
  importedLexicon: ImportedLexicon;
  lookupService: LookupService;
  speechModel: SpeechModelFiles;
}

/** The parameters of each kind of request that can wait for a connection. */
export interface QueuedRequests {
  deleteDictionary: {id: string};
  explain: ExplainRequest;
  updateUser: Partial<StudySettings>;
}

/** The services of the signed-in user or of the guest. */
export interface AccountServices extends Account<QueuedRequests> {
  activityRecorder: ActivityRecorder;
  billing: Billing;
  cloudTranscriber: CloudTranscriber;
  dictionaries: Dictionaries;
  importer: Importer;
  localTranscriber: LocalTranscriber;
  pdfPasswords: PdfPasswords;
  podcasts: Podcasts;
  sourceFiles: SourceFiles;
}
