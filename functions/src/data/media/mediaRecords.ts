import {
  attachmentSchema,
  createCommonError,
  deriveId,
  formatMediaUrl,
  type MediaTarget,
  mediaTargetSchema,
  noteSchema,
} from '@cuemark/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { findRecord } from '../common/findRecord';

const SCHEMA_BY_COLLECTION = { notes: noteSchema, attachments: attachmentSchema };

/**
 * The remote URL that a note's or an attachment's file has, or gets when its upload is confirmed. The key is
 * derived, so an interrupted upload resumes without stored state, and no other document can claim it.
 */
export function resolveRemoteUrl(snapshot: DocumentSnapshot): string {
  const remoteUrl: unknown = snapshot.get('remoteUrl');
  if (typeof remoteUrl === 'string') return remoteUrl;
  return formatMediaUrl({
    ...mediaTargetSchema.parse({ collection: snapshot.ref.parent.id, recordId: snapshot.id }),
    mediaKey: deriveId(snapshot.ref.path, snapshot.createTime?.toMillis() ?? 0),
  });
}

export async function findMediaRecord(firestore: Firestore, userId: string, target: MediaTarget) {
  const { record, snapshot, scope } = await findRecord(firestore, userId, {
    ...target,
    schema: SCHEMA_BY_COLLECTION[target.collection],
  });
  const file = 'audio' in record ? record.audio : record;
  if (!file) throw createCommonError('not_found', `${snapshot.ref.path} has no audio`);
  return { snapshot, scope, ownerId: record.ownerId, remoteUrl: record.remoteUrl, sizeBytes: file.sizeBytes };
}

export async function findOwnedMediaRecord(firestore: Firestore, userId: string, target: MediaTarget) {
  const record = await findMediaRecord(firestore, userId, target);
  if (record.ownerId !== userId) {
    throw createCommonError('permission_denied', `userId ${userId} does not own ${record.snapshot.ref.path}`);
  }
  return record;
}
