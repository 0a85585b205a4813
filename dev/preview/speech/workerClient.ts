import {type Remote, wrap} from 'comlink';

import type {AudioDecoder, InferenceEngine} from '@core/platform';

import type {PlainTensor, SpeechWorker} from './worker';

class CloneableTensor implements PlainTensor {
  constructor(
    readonly type: PlainTensor['type'],
    readonly data: PlainTensor['data'],
    readonly dims: PlainTensor['dims'],
  ) {}
}

let worker: Remote<SpeechWorker> | undefined;

/** Starts the worker on first use, so that other pages never load ONNX Runtime. */
function getWorker(): Remote<SpeechWorker> {
  worker ??= wrap<SpeechWorker>(
    new Worker(new URL('./worker.ts', import.meta.url), {type: 'module'}),
  );
  return worker;
}

export const audioDecoder: AudioDecoder = {
  async open(path, startMs) {
    const stream = await getWorker().openAudio(path, startMs);
    return (
      stream && {
        durationMs: await stream.durationMs,
        read: () => stream.read(),
        close: () => stream.close(),
      }
    );
  },
};

export async function loadInferenceEngine(): Promise<InferenceEngine> {
  return {
    Tensor: CloneableTensor,
    createSession: path => getWorker().createSession(path),
  };
}
