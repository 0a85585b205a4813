import {type TurboModule, TurboModuleRegistry} from 'react-native';

export type SharedDocument = {
  /** A `content:` URI on Android, and a `file:` URL in the app's container on iOS. */
  uri: string;
  name: string;
  /** In bytes, or null if the provider does not report it. */
  size: number | null;
  /** The extension of the document's MIME type. It is null on iOS. */
  typeExtension: string | null;
};

export type Share = {documents: SharedDocument[]; text: string; title: string};

export interface Spec extends TurboModule {
  /** Resolves with the oldest undelivered share, once there is one. Each is delivered once. */
  waitForShare(): Promise<Share>;
  /** `path` is absolute, and its directory exists and has no such file. */
  copyDocument(uri: string, path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('IncomingShares');
