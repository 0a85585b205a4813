import {
  DECODER_OUTPUT_NAMES,
  type InferenceRuntime,
  MODEL_FILE_NAMES,
  SAMPLE_RATE,
} from '@phrasetrail/speech';

/** A string is spoken at `FAKE_WORD_MS` a word, and a number is a silence in ms. */
export type SpeechScript = (string | number)[];

const FAKE_WORD_MS = 400;

const PCM_RANGE = 32_768;
const SAMPLES_PER_STEP = 384;
const END_TOKEN_ID = 2;
const FULL_STOP_PAUSE_STEPS = 33;
const HALLUCINATION = Array(12)
  .fill([' See', ' you', ' next', ' time', '.'])
  .flat();

interface FakeOptions {
  layerCount?: number;
  /** Receives the words of a segment. If it returns true, the decoder loops. */
  shouldLoop?(words: string[]): boolean;
  getLogProbability?(token: string): number;
}

class Tensor {
  constructor(
    readonly type: string,
    readonly data: ArrayLike<number | bigint>,
    readonly dims: number[],
  ) {}
}

type Tensors = Record<string, {data: unknown; dims: readonly number[]}>;

function getTensorData(tensors: Tensors, name: string): Float32Array {
  return tensors[name]?.data as Float32Array;
}

function createFloats(values: ArrayLike<number>) {
  return new Tensor('float32', Float32Array.from(values), [values.length]);
}

function listWords(script: SpeechScript): string[] {
  return script.flatMap(part =>
    typeof part === 'string' ? part.split(' ') : [],
  );
}

function splitIntoTokens(word: string): string[] {
  return ` ${word}`.split(/(?=[.,?!]$)/);
}

/** Each sample holds the number of its word, so the audio survives a 16-bit WAV file. */
export function synthesizeFakeSpeech(script: SpeechScript): Float32Array {
  const durationMs = script.reduce<number>(
    (sum, part) => sum + (typeof part === 'number' ? part : 0),
    listWords(script).length * FAKE_WORD_MS,
  );
  const samplesPerMs = SAMPLE_RATE / 1000;
  const samples = new Float32Array(durationMs * samplesPerMs);
  let offset = 0;
  let wordNumber = 0;
  for (const part of script) {
    offset += typeof part === 'number' ? part * samplesPerMs : 0;
    listWords([part]).forEach(() => {
      const end = offset + FAKE_WORD_MS * samplesPerMs;
      samples.fill(++wordNumber / PCM_RANGE, offset, end);
      offset = end;
    });
  }
  return samples;
}

function runVoiceDetector(inputs: Tensors): Tensors {
  const lastSample = getTensorData(inputs, 'input').at(-1) ?? 0;
  return {
    output: createFloats(Array(2).fill(Number(lastSample > 0))),
    stateN: createFloats(getTensorData(inputs, 'state')),
  };
}

function runEncoder(inputs: Tensors): Tensors {
  const samples = getTensorData(inputs, 'input_values');
  return {
    last_hidden_state: createFloats(
      Array.from({length: samples.length / SAMPLES_PER_STEP}, (_, step) =>
        Math.round((samples[step * SAMPLES_PER_STEP] ?? 0) * PCM_RANGE),
      ),
    ),
  };
}

/**
 * Recognizes the audio of `synthesizeFakeSpeech(script)` with Moonshine's faults: a
 * full stop at each long pause and at the end of a segment, and text for silence.
 */
export function createFakeSpeechRuntime(
  script: SpeechScript,
  {layerCount = 1, shouldLoop, getLogProbability}: FakeOptions = {},
): InferenceRuntime {
  const words = listWords(script);
  const tokens = new Set([...HALLUCINATION, ...words.flatMap(splitIntoTokens)]);
  const vocabulary = ['', '', '', ...tokens];
  const cacheNames = Array.from({length: layerCount}, (_, layer) =>
    ['decoder.key', 'decoder.value', 'encoder.key', 'encoder.value'].map(
      name => `${layer}.${name}`,
    ),
  ).flat();

  function listTokens(steps: number[]): {text: string; wordNumber?: number}[] {
    const wordNumbers = [...new Set(steps)].filter(Boolean);
    const heardWords = wordNumbers.map(
      wordNumber => words[wordNumber - 1] ?? '',
    );
    if (heardWords.length === 0 || shouldLoop?.(heardWords)) {
      return HALLUCINATION.map(text => ({text}));
    }
    return wordNumbers.flatMap((wordNumber, index) => {
      const nextStep = steps.indexOf(wordNumber + 1);
      const isBeforePause =
        nextStep < 0 ||
        nextStep - steps.lastIndexOf(wordNumber) > FULL_STOP_PAUSE_STEPS;
      const [text = '', mark = isBeforePause ? '.' : ''] = splitIntoTokens(
        heardWords[index] ?? '',
      );
      return mark ? [{text, wordNumber}, {text: mark}] : [{text, wordNumber}];
    });
  }

  function runDecoder(inputs: Tensors): Tensors {
    // Every cache entry holds the number of tokens so far.
    const [cachedCount = 0] = cacheNames.map(
      name => getTensorData(inputs, `past_key_values.${name}`)[0],
    );
    const start = getTensorData(inputs, 'use_cache_branch')[0]
      ? cachedCount
      : 0;
    const end = start + getTensorData(inputs, 'input_ids').length;
    const steps = [...getTensorData(inputs, 'encoder_hidden_states')];
    const segmentTokens = listTokens(steps);
    const attention = Array.from({length: end - start}, (_, row) => {
      const wordNumber = segmentTokens[start + row]?.wordNumber;
      const stepCount = steps.filter(step => step === wordNumber).length;
      return steps.map(step =>
        stepCount ? Number(step === wordNumber) / stepCount : 1 / steps.length,
      );
    });
    const token = segmentTokens[end - 1]?.text;
    return {
      [DECODER_OUTPUT_NAMES.tokenId]: createFloats([
        token ? vocabulary.indexOf(token) : END_TOKEN_ID,
      ]),
      [DECODER_OUTPUT_NAMES.logProbability]: createFloats([
        getLogProbability?.(token ?? '') ?? 0,
      ]),
      [DECODER_OUTPUT_NAMES.attention]: createFloats(attention.flat()),
      ...Object.fromEntries(
        cacheNames.map(name => [`present.${name}`, createFloats([end])]),
      ),
    };
  }

  const graphs: Record<string, (inputs: Tensors) => Tensors> = {
    [MODEL_FILE_NAMES.voiceDetector]: runVoiceDetector,
    [MODEL_FILE_NAMES.encoder]: runEncoder,
    [MODEL_FILE_NAMES.decoder]: runDecoder,
  };

  return {
    Tensor,
    createSession: async fileName => ({
      run: async inputs => graphs[fileName]?.(inputs) ?? {},
      release: async () => {},
    }),
    readText: async () =>
      JSON.stringify({layerCount, headCount: 1, headSize: 1, vocabulary}),
  };
}
