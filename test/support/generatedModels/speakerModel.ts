import { GraphBuilder } from '../../../functions/src/engines/transcription/onnx/graphBuilder';
import { encodeWithMetadata } from './onnx';

const FEATURE_COUNT = 80;
/** Mel bands that hold a harmonic of the flite voice `slt` and of `rms`. */
const BAND_INDEXES = [3, 5];

/** An ONNX model with TitaNet's interface. Its embedding is the balance of two bands. */
export function createSpeakerModel(): Buffer {
  const graph = new GraphBuilder();
  const features = graph.addInput('audio_signal');
  graph.addInput('length', 'int64');
  const spectrum = graph.addNode('ReduceMean', [features], { axes: [2], keepdims: 0 });
  graph.addOutput('logits', spectrum);
  const bands = graph.addNode('Gather', [spectrum, graph.addIntegers(...BAND_INDEXES)], { axis: 1 });
  graph.addOutput('embs', graph.addNode('Sub', [bands, graph.addNode('ReduceMean', [bands])]));
  return encodeWithMetadata(graph, {
    framework: 'nemo',
    output_dim: BAND_INDEXES.length,
    feat_dim: FEATURE_COUNT,
    sample_rate: 16_000,
    window_size_ms: 25,
    window_stride_ms: 10,
    language: 'English',
  });
}
