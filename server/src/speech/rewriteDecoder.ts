import {DECODER_OUTPUT_NAMES} from '@phrasetrail/speech';

import {
  createNode,
  createValue,
  decodeModel,
  ELEMENT_TYPES,
  encodeModel,
  type Graph,
} from './onnxModel';

const SELF_ATTENTION_KEYS = /^past_key_values\.\d+\.decoder\.key$/;
const CROSS_ATTENTION_WEIGHTS = /\/encoder_attn\/Softmax_output_0$/;

function findProducer(graph: Graph, valueName: string | undefined) {
  return graph.nodes.find(({outputs}) => outputs[0] === valueName);
}

/**
 * ONNX Runtime never folds `DequantizeLinear`, so it would dequantize the whole
 * output projection for each token. These equivalent operators fold at load.
 */
function foldOutputProjection(branch: Graph): void {
  const projection = findProducer(branch, 'logits');
  const weights = findProducer(branch, projection?.inputs[1]);
  if (weights?.operator !== 'DequantizeLinear') {
    return;
  }
  const [quantized = '', scale = '', zeroPoint = ''] = weights.inputs;
  const toFloat = {to: ELEMENT_TYPES.float};
  branch.nodes.splice(
    branch.nodes.indexOf(weights),
    1,
    createNode('Cast', [quantized], ['projection/weights'], toFloat),
    createNode('Cast', [zeroPoint], ['projection/zero'], toFloat),
    createNode(
      'Sub',
      ['projection/weights', 'projection/zero'],
      ['projection/centered'],
    ),
    createNode('Mul', ['projection/centered', scale], weights.outputs),
  );
}

/** Adds the mean over all layers and heads as the last output of `branch`. */
function exposeCrossAttention(branch: Graph): void {
  const layers = branch.nodes
    .flatMap(({outputs}) => outputs)
    .filter(name => CROSS_ATTENTION_WEIGHTS.test(name));
  if (layers.length === 0) {
    throw new Error('The decoder has no encoder_attn/Softmax nodes');
  }
  branch.nodes.push(
    createNode('Concat', layers, ['attention/heads'], {axis: 1}),
    createNode('ReduceMean', ['attention/heads'], ['attention/mean'], {
      axes: [1],
      keepdims: 0,
    }),
  );
  branch.outputs.push(createValue('attention/mean', ELEMENT_TYPES.float));
}

/** Selects the token in the graph, because Hermes takes milliseconds to scan the logits. */
function replaceLogitsOutput(graph: Graph): void {
  const {tokenId, logProbability, attention} = DECODER_OUTPUT_NAMES;
  graph.nodes.push(
    createNode('Constant', [], ['next/index'], {value_int: -1}),
    createNode('Gather', ['logits', 'next/index'], ['next/logits'], {axis: 1}),
    createNode('LogSoftmax', ['next/logits'], ['next/scores'], {axis: 1}),
    createNode('ArgMax', ['next/scores'], [tokenId], {axis: 1}),
    createNode('ReduceMax', ['next/scores'], [logProbability]),
  );
  graph.outputs = [
    createValue(tokenId, ELEMENT_TYPES.int64),
    createValue(logProbability, ELEMENT_TYPES.float),
    createValue(attention, ELEMENT_TYPES.float),
    ...graph.outputs.filter(({name}) => name !== 'logits'),
  ];
}

/** Returns Moonshine's merged decoder as the recognizer needs it, with its dimensions. */
export function rewriteDecoder(bytes: Uint8Array) {
  const model = decodeModel(bytes);
  const {graph} = model;
  const cacheSwitch = findProducer(graph, 'logits');
  const keys = graph.inputs.filter(({name}) => SELF_ATTENTION_KEYS.test(name));
  const [, heads, , head] = keys[0]?.type.tensor.shape?.dimensions ?? [];
  if (cacheSwitch?.operator !== 'If' || !heads || !head) {
    throw new Error(
      'The decoder is not a merged Moonshine decoder: it needs an If node and past_key_values inputs',
    );
  }
  for (const branch of cacheSwitch.attributes.flatMap(
    attribute => attribute.graph ?? [],
  )) {
    foldOutputProjection(branch);
    exposeCrossAttention(branch);
  }
  cacheSwitch.outputs.push(DECODER_OUTPUT_NAMES.attention);
  replaceLogitsOutput(graph);
  return {
    bytes: encodeModel(model),
    dimensions: {
      layerCount: keys.length,
      headCount: heads.size,
      headSize: head.size,
    },
  };
}
