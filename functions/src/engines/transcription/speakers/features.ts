import { createEmbeddingExtractor } from '../sherpa/speakerEmbedding';
import type { Phrase } from '../spans/spanCheckpoint';
import { extractCepstra } from './cepstra';

type FeatureExtractor = (
  samples: Float32Array,
  noisePower: number,
) => Pick<Phrase, 'speakerFeatures' | 'pitches'>;

const encodeFeatures = ({ buffer }: Int8Array) => Buffer.from(buffer).toString('base64');

export const decodeFeatures = (base64: string) => new Int8Array(Buffer.from(base64, 'base64'));

/** Returns a function from a phrase's samples to the features that its checkpoint stores. */
export function createFeatureExtractor(speakerModelPath: string | null): FeatureExtractor {
  if (speakerModelPath) {
    const extractEmbedding = createEmbeddingExtractor(speakerModelPath);
    return (samples) => ({ speakerFeatures: encodeFeatures(extractEmbedding(samples)) });
  }
  return (samples, noisePower) => {
    const { cepstra, pitches } = extractCepstra(samples, noisePower);
    return { speakerFeatures: encodeFeatures(cepstra), pitches: encodeFeatures(pitches) };
  };
}
