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
 * The exported graph dequantizes the whole output projection for each token. This
 * multiplies by the quantized weights instead, as the decoder's other layers do.
 */
function quantizeOutputProjection(branch: Graph): void {
  const projection = findProducer(branch, 'logits');
  const dequantization = findProducer(branch, projection?.inputs[1]);
  if (!projection || dequantization?.operator !== 'DequantizeLinear') {
    return;
  }
  const [state = ''] = projection.inputs;
  const [weights = '', scale = '', zero = ''] = dequantization.inputs;
  branch.nodes = [
    ...branch.nodes.filter(
      node => ![projection, dequantization].includes(node),
    ),
    createNode(
      'DynamicQuantizeLinear',
      [state],
      ['state/values', 'state/scale', 'state/zero'],
    ),
    createNode(
      'MatMulInteger',
      ['state/values', weights, 'state/zero', zero],
      ['logits/integers'],
    ),
    createNode('Cast', ['logits/integers'], ['logits/floats'], {
      to: ELEMENT_TYPES.float,
    }),
    createNode('Mul', ['state/scale', scale], ['logits/scale']),
    createNode('Mul', ['logits/floats', 'logits/scale'], ['logits']),
  ];
}

function listCrossAttentionWeights(branch: Graph): string[] {
  return branch.nodes
    .flatMap(({outputs}) => outputs)
    .filter(name => CROSS_ATTENTION_WEIGHTS.test(name));
}

/** Turns query × (keys · scale) into (query × keys) · scale, which copies no keys for each token. */
function deferKeyScaling(branch: Graph, weightsName: string): void {
  const softmax = findProducer(branch, weightsName);
  const product = findProducer(branch, softmax?.inputs[0]);
  const scaling = findProducer(branch, product?.inputs[1]);
  if (product?.operator !== 'MatMul' || scaling?.operator !== 'Mul') {
    return;
  }
  const [query = ''] = product.inputs;
  const [keys = '', scale = ''] = scaling.inputs;
  branch.nodes.splice(
    branch.nodes.indexOf(product),
    1,
    createNode('MatMul', [query, keys], scaling.outputs),
    createNode('Mul', [...scaling.outputs, scale], product.outputs),
  );
  branch.nodes.splice(branch.nodes.indexOf(scaling), 1);
}

/** Adds the mean over all layers and heads as the last output of `branch`. */
function exposeCrossAttention(branch: Graph): void {
  const layers = listCrossAttentionWeights(branch);
  if (layers.length === 0) {
    throw new Error('The decoder has no encoder_attn/Softmax nodes');
  }
  branch.nodes.push(
    createNode('Concat', layers, ['attention/heads'], {axis: 1}),
    createNode('ReduceMean', ['attention/heads'], ['attention/mean'], {
      axes: [1],
    }),
    // The export declares a wrong shape, about which ONNX Runtime would warn at each step.
    createNode('Flatten', ['attention/mean'], ['attention/flat'], {axis: 0}),
  );
  branch.outputs.push(createValue('attention/flat', ELEMENT_TYPES.float));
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
    quantizeOutputProjection(branch);
    listCrossAttentionWeights(branch).forEach(name =>
      deferKeyScaling(branch, name),
    );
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
