import type {InferenceRuntime} from '@phrasetrail/speech';

/** Runs ONNX models off the JavaScript thread. `createSession` takes a FileStore path. */
export type InferenceEngine = Pick<
  InferenceRuntime,
  'Tensor' | 'createSession'
>;
