import { createCommonError, getPrivateScope, type Scope } from '@cuemark/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { getScopeCollection, isLiveRecord, parseRecord } from './records';

/** Ids of the organisations that `userId` is a member of. */
export async function getOrganizationIds(firestore: Firestore, userId: string): Promise<string[]> {
  const links = await getScopeCollection(firestore, getPrivateScope(userId), 'organizationLinks').get();
  return links.docs.filter(isLiveRecord).map((link) => link.id);
}

/** Finds a record in the user's private workspace, or else in one of their organisations. Throws `not_found`. */
export async function findRecord<Schema extends z.ZodType>(
  firestore: Firestore,
  userId: string,
  { collection, recordId, schema }: { collection: string; recordId: string; schema: Schema },
): Promise<{ record: z.output<Schema>; snapshot: DocumentSnapshot; scope: Scope }> {
  async function readRecord(orgId: string | null) {
    const scope = { userId, orgId };
    const snapshot = await getScopeCollection(firestore, scope, collection).doc(recordId).get();
    const record = parseRecord(schema, snapshot);
    return record === null ? null : { record, snapshot, scope };
  }

  const match =
    (await readRecord(null)) ??
    (await Promise.all((await getOrganizationIds(firestore, userId)).map(readRecord))).find(Boolean);
  if (!match)
    throw createCommonError('not_found', `${collection}/${recordId} is not readable by userId ${userId}`);
  return match;
}
