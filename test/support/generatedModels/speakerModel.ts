import { GraphBuilder } from '../../../functions/src/engines/transcription/onnx/graphBuilder';
import { encodeWithMetadata } from './onnx';

const FEATURE_COUNT = 80;

/** An ONNX model with TitaNet's interface. Its embedding is the centred mean spectrum. */
export function createSpeakerModel(): Buffer {
  const graph = new GraphBuilder();
  const features = graph.addInput('audio_signal');
  graph.addInput('length', 'int64');
  const spectrum = graph.addNode('ReduceMean', [features], { axes: [2], keepdims: 0 });
  graph.addOutput('logits', spectrum);
  graph.addOutput('embs', graph.addNode('Sub', [spectrum, graph.addNode('ReduceMean', [spectrum])]));
  return encodeWithMetadata(graph, {
    framework: 'nemo',
    output_dim: FEATURE_COUNT,
    feat_dim: FEATURE_COUNT,
    sample_rate: 16_000,
    window_size_ms: 25,
    window_stride_ms: 10,
    language: 'English',
  });
}
