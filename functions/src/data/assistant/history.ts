import {
  type AssistantMessage,
  assistantMessageSchema,
  type AssistantRequest,
  clientSchema,
  createCommonError,
  getAnswerId,
  getOrganizationPath,
  getPrivateScope,
  isResponsibleForClient,
  isSameSelection,
  membershipSchema,
  parseSourceId,
} from '@cuemark/domain';
import type { DocumentSnapshot, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import {
  addSyncStamp,
  createTombstone,
  getScopeCollection,
  isLiveRecord,
  parseRecord,
  parseRecords,
  readPages,
} from '../common/records';
import type { Exchange } from '../../engines/answering/answer';

const MESSAGES = 'assistantMessages';
const MAX_EXCHANGE_COUNT = 4;

const getSourceIds = (answer: DocumentSnapshot) => answer.get('sourceIds') as string[];

function getMessageCollection(firestore: Firestore, userId: string) {
  return getScopeCollection(firestore, getPrivateScope(userId), MESSAGES);
}

/** Those of `sourceIds` that are purged, moved or not readable by `userId`. */
async function findInaccessibleSources(
  firestore: Firestore,
  userId: string,
  sourceIds: readonly string[],
  reader: Pick<Firestore, 'getAll'> = firestore,
): Promise<string[]> {
  if (sourceIds.length === 0) return [];
  const getPath = (sourceId: string) =>
    parseSourceId(sourceId).collection === 'organizations' ? `${sourceId}/memberships/${userId}` : sourceId;
  const snapshots = await reader.getAll(...sourceIds.map((sourceId) => firestore.doc(getPath(sourceId))));
  const snapshotByPath = new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));

  function isAccessible(sourceId: string): boolean {
    const snapshot = snapshotByPath.get(getPath(sourceId));
    if (!snapshot || !isLiveRecord(snapshot)) return false;
    const client = snapshot.ref.parent.id === 'clients' ? parseRecord(clientSchema, snapshot) : null;
    if (!client?.orgId) return true;
    const membershipSnapshot = snapshotByPath.get(getPath(getOrganizationPath(client.orgId)));
    const membership = membershipSnapshot && parseRecord(membershipSchema, membershipSnapshot);
    return Boolean(membership && isResponsibleForClient(membership, client));
  }
  return sourceIds.filter((sourceId) => !isAccessible(sourceId));
}

async function removePage(firestore: Firestore, messages: readonly DocumentSnapshot[]): Promise<void> {
  const batch = firestore.batch();
  for (const { ref, id } of messages) batch.set(ref, createTombstone({ id }));
  await batch.commit();
}

async function removeMessages(query: Query): Promise<void> {
  for await (const page of readPages(query.select())) await removePage(query.firestore, page);
}

export async function readMessage(firestore: Firestore, userId: string, messageId: string) {
  return parseRecord(
    assistantMessageSchema,
    await getMessageCollection(firestore, userId).doc(messageId).get(),
  );
}

/** The latest exchanges up to `previousAnswerId` that share the request's selection, oldest first. */
export async function readExchanges(
  firestore: Firestore,
  userId: string,
  request: AssistantRequest,
): Promise<Exchange[]> {
  if (request.previousAnswerId === null) return [];
  // A repeated request finds its own exchange as the newest.
  const query = getMessageCollection(firestore, userId)
    .orderBy('at', 'desc')
    .limit(2 * (MAX_EXCHANGE_COUNT + 1));
  const messages = parseRecords(assistantMessageSchema, await query.get());
  const answers = messages.filter(({ role }) => role === 'assistant');
  const startIndex = answers.findIndex(({ id }) => id === request.previousAnswerId);
  const exchanges: Exchange[] = [];
  for (const answer of startIndex < 0 ? [] : answers.slice(startIndex, startIndex + MAX_EXCHANGE_COUNT)) {
    const question = messages.find(({ id }) => getAnswerId(id) === answer.id);
    if (!question || !isSameSelection(answer, request)) break;
    exchanges.unshift({ question: question.text, answer });
  }
  return exchanges;
}

/** Throws `not_found` when a source was purged, or access to it ended, while the answer was being prepared. */
export function saveExchange(
  firestore: Firestore,
  question: AssistantMessage,
  answer: AssistantMessage,
): Promise<void> {
  const { userId, sourceIds } = answer;
  return firestore.runTransaction(async (transaction) => {
    const [sourceId] = await findInaccessibleSources(firestore, userId, sourceIds, transaction);
    if (sourceId)
      throw createCommonError('not_found', `sourceId ${sourceId} is no longer readable by userId ${userId}`);
    for (const message of [question, answer]) {
      transaction.set(getMessageCollection(firestore, userId).doc(message.id), addSyncStamp(message));
    }
  });
}

export function clearHistory(firestore: Firestore, userId: string): Promise<void> {
  // Tombstones have no `userId`.
  return removeMessages(getMessageCollection(firestore, userId).where('userId', '==', userId));
}

/** Removes every user's answers that draw on one of the records at the paths `sourceIds`. */
export async function removeAnswersBySource(
  firestore: Firestore,
  sourceIds: readonly string[],
): Promise<void> {
  await Promise.all(
    [...new Set(sourceIds)].map((sourceId) =>
      removeMessages(firestore.collectionGroup(MESSAGES).where('sourceIds', 'array-contains', sourceId)),
    ),
  );
}

/**
 * Reads, then writes. Points the user's answers at the new paths of the records that move to `orgId`, so that
 * they are removed with those records or with the membership. `movedRecords` begins with their note.
 */
export async function moveAnswerSources(
  transaction: Transaction,
  { orgId, userId }: { orgId: string; userId: string },
  movedRecords: readonly [DocumentSnapshot, ...DocumentSnapshot[]],
): Promise<void> {
  const { firestore, path: notePath } = movedRecords[0].ref;
  const query = getMessageCollection(firestore, userId).where('sourceIds', 'array-contains', notePath);
  const { docs: answers } = await transaction.get(query.select('sourceIds'));
  const organizationPath = getOrganizationPath(orgId);
  const newPathByPath = new Map(
    movedRecords.map(({ ref }) => [ref.path, `${organizationPath}/${ref.parent.id}/${ref.id}`]),
  );
  for (const answer of answers) {
    const paths = getSourceIds(answer).map((sourceId) => newPathByPath.get(sourceId) ?? sourceId);
    transaction.update(answer.ref, addSyncStamp({ sourceIds: [...new Set([...paths, organizationPath])] }));
  }
}

/** Call it after a commit that ends the user's membership, changes their role or unit, or takes a client from them. */
export async function removeInaccessibleAnswers(
  firestore: Firestore,
  { orgId, userId }: { orgId: string; userId: string },
): Promise<void> {
  const answers = getMessageCollection(firestore, userId).where(
    'sourceIds',
    'array-contains',
    getOrganizationPath(orgId),
  );
  for await (const page of readPages(answers.select('sourceIds'))) {
    const lostIds = new Set(
      await findInaccessibleSources(firestore, userId, [...new Set(page.flatMap(getSourceIds))]),
    );
    await removePage(
      firestore,
      page.filter((answer) => getSourceIds(answer).some((sourceId) => lostIds.has(sourceId))),
    );
  }
}
