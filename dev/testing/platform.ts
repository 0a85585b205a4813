import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createShareInbox, type Platform} from '@core/platform';

import {createNodeArchiveReader} from '../node/archiveReader';
import {createNodeDatabaseDriver} from '../node/databaseDriver';
import {createNodeFileStore} from '../node/fileStore';
import {createNodePublicDownload} from '../node/publicDownload';
import {readFont} from '../node/readFont';
import {encodeGzipBody} from '../shared/encodeGzipBody';
import {createFakeStoreClient} from '../shared/fakeStoreClient';
import {createMemoryCrashReporter} from '../shared/memoryCrashReporter';
import {createFakeReminders} from './fakeReminders';
import {
  createFakeAudioDecoder,
  createFakeInferenceEngine,
} from './fakeSpeechPlatform';
import {createFakeVideo} from './fakeVideo';
import {
  createFakeConnectivity,
  createFakeFilePicker,
  createFakeHaptics,
  createFakeScreenWakeLock,
  createFakeSpeechSynthesizer,
  createMemoryClipboard,
  createMemoryKeyValueStore,
} from './platformFakes';

/** Defined by Jest, and by vitest with `globals`. */
declare const afterAll: ((hook: () => void) => void) | undefined;

const documentDirectories: string[] = [];

function deleteDocumentDirectories() {
  for (const directory of documentDirectories.splice(0)) {
    rmSync(directory, {recursive: true, force: true, maxRetries: 3});
  }
}

// A test runner's sandbox does not deliver the process's `exit` event.
if (typeof afterAll === 'function') {
  afterAll(deleteDocumentDirectories);
} else {
  process.once('exit', deleteDocumentDirectories);
}

/**
 * Creates one device: real SQLite and real files in a temporary directory that
 * is deleted after the test file, and in-memory fakes for the rest.
 */
export function createTestPlatform<Overrides extends Partial<Platform> = {}>(
  overrides?: Overrides,
) {
  const documentDirectory = mkdtempSync(join(tmpdir(), 'phrasetrail-device-'));
  documentDirectories.push(documentDirectory);

  const files = createNodeFileStore(documentDirectory);
  const defaults = {
    // No HTTP client supports this scheme, so a request fails without a socket.
    apiBaseUrl: 'unreachable://api',
    operator: {name: 'Example Ltd', email: 'support@example.com'},
    crashReporter: createMemoryCrashReporter(),
    databases: createNodeDatabaseDriver(documentDirectory),
    files,
    archives: createNodeArchiveReader(documentDirectory),
    filePicker: createFakeFilePicker(documentDirectory),
    storage: createMemoryKeyValueStore(),
    secureStorage: createMemoryKeyValueStore(),
    connectivity: createFakeConnectivity(),
    speech: createFakeSpeechSynthesizer(),
    haptics: createFakeHaptics(),
    screenWakeLock: createFakeScreenWakeLock(),
    clipboard: createMemoryClipboard(),
    reminders: createFakeReminders(),
    TimePicker: () => null,
    Video: createFakeVideo(),
    OrientationLock: () => null,
    unplayableExtensions: ['mkv', 'ogg'],
    WebView: () => null,
    PdfView: () => null,
    downloadPublicUrl: createNodePublicDownload(documentDirectory),
    audioDecoder: createFakeAudioDecoder(files),
    loadInferenceEngine: async () => createFakeInferenceEngine([]),
    shareFile: async () => {},
    deleteSharedFiles: async () => {},
    appleSignIn: null,
    googleSignIn: null,
    shareInbox: createShareInbox(),
    storeClient: createFakeStoreClient(createMemoryKeyValueStore()),
    readFont,
    encodeGzipBody,
    getLanguageTags: () => ['en-US'],
  } satisfies Platform;
  return {...defaults, ...(overrides as Overrides), documentDirectory};
}

export type TestPlatform = ReturnType<typeof createTestPlatform<{}>>;
