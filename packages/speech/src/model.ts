export const SAMPLE_RATE = 16_000;

/** Raise it with each change to how the server prepares the model's files. */
export const MODEL_FORMAT_VERSION = 2;

export const MODEL_FILE_NAMES = {
  config: 'config.json',
  voiceDetector: 'voiceDetector.onnx',
  encoder: 'encoder.onnx',
  decoder: 'decoder.onnx',
} as const;

/** The outputs that the server adds to Moonshine's decoder. */
export const DECODER_OUTPUT_NAMES = {
  tokenId: 'next_token_id',
  logProbability: 'next_token_log_probability',
  attention: 'cross_attention',
} as const;

export interface ModelConfig {
  layerCount: number;
  headCount: number;
  headSize: number;
  /** The text of each token id. A leading space starts a word. */
  vocabulary: string[];
}

export interface Tensor {
  readonly data: unknown;
  readonly dims: readonly number[];
}

export type Tensors = Record<string, Tensor>;

interface InferenceSession {
  run(inputs: Tensors): Promise<Tensors>;
  release(): Promise<void>;
}

/** `Tensor` and the sessions are those of onnxruntime-node, -web or -react-native. */
export interface InferenceRuntime {
  Tensor: {
    new (type: 'float32', data: Float32Array, dims: number[]): Tensor;
    new (type: 'int64', data: BigInt64Array, dims: number[]): Tensor;
    new (type: 'bool', data: Uint8Array, dims: number[]): Tensor;
  };
  createSession(fileName: string): Promise<InferenceSession>;
  readText(fileName: string): Promise<string>;
}

export interface SpeechModel {
  Tensor: InferenceRuntime['Tensor'];
  config: ModelConfig;
  voiceDetector: InferenceSession;
  encoder: InferenceSession;
  decoder: InferenceSession;
  /** Frees the sessions' native memory. */
  release(): Promise<void>;
}

export async function loadSpeechModel(
  runtime: InferenceRuntime,
): Promise<SpeechModel> {
  const sessions: InferenceSession[] = [];
  async function openSession(fileName: string) {
    const session = await runtime.createSession(fileName);
    sessions.push(session);
    return session;
  }
  async function release() {
    await Promise.all(sessions.splice(0).map(session => session.release()));
  }

  try {
    return {
      Tensor: runtime.Tensor,
      config: JSON.parse(await runtime.readText(MODEL_FILE_NAMES.config)),
      voiceDetector: await openSession(MODEL_FILE_NAMES.voiceDetector),
      encoder: await openSession(MODEL_FILE_NAMES.encoder),
      decoder: await openSession(MODEL_FILE_NAMES.decoder),
      release,
    };
  } catch (error) {
    await release();
    throw error;
  }
}

export function getOutput(outputs: Tensors, name: string): Tensor {
  const tensor = outputs[name];
  if (!tensor) {
    throw new Error(`The model has no output "${name}"`);
  }
  return tensor;
}

export function getFloats(outputs: Tensors, name: string): Float32Array {
  return getOutput(outputs, name).data as Float32Array;
}

export function getScalar(outputs: Tensors, name: string): number {
  const values = getOutput(outputs, name).data as ArrayLike<number | bigint>;
  return Number(values[0]);
}
