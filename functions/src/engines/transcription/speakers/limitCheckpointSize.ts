import { sumBy } from '@cuemark/domain';
import { CEPSTRUM_SIZE, PITCH_SIZE } from './cepstra';
import type { SpanCheckpoint } from '../spans/spanCheckpoint';

/** A Firestore document holds 1 MiB. */
const MAX_CHECKPOINT_BYTES = 950_000;

const truncateBase64 = (base64: string, byteCount: number) =>
  Buffer.from(base64, 'base64').toString('base64', 0, byteCount);

/** Drops the last frames of every phrase when continuous speech in several channels makes a checkpoint too large. */
export function limitCheckpointSize(checkpoint: SpanCheckpoint): SpanCheckpoint {
  const excessBytes = Buffer.byteLength(JSON.stringify(checkpoint)) - MAX_CHECKPOINT_BYTES;
  if (excessBytes <= 0 || checkpoint.speakerFeatureKind !== 'cepstra') return checkpoint;
  const featureBytes = sumBy(
    checkpoint.phrases,
    ({ speakerFeatures, pitches = '' }) => speakerFeatures.length + pitches.length,
  );
  const retainedShare = Math.max(0, 1 - excessBytes / featureBytes);
  const phrases = checkpoint.phrases.map(({ speakerFeatures, pitches = '', ...phrase }) => {
    const frameCount = Math.floor(
      (retainedShare * Buffer.byteLength(speakerFeatures, 'base64')) / CEPSTRUM_SIZE,
    );
    return {
      ...phrase,
      speakerFeatures: truncateBase64(speakerFeatures, frameCount * CEPSTRUM_SIZE),
      pitches: truncateBase64(pitches, frameCount * PITCH_SIZE),
    };
  });
  return { ...checkpoint, phrases };
}
