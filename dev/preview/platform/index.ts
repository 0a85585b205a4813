import type {Platform} from '@core/platform';

import {createArchiveReader} from '../../shared/archiveReader';
import {encodeGzipBody} from '../../shared/encodeGzipBody';
import {createFakeStoreClient} from '../../shared/fakeStoreClient';
import {createMemoryCrashReporter} from '../../shared/memoryCrashReporter';
import {filePicker} from '../files/filePicker';
import {fileStore} from '../files/fileStore';
import {getFile, openWritableFile} from '../files/opfs';
import {readFont} from '../files/readFont';
import {shareFile} from '../files/shareFile';
import {createDropInbox} from '../files/shareInbox';
import {CanvasPdfView} from '../pdf/CanvasPdfView';
import {downloadPublicUrl} from '../publicUrls/downloadPublicUrl';
import {audioDecoder, loadInferenceEngine} from '../speech/workerClient';
import {createDatabaseDriver} from '../sqlite/databaseDriver';
import {BrowserOrientationLock} from './BrowserOrientationLock';
import {
  clipboard,
  connectivity,
  createLocalStorageStore,
  haptics,
  screenWakeLock,
  speech,
} from './device';
import {HtmlTimePicker} from './HtmlTimePicker';
import {HtmlVideo} from './HtmlVideo';
import {IframeWebView} from './IframeWebView';
import {createBrowserReminders} from './reminders';
import {appleSignIn, googleSignIn} from './signIn';

export function createPreviewPlatform(): Platform {
  return {
    apiBaseUrl: `${location.origin}/api`,
    operator: {name: 'Example Ltd', email: 'support@example.com'},
    crashReporter: createMemoryCrashReporter(),
    databases: createDatabaseDriver(),
    files: fileStore,
    archives: createArchiveReader({openBlob: getFile, openWritableFile}),
    filePicker,
    storage: createLocalStorageStore('storage'),
    secureStorage: createLocalStorageStore('keychain'),
    connectivity,
    speech,
    haptics,
    screenWakeLock,
    clipboard,
    reminders: createBrowserReminders(),
    TimePicker: HtmlTimePicker,
    Video: HtmlVideo,
    OrientationLock: BrowserOrientationLock,
    // As on an iPhone.
    unplayableExtensions: ['mkv', 'ogg'],
    WebView: IframeWebView,
    PdfView: CanvasPdfView,
    downloadPublicUrl,
    audioDecoder,
    shareFile,
    // A browser download leaves no copy in the app.
    deleteSharedFiles: async () => undefined,
    appleSignIn,
    googleSignIn,
    shareInbox: createDropInbox(),
    storeClient: createFakeStoreClient(createLocalStorageStore('store')),
    readFont,
    loadInferenceEngine,
    encodeGzipBody,
    getLanguageTags: () => [...navigator.languages],
  };
}
