import {endsInLoop, getTokenLimit, isPastAudioEnd} from './hallucinations';
import {
  DECODER_OUTPUT_NAMES,
  getFloats,
  getOutput,
  getScalar,
  type SpeechModel,
  type Tensors,
} from './model';

const START_TOKEN_ID = 1;
const END_TOKEN_ID = 2;

export interface Decoding {
  tokenIds: number[];
  /** For each token and then the end token, a weight per encoder step. */
  attention: Float32Array[];
  meanLogProbability: number;
}

function listCacheNames(layerCount: number, side: 'encoder' | 'decoder') {
  return Array.from({length: layerCount}, (_, layer) => [
    `${layer}.${side}.key`,
    `${layer}.${side}.value`,
  ]).flat();
}

/** Encodes `samples`, and returns a function that appends tokens to the decoder's input. */
async function startDecoder(model: SpeechModel, samples: Float32Array) {
  const {Tensor} = model;
  const {layerCount, headCount, headSize} = model.config;
  const encoded = await model.encoder.run({
    input_values: new Tensor('float32', samples, [1, samples.length]),
  });
  const inputs: Tensors = {
    encoder_hidden_states: getOutput(encoded, 'last_hidden_state'),
  };
  const decoderNames = listCacheNames(layerCount, 'decoder');
  const allNames = [...decoderNames, ...listCacheNames(layerCount, 'encoder')];
  // The first step ignores the cache, but the graph requires every input.
  const unusedCache = new Tensor(
    'float32',
    new Float32Array(headCount * headSize),
    [1, headCount, 1, headSize],
  );
  for (const name of allNames) {
    inputs[`past_key_values.${name}`] = unusedCache;
  }
  let hasCache = false;

  return async function runStep(tokenIds: number[]): Promise<Tensors> {
    const inputIds = BigInt64Array.from(tokenIds, tokenId => BigInt(tokenId));
    const outputs = await model.decoder.run({
      ...inputs,
      input_ids: new Tensor('int64', inputIds, [1, inputIds.length]),
      use_cache_branch: new Tensor(
        'bool',
        Uint8Array.of(Number(hasCache)),
        [1],
      ),
    });
    // Only the first step computes the encoder's keys and values.
    for (const name of hasCache ? decoderNames : allNames) {
      inputs[`past_key_values.${name}`] = getOutput(outputs, `present.${name}`);
    }
    hasCache = true;
    return outputs;
  };
}

function splitRows(matrix: Float32Array, rowCount: number): Float32Array[] {
  const rowLength = matrix.length / rowCount;
  return Array.from({length: rowCount}, (_, row) =>
    matrix.slice(row * rowLength, (row + 1) * rowLength),
  );
}

/**
 * Decodes `samples` greedily. The result starts with `prefixTokenIds`.
 * Returns null if the decoder loops or reaches the token limit.
 */
export async function decodeTokens(
  model: SpeechModel,
  samples: Float32Array,
  prefixTokenIds: number[],
): Promise<Decoding | null> {
  const tokenLimit = getTokenLimit(samples.length);
  const runStep = await startDecoder(model, samples);
  const tokenIds = [...prefixTokenIds];
  const attention: Float32Array[] = [];
  let totalLogProbability = 0;
  let inputIds = [START_TOKEN_ID, ...prefixTokenIds];

  for (
    let stepCount = 1;
    tokenIds.length < tokenLimit && !endsInLoop(tokenIds);
    stepCount++
  ) {
    const outputs = await runStep(inputIds);
    const weights = getFloats(outputs, DECODER_OUTPUT_NAMES.attention);
    attention.push(...splitRows(weights, inputIds.length));
    const tokenId = getScalar(outputs, DECODER_OUTPUT_NAMES.tokenId);
    const logProbability = getScalar(
      outputs,
      DECODER_OUTPUT_NAMES.logProbability,
    );
    const isWordStart = model.config.vocabulary[tokenId]?.startsWith(' ');
    if (
      tokenId === END_TOKEN_ID ||
      (isWordStart && isPastAudioEnd(attention, logProbability))
    ) {
      return {
        tokenIds,
        attention,
        meanLogProbability: totalLogProbability / stepCount,
      };
    }
    totalLogProbability += logProbability;
    tokenIds.push(tokenId);
    inputIds = [tokenId];
  }
  return null;
}
