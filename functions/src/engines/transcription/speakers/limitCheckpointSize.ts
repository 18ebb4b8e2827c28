import { sumBy } from '@cuemark/domain';
import { CEPSTRUM_SIZE } from './cepstra';
import type { SpanCheckpoint } from '../spans/spanCheckpoint';

/** A Firestore document holds 1 MiB. */
const MAX_CHECKPOINT_BYTES = 950_000;
const BASE64_FRAME_LENGTH = (CEPSTRUM_SIZE * 4) / 3;

/** Shortens every phrase's cepstra when continuous speech in several channels makes a checkpoint too large. */
export function limitCheckpointSize(checkpoint: SpanCheckpoint): SpanCheckpoint {
  const excessBytes = Buffer.byteLength(JSON.stringify(checkpoint)) - MAX_CHECKPOINT_BYTES;
  if (excessBytes <= 0 || checkpoint.speakerFeatureKind !== 'cepstra') return checkpoint;
  const featureBytes = sumBy(checkpoint.phrases, ({ speakerFeatures }) => speakerFeatures.length);
  const retainedShare = Math.max(0, 1 - excessBytes / featureBytes);
  const phrases = checkpoint.phrases.map(({ speakerFeatures, ...phrase }) => {
    const frameCount = Math.floor((retainedShare * speakerFeatures.length) / BASE64_FRAME_LENGTH);
    return { ...phrase, speakerFeatures: speakerFeatures.slice(0, frameCount * BASE64_FRAME_LENGTH) };
  });
  return { ...checkpoint, phrases };
}
