/** Moonshine's encoder, rebuilt from its published weights with fused rotary embedding and attention. */
import { DATA_TYPES, type OnnxGraph } from '../onnx/modelFormat';
import { HEAD_COUNT, LAYER_INDEXES, LayerBuilder, ROTARY_SIZE } from './layerBuilder';

function addConvolution(
  graph: LayerBuilder,
  input: string,
  name: string,
  stride: number,
  hasBias = true,
): string {
  const addWeight = (suffix: string) => graph.addWeight(`${name}.${suffix}`);
  const integers = graph.addNode('Cast', [addWeight('weight_quantized')], { to: DATA_TYPES.float32 });
  const kernel = graph.addNode('Add', [
    graph.addNode('Mul', [integers, addWeight('weight_scale')]),
    addWeight('weight_zero_point'),
  ]);
  return graph.addNode('Conv', [input, kernel, ...(hasBias ? [addWeight('bias')] : [])], {
    strides: [stride],
  });
}

/** `samples` to one vector per 24 ms. */
function addFrontEnd(graph: LayerBuilder, samples: string): string {
  const filtered = graph.addNode('Tanh', [addConvolution(graph, samples, 'conv1', 64, false)]);
  const standardized = graph.addNode('InstanceNormalization', [
    graph.addReshape(filtered, 1, 1, -1),
    ...[1, 0].map((value) => graph.addReshape(graph.addScalar(value), 1)),
  ]);
  const normalized = ['Mul', 'Add'].reduce(
    (value, operator) =>
      graph.addNode(operator, [value, graph.addWeight(graph.findOperandName(`groupnorm/${operator}`))]),
    graph.addNode('Reshape', [standardized, graph.addNode('Shape', [filtered])]),
  );
  const hidden = graph.addNode('Gelu', [addConvolution(graph, normalized, 'conv2', 3)]);
  return graph.addTranspose(graph.addNode('Gelu', [addConvolution(graph, hidden, 'conv3', 2)]), 0, 2, 1);
}

/** The inputs of `RotaryEmbedding`: the first position, and the cosines and sines of every frame of `state`. */
function addRotaryTables(graph: LayerBuilder, state: string): string[] {
  const frameCount = graph.addNode('Cast', [graph.addNode('Shape', [state], { start: 1, end: 2 })], {
    to: DATA_TYPES.float32,
  });
  const positions = graph.addNode('Range', [
    graph.addScalar(0),
    graph.addNode('Squeeze', [frameCount]),
    graph.addScalar(1),
  ]);
  const frequencies = graph.addReshape(graph.addWeight('/rotary_emb/Cast_1_output_0'), 1, -1);
  const angles = graph.addNode('Mul', [graph.addReshape(positions, -1, 1), frequencies]);
  return [graph.addIntegers(0), graph.addNode('Cos', [angles]), graph.addNode('Sin', [angles])];
}

function addSelfAttention(graph: LayerBuilder, layer: number, input: string, rotaryTables: string[]): string {
  const projectValue = (value: string, name: string) =>
    graph.addLinear(value, `layers.${layer}/self_attn/${name}`);
  const rotatedHeads = ['q_proj', 'k_proj'].map((name) =>
    graph.addNode('RotaryEmbedding', [projectValue(input, name), ...rotaryTables], {
      interleaved: 1,
      num_heads: HEAD_COUNT,
      rotary_embedding_dim: ROTARY_SIZE,
    }),
  );
  const context = graph.addNode('MultiHeadAttention', [...rotatedHeads, projectValue(input, 'v_proj')], {
    num_heads: HEAD_COUNT,
  });
  return projectValue(context, 'dense');
}

function addFeedForward(graph: LayerBuilder, layer: number, input: string): string {
  const projectValue = (value: string, name: string) =>
    graph.addLinear(value, `layers.${layer}/mlp/${name}`, `layers.${layer}.mlp.${name}.bias`);
  return projectValue(graph.addNode('Gelu', [projectValue(input, 'fc1')]), 'fc2');
}

/** `samples` [1, 1, length] to `encoding` [1, frames, width]. */
export function buildEncoderGraph(publishedGraph: OnnxGraph): Uint8Array {
  const graph = new LayerBuilder(publishedGraph);
  let state = addFrontEnd(graph, graph.addInput('samples'));
  const rotaryTables = addRotaryTables(graph, state);
  for (const layer of LAYER_INDEXES) {
    const normalizeState = (name: string) => graph.addLayerNorm(state, `layers.${layer}.${name}_layernorm`);
    state = graph.addNode('Add', [
      state,
      addSelfAttention(graph, layer, normalizeState('input'), rotaryTables),
    ]);
    state = graph.addNode('Add', [state, addFeedForward(graph, layer, normalizeState('post_attention'))]);
  }
  graph.addOutput('encoding', graph.addLayerNorm(state, 'layer_norm'));
  return graph.encodeModel();
}
