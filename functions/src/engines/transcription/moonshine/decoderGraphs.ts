/**
 * Moonshine's decoder, rebuilt from its published weights. The published graph dequantises the whole
 * vocabulary matrix and transposes the encoder's keys for every token, needs a copy of those keys for
 * each beam, and hides the cross-attention from which word times are derived.
 */
import type { OnnxGraph } from '../onnx/modelFormat';
import { HEAD_COUNT, HEAD_SIZE, LAYER_INDEXES, LayerBuilder, MODEL_WIDTH } from './layerBuilder';

/** Next-token candidates that a step returns for each beam. */
export const CANDIDATE_COUNT = 5;

/** Per layer, the cross-attention heads whose peak follows the token being spoken. */
const ALIGNMENT_HEADS = [[], [], [], [0, 2, 5, 6], [3, 6], []];

/** `encoding` [1, frames, width] to every layer's cross-attention keys and values. Runs once per utterance. */
export function buildProjectionGraph(publishedGraph: OnnxGraph): Uint8Array {
  const graph = new LayerBuilder(publishedGraph);
  const encoding = graph.addInput('encoding');
  for (const layer of LAYER_INDEXES) {
    const projectHeads = (name: string) =>
      graph.addReshape(
        graph.addLinear(encoding, `layers.${layer}/encoder_attn/${name}`),
        -1,
        HEAD_COUNT,
        HEAD_SIZE,
      );
    graph.addOutput(
      `audioKeys${layer}`,
      graph.addTranspose(graph.addAttentionScaling(projectHeads('k_proj')), 1, 2, 0),
    );
    graph.addOutput(`audioValues${layer}`, graph.addTranspose(projectHeads('v_proj'), 1, 0, 2));
  }
  return graph.encodeModel();
}

/** `cacheRows` is [rows, heads of every layer's keys and values, tokens, head size]. */
function addSelfAttention(graph: LayerBuilder, layer: number, input: string, cacheRows: string) {
  const modulePath = `layers.${layer}/self_attn`;
  const projectHeads = (name: string) =>
    graph.addReshape(graph.addLinear(input, `${modulePath}/${name}`), -1, HEAD_COUNT, 1, HEAD_SIZE);
  const rotateHeads = (heads: string) => graph.addNode('MatMul', [heads, 'rotation']);
  const groupByCacheRow = (heads: string) =>
    graph.addTranspose(graph.addNode('Reshape', [heads, 'headShape']), 0, 2, 1, 3);
  const prependCache = (heads: string, blockIndex: number) => {
    const bounds = [blockIndex, blockIndex + 1].map((index) => graph.addIntegers(index * HEAD_COUNT));
    const pastHeads = graph.addNode('Slice', [cacheRows, ...bounds, graph.addIntegers(1)]);
    return graph.addNode('Concat', [pastHeads, groupByCacheRow(heads)], { axis: 2 });
  };
  const newKeys = rotateHeads(projectHeads('k_proj'));
  const newValues = projectHeads('v_proj');
  const keys = prependCache(newKeys, 2 * layer);
  const values = prependCache(newValues, 2 * layer + 1);
  const queries = graph.addAttentionScaling(rotateHeads(projectHeads('q_proj')));
  const scores = graph.addNode('FusedMatMul', [groupByCacheRow(queries), keys], { transB: 1 });
  const weights = graph.addNode('Softmax', [graph.addNode('Add', [scores, 'cacheMask'])]);
  const context = graph.addTranspose(graph.addNode('MatMul', [weights, values]), 0, 2, 1, 3);
  const output = graph.addLinear(graph.addReshape(context, -1, MODEL_WIDTH), `${modulePath}/dense`);
  return { output, newHeads: [newKeys, newValues] };
}

/** The beams are the rows of one query matrix, so they share the audio's keys and values. */
function addCrossAttention(graph: LayerBuilder, layer: number, input: string) {
  const modulePath = `layers.${layer}/encoder_attn`;
  const queries = graph.addReshape(graph.addLinear(input, `${modulePath}/q_proj`), -1, HEAD_COUNT, HEAD_SIZE);
  const scores = graph.addNode('MatMul', [
    graph.addTranspose(queries, 1, 0, 2),
    graph.addInput(`audioKeys${layer}`),
  ]);
  const weights = graph.addNode('Softmax', [scores]);
  const context = graph.addNode('MatMul', [weights, graph.addInput(`audioValues${layer}`)]);
  const output = graph.addLinear(
    graph.addReshape(graph.addTranspose(context, 1, 0, 2), -1, MODEL_WIDTH),
    `${modulePath}/dense`,
  );
  return { output, weights };
}

function addFeedForward(graph: LayerBuilder, layer: number, input: string): string {
  const projectValue = (value: string, name: string) =>
    graph.addLinear(value, `layers.${layer}/mlp/${name}`, `model.decoder.layers.${layer}.mlp.${name}.bias`);
  const [hidden, gate] = graph.addTwoOutputNode('Split', [projectValue(input, 'up_proj')], { axis: -1 });
  const activation = graph.addNode('Mul', [gate, graph.addNode('Sigmoid', [gate])]);
  return projectValue(graph.addNode('Mul', [hidden, activation]), 'down_proj');
}

/**
 * Advances every beam by one token. Each row of `cacheIndexes` selects entries of `cache`, `headShape` is
 * [rows, beams per row, heads, head size], and `cacheMask` is added to the self-attention scores.
 */
export function buildStepGraph(publishedGraph: OnnxGraph): Uint8Array {
  const graph = new LayerBuilder(publishedGraph);
  graph.addInput('rotation');
  graph.addInput('cacheMask');
  graph.addInput('headShape', 'int64');
  const pastEntries = graph.addNode('Gather', [
    graph.addInput('cache'),
    graph.addInput('cacheIndexes', 'int32'),
  ]);
  const cacheRows = graph.addTranspose(pastEntries, 0, 2, 1, 3);
  const [embeddings, ...quantization] = graph.addQuantizedWeight('model.decoder.embed_tokens.weight');
  const tokenEmbeddings = graph.addNode('Gather', [embeddings, graph.addInput('tokens', 'int32')]);
  let state = graph.addNode('DequantizeLinear', [tokenEmbeddings, ...quantization]);
  const newHeads: string[] = [];
  const alignmentWeights: string[] = [];

  for (const layer of LAYER_INDEXES) {
    const normalizeState = (name: string) =>
      graph.addLayerNorm(state, `model.decoder.layers.${layer}.${name}_layernorm`);
    const selfAttention = addSelfAttention(graph, layer, normalizeState('input'), cacheRows);
    newHeads.push(...selfAttention.newHeads);
    state = graph.addNode('Add', [state, selfAttention.output]);
    const { output, weights } = addCrossAttention(graph, layer, normalizeState('post_attention'));
    state = graph.addNode('Add', [state, output]);
    state = graph.addNode('Add', [state, addFeedForward(graph, layer, normalizeState('final'))]);
    const heads = ALIGNMENT_HEADS[layer];
    if (heads?.length) alignmentWeights.push(graph.addNode('Gather', [weights, graph.addIntegers(...heads)]));
  }

  graph.addOutput('cacheEntries', graph.addNode('Concat', newHeads, { axis: 1 }));
  const logits = graph.addNode('DynamicQuantizeMatMul', [
    graph.addLayerNorm(state, 'model.decoder.norm'),
    graph.addTranspose(embeddings, 1, 0),
    ...quantization,
  ]);
  const logProbabilities = graph.addNode('LogSoftmax', [logits]);
  graph.addOutput(
    'tokenScores',
    graph.addNode('Gather', [logProbabilities, graph.addInput('scoredTokens', 'int32')], { axis: 1 }),
  );
  const [scores, tokens] = graph.addTwoOutputNode('TopK', [
    logProbabilities,
    graph.addIntegers(CANDIDATE_COUNT),
  ]);
  graph.addOutput('candidateScores', scores);
  graph.addOutput('candidateTokens', tokens, 'int64');
  graph.addOutput(
    'attention',
    graph.addNode('ReduceMean', [graph.addNode('Concat', alignmentWeights, { axis: 0 })], { axes: [0] }),
  );
  return graph.encodeModel();
}
