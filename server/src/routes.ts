import {ACCOUNT_DELETION_ROUTES} from './accountDeletion/routes';
import {AUTH_ROUTES} from './auth/routes';
import {BILLING_ROUTES} from './billing/routes';
import {CONVERSION_ROUTES} from './conversion/routes';
import {DICTIONARY_ROUTES} from './dictionaries/routes';
import {DOCUMENT_ROUTES} from './documents/routes';
import {EXPLANATION_ROUTES} from './explanation/routes';
import {FILE_ROUTES} from './files/routes';
import {HEALTH_ROUTES} from './health/routes';
import type {Route} from './http/route';
import {LEXICON_ROUTES} from './lexicon/routes';
import {LINK_ROUTES} from './links/routes';
import {SPEECH_MODEL_ROUTES} from './speechModel/routes';
import {SYNC_ROUTES} from './sync/routes';
import {WORKER_ROUTES} from './transcription/remote/routes';
import {TRANSCRIPTION_ROUTES} from './transcription/routes';
import {TRANSLATION_ROUTES} from './translation/routes';
import {USER_ROUTES} from './users/routes';

export const ROUTES: readonly Route[] = [
  ...HEALTH_ROUTES,
  ...AUTH_ROUTES,
  ...USER_ROUTES,
  ...ACCOUNT_DELETION_ROUTES,
  ...BILLING_ROUTES,
  ...SYNC_ROUTES,
  ...FILE_ROUTES,
  ...CONVERSION_ROUTES,
  ...TRANSCRIPTION_ROUTES,
  ...WORKER_ROUTES,
  ...LEXICON_ROUTES,
  ...EXPLANATION_ROUTES,
  ...LINK_ROUTES,
  ...TRANSLATION_ROUTES,
  ...DOCUMENT_ROUTES,
  ...DICTIONARY_ROUTES,
  ...SPEECH_MODEL_ROUTES,
];
