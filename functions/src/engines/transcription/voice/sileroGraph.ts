/**
 * Silero at 16 kHz, rebuilt from its published weights. The published graph takes one frame per run; this one
 * convolves all frames at once, and gives the same probabilities.
 */
import { GraphBuilder } from '../onnx/graphBuilder';
import type { OnnxGraph } from '../onnx/modelFormat';

export const WINDOW_LENGTH = 256;
export const WINDOWS_PER_FRAME = 4;

const BIN_COUNT = WINDOW_LENGTH / 2 + 1;
const ENCODER_STRIDES = [1, 2, 2, 1];
const STATE_SIZE = 128;
/** From PyTorch's order of LSTM gates (input, forget, cell, output) to ONNX's (input, output, forget, cell). */
const GATE_ORDER = [0, 3, 1, 2];

/** `windows` [WINDOWS_PER_FRAME, frames, WINDOW_LENGTH] to `probabilities`, one per frame. */
export function buildVoiceGraph(publishedGraph: OnnxGraph): Uint8Array {
  const graph = new GraphBuilder();
  const branch = publishedGraph.nodes
    .flatMap(({ attributes }) => attributes)
    .find(({ name }) => name === 'then_branch');
  function addWeight(name: string, ...shape: number[]): string {
    const tensor = branch?.graph?.nodes.find(({ outputs }) => outputs[0]?.endsWith(name))?.attributes[0]
      ?.tensor;
    if (!tensor) throw new Error(`The Silero model has no constant "${name}"`);
    return graph.addReshape(graph.addInitializer({ ...tensor, name }), ...shape);
  }
  function addGateWeight(name: string, ...shape: number[]): string {
    const gates = addWeight(`decoder.rnn.${name}`, GATE_ORDER.length, -1);
    return graph.addReshape(graph.addNode('Gather', [gates, graph.addIntegers(...GATE_ORDER)]), ...shape);
  }

  const windows = graph.addInput('windows');
  const spectra = graph.addNode(
    'Gemm',
    [addWeight('stft.forward_basis_buffer', -1, WINDOW_LENGTH), graph.addReshape(windows, -1, WINDOW_LENGTH)],
    { transB: 1 },
  );
  const powers = graph.addNode(
    'Add',
    graph.addTwoOutputNode('Split', [graph.addNode('Mul', [spectra, spectra])]),
  );
  const encoding = ENCODER_STRIDES.reduce(
    (features, stride, layer) => {
      const name = `encoder.${layer}.reparam_conv`;
      const inputs = [features, addWeight(`${name}.weight`, 0, 0, 0, 1), addWeight(`${name}.bias`, -1)];
      return graph.addNode('Relu', [
        graph.addNode('Conv', inputs, { pads: [1, 0, 1, 0], strides: [stride, 1] }),
      ]);
    },
    graph.addReshape(graph.addNode('Sqrt', [powers]), 1, BIN_COUNT, WINDOWS_PER_FRAME, -1),
  );

  const sequence = graph.addReshape(graph.addTranspose(encoding, 0, 2, 3, 1), -1, 1, STATE_SIZE);
  const weights = ['weight_ih', 'weight_hh'].map((name) => addGateWeight(name, 1, -1, STATE_SIZE));
  const biases = ['bias_ih', 'bias_hh'].map((name) => addGateWeight(name, 1, -1));
  const states = graph.addNode('LSTM', [sequence, ...weights, graph.addNode('Concat', biases, { axis: 1 })], {
    hidden_size: STATE_SIZE,
  });
  const logits = graph.addNode('Add', [
    graph.addNode('MatMul', [graph.addNode('Relu', [states]), addWeight('decoder.decoder.2.weight', -1, 1)]),
    addWeight('decoder.decoder.2.bias', 1),
  ]);
  graph.addOutput('probabilities', graph.addNode('Sigmoid', [logits]));
  return graph.encodeModel();
}
