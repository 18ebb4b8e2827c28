import {
  canDeleteClient,
  type Client,
  CLIENT_RETENTION_DAYS,
  DAY_MS,
  deletedClientSchema,
  getDependentCollections,
} from '@cuemark/domain';
import {
  type DocumentData,
  type DocumentReference,
  type Firestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import { isLiveRecord } from '../common/records';
import { getOrganizationCollection, type MemberScope } from './membership';

/** One `DeletedClient` each. Only the server reads them, and a TTL policy on `deleteAt` expires them. */
export const DELETED_CLIENTS = 'deletedClients';
/** A subcollection of `ArchivedRecord` documents, with the same TTL policy. */
export const ARCHIVED_RECORDS = 'archivedRecords';

/** The client or one of its dependents. For a note, which is kept, it records only the link. */
export interface ArchivedRecord {
  collection: string;
  id: string;
  data: DocumentData;
}

export function getArchiveReference(
  firestore: Firestore,
  orgId: string,
  clientId: string,
): DocumentReference {
  return getOrganizationCollection(firestore, orgId, DELETED_CLIENTS).doc(clientId);
}

/** Reads what the deletion of `client` removes. Call `stageArchive` in the commit that writes its tombstone. */
export async function prepareClientArchive(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  { orgId, userId: actorId }: MemberScope,
  client: Client,
) {
  const findBy = (name: string, field: string) =>
    getOrganizationCollection(firestore, orgId, name).where(field, '==', client.id);
  const queries = [
    ...getDependentCollections('clients').map(({ collection, field }) => findBy(collection, field)),
    findBy('notes', 'clientId').select('ownerId', 'isTombstone'),
  ];
  const relatedRecords = (await Promise.all(queries.map((query) => transaction.get(query))))
    .flatMap(({ docs }) => docs.filter(isLiveRecord))
    .map((snapshot): ArchivedRecord => ({
      collection: snapshot.ref.parent.id,
      id: snapshot.id,
      data: snapshot.data(),
    }));

  function stageArchive(): void {
    const reference = getArchiveReference(firestore, orgId, client.id);
    const deletedAt = now();
    const deleteAt = Timestamp.fromMillis(deletedAt + CLIENT_RETENTION_DAYS * DAY_MS);
    transaction.set(reference, { ...deletedClientSchema.parse({ ...client, deletedAt, actorId }), deleteAt });
    for (const record of [{ collection: 'clients', id: client.id, data: client }, ...relatedRecords]) {
      transaction.set(reference.collection(ARCHIVED_RECORDS).doc(`${record.collection}_${record.id}`), {
        ...record,
        deletedAt,
        deleteAt,
      });
    }
  }

  const ownedRecords = relatedRecords.map(({ data }) => data).filter((data) => 'ownerId' in data);
  return { canAssigneeDelete: canDeleteClient(client, ownedRecords), stageArchive };
}
