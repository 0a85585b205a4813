import {type TurboModule, TurboModuleRegistry} from 'react-native';

type StreamInfo = {streamId: number; durationMs: number};

/** `base64` encodes mono, little-endian 32-bit floats at 16 kHz. */
type EncodedChunk = {startMs: number; base64: string};

export interface Spec extends TurboModule {
  /** `path` is absolute. Resolves with null if the file has no audio track. */
  openStream(path: string, startMs: number): Promise<StreamInfo | null>;
  /** Resolves with null at the end of the audio. */
  readChunk(streamId: number): Promise<EncodedChunk | null>;
  closeStream(streamId: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AudioDecoder');
