import type {ComponentType} from 'react';

import type {ArchiveReader} from './archives';
import type {AudioDecoder} from './audioDecoder';
import type {CrashReporter} from './crashReporter';
import type {DatabaseDriver} from './database';
import type {
  Clipboard,
  Connectivity,
  Haptics,
  KeyValueStore,
  ScreenWakeLock,
  SpeechSynthesizer,
} from './device';
import type {FilePicker, FileStore} from './files';
import type {InferenceEngine} from './inference';
import type {OrientationLockProps} from './orientation';
import type {PdfViewProps} from './pdfView';
import type {DownloadPublicUrl} from './publicDownload';
import type {Reminders, TimePickerProps} from './reminders';
import type {ShareInbox} from './shareInbox';
import type {ShareFile} from './sharing';
import type {AppleSignIn, GoogleSignIn} from './signIn';
import type {StoreClient} from './storeClient';
import type {VideoProps} from './video';
import type {WebViewProps} from './webView';

export * from './archives';
export type * from './audioDecoder';
export type * from './crashReporter';
export type * from './database';
export type * from './device';
export type * from './files';
export type * from './inference';
export type * from './orientation';
export type * from './pdfView';
export type * from './publicDownload';
export type * from './reminders';
export * from './shareInbox';
export type * from './sharing';
export type * from './signIn';
export type * from './storeClient';
export type * from './video';
export type * from './webView';

/** Every native capability that the app uses. The entry point passes one to `App`. */
export interface Platform {
  crashReporter: CrashReporter;
  apiBaseUrl: string;
  /** Who runs the service, as the Terms and the privacy policy name them. */
  operator: {name: string; email: string};
  databases: DatabaseDriver;
  files: FileStore;
  archives: ArchiveReader;
  filePicker: FilePicker;
  /** AsyncStorage: settings and the request queue. */
  storage: KeyValueStore;
  /** The keychain: tokens and PDF passwords. */
  secureStorage: KeyValueStore;
  connectivity: Connectivity;
  speech: SpeechSynthesizer;
  haptics: Haptics;
  screenWakeLock: ScreenWakeLock;
  clipboard: Clipboard;
  reminders: Reminders;
  TimePicker: ComponentType<TimePickerProps>;
  Video: ComponentType<VideoProps>;
  /** The extensions of the media containers that `Video` cannot open. */
  unplayableExtensions: readonly string[];
  OrientationLock: ComponentType<OrientationLockProps>;
  WebView: ComponentType<WebViewProps>;
  PdfView: ComponentType<PdfViewProps>;
  downloadPublicUrl: DownloadPublicUrl;
  audioDecoder: AudioDecoder;
  shareFile: ShareFile;
  /** Deletes the copies that `shareFile` keeps for their receivers. */
  deleteSharedFiles(): Promise<void>;
  /** Null on Android. */
  appleSignIn: AppleSignIn | null;
  /** Null in a build without Google's client ids. */
  googleSignIn: GoogleSignIn | null;
  shareInbox: ShareInbox;
  storeClient: StoreClient;
  /** Reads a font that the app packages, from assets/fonts or generated/fonts. */
  readFont(fileName: string): Promise<Uint8Array>;
  loadInferenceEngine(): Promise<InferenceEngine>;
  /** Returns the phone's BCP 47 language tags in order of preference. */
  getLanguageTags(): string[];
  /** Returns the body to give XMLHttpRequest for `text` under `Content-Encoding: gzip`. */
  encodeGzipBody(text: string): string | ArrayBuffer;
}
