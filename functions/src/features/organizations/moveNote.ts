import {
  attachmentSchema,
  createCommonError,
  createOrganizationError,
  getDependentCollections,
  getPrivateScope,
  isCollectionName,
  type Note,
  noteSchema,
} from '@cuemark/domain';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import { moveAnswerSources } from '../../data/assistant/history';
import type { ServerContext } from '../../data/common/context';
import {
  addSyncStamp,
  createMoveTombstone,
  getScopeCollection,
  isLiveRecord,
  parseRecord,
} from '../../data/common/records';
import { prepareReservations } from '../../data/ledgers/storageQuota';
import { readClients } from './assignments';
import { type OrganizationSession, runAsMember } from './session';

function parseMovableNote(snapshot: DocumentSnapshot): Note {
  if (snapshot.get('movedTo') !== undefined) {
    throw createOrganizationError('note_already_moved', `noteId ${snapshot.id} is in another organisation`);
  }
  const note = parseRecord(noteSchema, snapshot);
  if (note?.deletedAt !== null)
    throw createCommonError('not_found', `${snapshot.ref.path} is missing or deleted`);
  if (note.status === 'processing') {
    throw createOrganizationError('note_processing', `noteId ${note.id} has status ${note.status}`);
  }
  return note;
}

/** Throws unless every file of the note is uploaded. */
function listUploadedFiles(note: Note, children: readonly DocumentSnapshot[]) {
  const files = [
    ...(note.audio ? [{ ...note.audio, remoteUrl: note.remoteUrl }] : []),
    ...children.flatMap(
      (child) => (child.ref.parent.id === 'attachments' && parseRecord(attachmentSchema, child)) || [],
    ),
  ];
  return files.map(({ remoteUrl, sizeBytes }) => {
    if (remoteUrl !== null) return { remoteUrl, sizeBytes };
    throw createOrganizationError('note_media_missing', `noteId ${note.id} has media without a remoteUrl`);
  });
}

function stageMove(session: OrganizationSession, snapshot: DocumentSnapshot, changes: DocumentData): void {
  const { transaction } = session;
  const orgId = session.organization.id;
  const collection = snapshot.ref.parent.id;
  const data = { ...snapshot.data(), ...changes };
  // The owner chooses private ids, so `create` prevents a move from replacing a teammate's document.
  const target = session.getCollection(collection).doc(snapshot.id);
  if (isCollectionName(collection)) {
    transaction.create(target, addSyncStamp({ ...data, workspace: 'org', orgId }));
    transaction.set(snapshot.ref, createMoveTombstone({ ...data, id: snapshot.id }, orgId));
  } else {
    transaction.create(target, data);
    transaction.delete(snapshot.ref);
  }
}

/** Moves a private note with its dependents in one commit. Idempotent. No operation moves a note back. */
export function moveNote(
  context: ServerContext,
  userId: string,
  { orgId, noteId }: { orgId: string; noteId: string },
): Promise<null> {
  const getPrivateCollection = (name: string) =>
    getScopeCollection(context.firestore, getPrivateScope(userId), name);
  return runAsMember(context, { orgId, userId }, 'member', async (session) => {
    const snapshot = await session.transaction.get(getPrivateCollection('notes').doc(noteId));
    if (snapshot.get('movedTo') === orgId) return null;
    const note = parseMovableNote(snapshot);
    const childSnapshots = await Promise.all(
      getDependentCollections('notes').map(({ collection, field }) =>
        session.transaction.get(getPrivateCollection(collection).where(field, '==', noteId)),
      ),
    );
    const children = childSnapshots.flatMap(({ docs }) => docs).filter(isLiveRecord);
    const files = listUploadedFiles(note, children);
    const stageReservations = await prepareReservations(
      context,
      session.transaction,
      { userId, orgId },
      files,
    );
    // Only a link to one of this organisation's clients is kept.
    const [client] = note.clientId === null ? [] : await readClients(session, [note.clientId]);

    await moveAnswerSources(session.transaction, { orgId, userId }, [snapshot, ...children]);
    stageReservations();
    stageMove(session, snapshot, { clientId: client?.id ?? null });
    for (const child of children)
      stageMove(session, child, child.get('productId') ? { productId: null } : {});
    return null;
  });
}
