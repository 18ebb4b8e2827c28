import {
  type CollectionRecord,
  createCommonError,
  createWorkspaceRecord,
  getCommentSubjectId,
  getPrivateScope,
  groupBy,
  isResponsibleForClient,
  type Membership,
  type TeamComment,
  type UnreadComment,
} from '@cuemark/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { ServerContext } from '../../data/common/context';
import { addSyncStamp, createTombstone, getScopeCollection, isLiveRecord } from '../../data/common/records';
import { assertPermitted } from '../../data/organizations/membership';
import type { RemovalHook } from '../hooks';
import { readClients } from './assignments';
import { canContributeToClient } from './clientContributors';
import { redirectMergedClients } from './duplicates';
import { findMember, type OrganizationSession, runAsMember } from './session';
import { readSubmissions, stageSubmissions, type SubmittedRecord } from './submissions';

type CommentCollection = 'clientComments' | 'noteComments';

/** The client or note that is commented on. */
interface Subject {
  ownerId: string | null;
  canComment: boolean;
  isOnDevicesOf(member: Membership): boolean;
}

async function readClientSubject(
  session: OrganizationSession,
  author: Membership,
  clientId: string,
): Promise<Subject | null> {
  const [client] = await readClients(session, [clientId]);
  if (!client) return null;
  return {
    ownerId: client.ownerId,
    canComment: await canContributeToClient(session, author, client),
    isOnDevicesOf: (member) => isResponsibleForClient(member, client),
  };
}

async function readNoteSubject(
  session: OrganizationSession,
  _author: Membership,
  noteId: string,
): Promise<Subject | null> {
  const note = await session.transaction.get(session.getCollection('notes').doc(noteId));
  return isLiveRecord(note)
    ? { ownerId: String(note.get('ownerId')), canComment: true, isOnDevicesOf: () => true }
    : null;
}

const SUBJECT_BY_COLLECTION = {
  clientComments: { field: 'clientId', readSubject: readClientSubject },
  noteComments: { field: 'noteId', readSubject: readNoteSubject },
};

/** The subject's owner and earlier commenters receive each comment; others receive those that mention them. */
async function readThread(
  session: OrganizationSession,
  author: Membership,
  collection: CommentCollection,
  subjectId: string,
  newComments: readonly TeamComment[],
) {
  const { field, readSubject } = SUBJECT_BY_COLLECTION[collection];
  const subject = await readSubject(session, author, subjectId);
  if (!subject) return null;
  const { docs } = await session.transaction.get(
    session.getCollection(collection).where(field, '==', subjectId).select('authorId'),
  );
  const participantIds = [subject.ownerId, ...docs.map((comment): unknown => comment.get('authorId'))].filter(
    (id) => typeof id === 'string',
  );
  const candidateIds = new Set([
    ...participantIds,
    ...newComments.flatMap(({ mentionedIds }) => mentionedIds),
  ]);
  candidateIds.delete(author.userId);
  const members = await Promise.all([...candidateIds].map((userId) => findMember(session, userId)));
  const readerIds = members.flatMap((member) =>
    member && subject.isOnDevicesOf(member) ? member.userId : [],
  );
  return {
    canComment: subject.canComment,
    getRecipientIds: ({ mentionedIds }: TeamComment) =>
      readerIds.filter((id) => participantIds.includes(id) || mentionedIds.includes(id)),
  };
}

function getUnreadReference(firestore: Firestore, userId: string, commentId: string): DocumentReference {
  return getScopeCollection(firestore, getPrivateScope(userId), 'unreadComments').doc(commentId);
}

/** Changes no field of the client, so a comment changes no score and delays no release. */
export function addComments<Name extends CommentCollection>(
  context: ServerContext,
  userId: string,
  collection: Name,
  { orgId, records }: { orgId: string; records: SubmittedRecord<Name>[] },
) {
  return runAsMember(context, { orgId, userId }, 'member', async (session, author) => {
    const { firestore, transaction, now } = session;
    const submissions = await readSubmissions(
      session,
      collection,
      await redirectMergedClients(session, records),
    );
    const commentsBySubjectId = groupBy<TeamComment, string>(
      submissions.map(({ record }) => record),
      getCommentSubjectId,
    );
    const threadBySubjectId = new Map(
      await Promise.all(
        [...commentsBySubjectId].map(
          async ([id, comments]) =>
            [id, await readThread(session, author, collection, id, comments)] as const,
        ),
      ),
    );

    const results = stageSubmissions(submissions, ({ record, snapshot }) => {
      const { id } = record;
      const subjectId = getCommentSubjectId(record);
      const thread = threadBySubjectId.get(subjectId);
      if (!thread) throw createCommonError('not_found', `subjectId ${subjectId} does not exist`);
      assertPermitted(thread.canComment, author, `comment on subjectId ${subjectId}`);
      if (snapshot.exists) {
        assertPermitted(snapshot.get('authorId') === userId, author, `replace commentId ${id}`);
        return snapshot.data() as CollectionRecord<Name>;
      }
      const comment = {
        ...record,
        ownerId: userId,
        authorId: userId,
        workspace: 'org',
        orgId,
        createdAt: Math.min(record.createdAt, now),
      };
      const recipientIds = thread.getRecipientIds(record);
      transaction.create(snapshot.ref, addSyncStamp({ ...comment, recipientIds }));
      // The stamp makes the assignee's devices fetch the comment.
      if (collection === 'clientComments')
        transaction.update(session.getCollection('clients').doc(subjectId), addSyncStamp({}));
      for (const recipientId of recipientIds) {
        const unreadComment: UnreadComment = {
          ...createWorkspaceRecord(id, getPrivateScope(recipientId), now),
          subjectId,
        };
        transaction.set(getUnreadReference(firestore, recipientId, id), addSyncStamp(unreadComment));
      }
      return comment;
    });
    return { results };
  });
}

/** Removes a deleted comment from its recipients' unread lists. */
export function createCommentRemovalHook({ firestore }: ServerContext): RemovalHook {
  return async ({ collection, records }) => {
    if (!(collection in SUBJECT_BY_COLLECTION)) return;
    const references = (records as { id: string; recipientIds?: string[] }[]).flatMap(
      ({ id, recipientIds = [] }) =>
        recipientIds.map((recipientId) => getUnreadReference(firestore, recipientId, id)),
    );
    if (references.length === 0) return;
    const unreadComments = (await firestore.getAll(...references)).filter(isLiveRecord);
    await Promise.all(unreadComments.map(({ id, ref }) => ref.set(createTombstone({ id }))));
  };
}
