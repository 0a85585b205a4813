import {mkdirSync} from 'node:fs';
import {join} from 'node:path';

import type {Logger} from 'pino';

import {
  type AccountCleaner,
  createAccountCleaner,
} from './accountDeletion/accountCleaner';
import {createIdentityProviders} from './auth/providers/createProviders';
import type {IdentityProviders} from './auth/providers/types';
import {createStores} from './billing/createStores';
import type {Stores} from './billing/types';
import type {Config} from './config';
import type {Database} from './database/database';
import {openDatabase} from './database/openDatabase';
import {DATABASE_FILE_NAME} from './dataDirectory';
import {openEmbeddings} from './embeddings/openEmbeddings';
import type {Embeddings} from './embeddings/types';
import {createExplainer, type Explainer} from './explanation/explainer';
import {createModelExplainer} from './explanation/modelExplainer';
import {type ActiveUploads, createActiveUploads} from './files/activeUploads';
import {createJobQueue, type JobQueue} from './jobs';
import {
  createLanguageModel,
  type LanguageModel,
} from './languageModel/languageModel';
import {LEXICON_DIRECTORY} from './lexicon/files';
import {openLexicon} from './lexicon/openLexicon';
import type {Lexicon} from './lexicon/types';
import {createPhraseIndex, type PhraseIndex} from './links/phraseIndex';
import {createLogger} from './logger';
import {createSmtpMailer, type Mailer} from './mail/mailer';
import {
  createPhoneModelGetter,
  type GetPhoneModel,
} from './speechModel/phoneModel';
import {createQueueTranscriber} from './transcription/remote/queueTranscriber';
import {
  createRemoteTasks,
  type RemoteTasks,
} from './transcription/remote/remoteTasks';
import {createTranscriber, type Transcriber} from './transcription/transcriber';
import {
  type CardTranslator,
  createCardTranslator,
} from './translation/cardTranslator';
import {createTranslator, type Translator} from './translation/translator';

/** What the routes need. */
export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  stores: Stores;
  lexicon: Lexicon;
  embeddings: Embeddings;
  phraseIndex: PhraseIndex;
  languageModel: LanguageModel;
  explainer: Explainer;
  translator: Translator;
  cardTranslator: CardTranslator;
  remoteTasks: RemoteTasks;
  transcriber: Transcriber;
  jobQueue: JobQueue;
  activeUploads: ActiveUploads;
  accountCleaner: AccountCleaner;
  getPhoneModel: GetPhoneModel;
  /** Returns the current time in Unix milliseconds. */
  getTime(): number;
}

export type DependencyOverrides = Partial<
  Omit<Dependencies, 'config' | 'activeUploads' | 'accountCleaner'>
>;

/** Creates the real implementation of each dependency that `overrides` lacks. */
export function createDependencies(
  config: Config,
  overrides: DependencyOverrides,
): Dependencies {
  mkdirSync(config.dataDirectory, {recursive: true, mode: 0o700});
  const {
    getTime = Date.now,
    getPhoneModel = createPhoneModelGetter(),
    logger = createLogger(config.logLevel),
    database = openDatabase(join(config.dataDirectory, DATABASE_FILE_NAME)),
    mailer = createSmtpMailer(config),
    identityProviders = createIdentityProviders(config, {
      getTime,
      fetchImplementation: fetch,
    }),
    stores = createStores({config, logger, getTime}),
    lexicon = openLexicon(LEXICON_DIRECTORY),
    embeddings = openEmbeddings(lexicon),
    phraseIndex = createPhraseIndex({config, database, embeddings, logger}),
    languageModel = createLanguageModel(config.languageModel, database, logger),
    explainer = createModelExplainer(createExplainer(lexicon), languageModel),
    translator = createTranslator(languageModel),
    cardTranslator = createCardTranslator({
      database,
      translator,
      logger,
      getTime,
    }),
    remoteTasks = createRemoteTasks(config.authSecret, getTime),
    transcriber = config.redisUrl
      ? createQueueTranscriber(config.redisUrl, remoteTasks, logger)
      : createTranscriber(config.speechModelDirectory),
    jobQueue = createJobQueue({
      database,
      logger,
      getTime,
      transcriber,
      dataDirectory: config.dataDirectory,
      lexiconDirectory: LEXICON_DIRECTORY,
      maxStorageBytesPerUser: config.maxStorageBytesPerUser,
      minPdfWorkerCount: config.minPdfWorkerCount,
      niceIncrement: config.workerNiceIncrement,
    }),
  } = overrides;
  const activeUploads = createActiveUploads();
  return {
    config,
    database,
    logger,
    mailer,
    identityProviders,
    stores,
    lexicon,
    embeddings,
    phraseIndex,
    languageModel,
    explainer,
    translator,
    cardTranslator,
    remoteTasks,
    transcriber,
    jobQueue,
    activeUploads,
    accountCleaner: createAccountCleaner({
      activeUploads,
      config,
      database,
      identityProviders,
      jobQueue,
      logger,
    }),
    getPhoneModel,
    getTime,
  };
}
