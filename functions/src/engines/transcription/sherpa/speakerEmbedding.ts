import { SAMPLE_RATE } from '../audio/samples';
import { createWaveform, loadSherpaOnnx } from './sherpaOnnx';

/** Embedding models pool over time and need a minimum length, so a shorter phrase is repeated. */
const MIN_SAMPLE_COUNT = SAMPLE_RATE / 2;

/** Returns a function from a phrase's samples to the direction of its embedding. */
export function createEmbeddingExtractor(modelPath: string): (phrase: Float32Array) => Int8Array {
  const { SpeakerEmbeddingExtractor } = loadSherpaOnnx();
  const extractor = new SpeakerEmbeddingExtractor({ model: modelPath, numThreads: 1 });
  return (phrase) => {
    const samples =
      phrase.length >= MIN_SAMPLE_COUNT
        ? phrase
        : new Float32Array(MIN_SAMPLE_COUNT).map((_, index) => phrase[index % phrase.length] ?? 0);
    const stream = extractor.createStream();
    stream.acceptWaveform(createWaveform(samples));
    stream.inputFinished();
    if (!extractor.isReady(stream))
      throw new Error(`"${modelPath}" has no frames for sampleCount ${samples.length}`);
    const embedding = extractor.compute(stream);
    const scale = 127 / Math.max(...embedding.map(Math.abs));
    return Int8Array.from(embedding, (value) => Math.round(value * scale));
  };
}
