import type {InferenceEngine} from '@core/platform';

import {getAbsolutePath} from './paths';

/** One core, so that playback and scrolling keep theirs. */
const SESSION_OPTIONS = {intraOpNumThreads: 1, interOpNumThreads: 1};

/** Importing the library loads its native runtime, which the app's start does not need. */
export async function loadInferenceEngine(): Promise<InferenceEngine> {
  const {InferenceSession, Tensor} = await import('onnxruntime-react-native');
  return {
    Tensor,
    createSession: path =>
      InferenceSession.create(getAbsolutePath(path), SESSION_OPTIONS),
  };
}
