import {expose, proxy} from 'comlink';
import {env, InferenceSession, Tensor} from 'onnxruntime-web/wasm';

import {readFileBytes} from '../files/opfs';
import {openAudio} from './openAudio';

/** The part of a Tensor that survives `postMessage`. */
export type PlainTensor = Pick<Tensor, 'type' | 'data' | 'dims'>;

env.wasm.numThreads = 1;
env.logLevel = 'error';

function mapTensors<Result>(
  tensors: Record<string, PlainTensor>,
  convertTensor: (tensor: PlainTensor) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(tensors).map(([name, tensor]) => [
      name,
      convertTensor(tensor),
    ]),
  );
}

const speechWorker = {
  async openAudio(path: string, startMs: number) {
    const stream = await openAudio(path, startMs);
    return stream && proxy(stream);
  },
  async createSession(path: string) {
    const session = await InferenceSession.create(await readFileBytes(path), {
      logSeverityLevel: 3,
    });
    return proxy({
      async run(inputs: Record<string, PlainTensor>) {
        const outputs = await session.run(
          mapTensors(
            inputs,
            ({type, data, dims}) => new Tensor(type, data, dims),
          ),
        );
        return mapTensors(outputs, ({type, data, dims}) => ({
          type,
          data,
          dims,
        }));
      },
      release: () => session.release(),
    });
  },
};

export type SpeechWorker = typeof speechWorker;

expose(speechWorker);
