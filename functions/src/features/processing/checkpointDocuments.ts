import { DAY_MS } from '@cuemark/domain';
import { type Query, Timestamp } from 'firebase-admin/firestore';
import { type SpanCheckpoint, spanCheckpointSchema } from '../../engines/transcription/spans/spanCheckpoint';

/** For the TTL policy, which removes the checkpoints of a dead worker or of a recording that was never processed. */
export const CHECKPOINT_LIFETIME_MS = 7 * DAY_MS;

export function createCheckpointDocument(checkpoint: SpanCheckpoint, now: number) {
  return {
    spanIndex: checkpoint.span.index,
    json: JSON.stringify(checkpoint),
    deleteAt: Timestamp.fromMillis(now + CHECKPOINT_LIFETIME_MS),
  };
}

export async function readCheckpoints(query: Query): Promise<SpanCheckpoint[]> {
  const { docs } = await query.get();
  return docs.map((document) => spanCheckpointSchema.parse(JSON.parse(String(document.get('json')))));
}
