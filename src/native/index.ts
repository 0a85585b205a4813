import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import {Platform as OperatingSystem} from 'react-native';
import {getLocales} from 'react-native-localize';

import type {Platform} from '@core/platform';

import {getApiBaseUrl} from './apiBaseUrl';
import {createAppleSignIn} from './appleSignIn';
import {archiveReader} from './archiveReader';
import {audioDecoder} from './audioDecoder';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {databaseDriver} from './databaseDriver';
import {filePicker} from './filePicker';
import {fileStore} from './fileStore';
import {createGoogleSignIn} from './googleSignIn';
import {haptics} from './haptics';
import {loadInferenceEngine} from './inferenceEngine';
import {NativeOrientationLock} from './NativeOrientationLock';
import {NativePdfView} from './NativePdfView';
import {NativeTimePicker} from './NativeTimePicker';
import {NativeVideo} from './NativeVideo';
import {NativeWebView} from './NativeWebView';
import {getOperator} from './operator';
import {downloadPublicUrl} from './publicDownload';
import {readFont} from './readFont';
import {createReminders} from './reminders';
import {screenWakeLock} from './screenWakeLock';
import {secureStorage} from './secureStorage';
import {deleteSharedFiles, shareFile} from './shareFile';
import {createNativeShareInbox} from './shareInbox';
import {createSpeechSynthesizer} from './speechSynthesizer';
import {storeClient} from './storeClient';

export function createNativePlatform(): Platform {
  return {
    crashReporter: createCrashReporter(),
    apiBaseUrl: getApiBaseUrl(),
    operator: getOperator(),
    databases: databaseDriver,
    files: fileStore,
    archives: archiveReader,
    filePicker,
    storage: createAsyncStorage('phrasetrail'),
    secureStorage,
    connectivity: createConnectivity(),
    speech: createSpeechSynthesizer(),
    haptics,
    screenWakeLock,
    clipboard: {
      getText: () => Clipboard.getString(),
      setText: text => Clipboard.setString(text),
    },
    reminders: createReminders(),
    TimePicker: NativeTimePicker,
    Video: NativeVideo,
    OrientationLock: NativeOrientationLock,
    unplayableExtensions: OperatingSystem.OS === 'ios' ? ['mkv', 'ogg'] : [],
    WebView: NativeWebView,
    PdfView: NativePdfView,
    downloadPublicUrl,
    audioDecoder,
    shareFile,
    deleteSharedFiles,
    appleSignIn: createAppleSignIn(),
    googleSignIn: createGoogleSignIn(),
    shareInbox: createNativeShareInbox(),
    storeClient,
    readFont,
    loadInferenceEngine,
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    // React Native gzips a string body itself when Content-Encoding is gzip.
    encodeGzipBody: text => text,
  };
}
