import { z } from 'zod';
import type { ClientAssignment } from '../clients';
import { DAY_MS, getScopePath, getUserPath, idSchema, type Scope } from '../common';
import type { OrganizationLink } from '../organizations';
import type { CollectionName } from './collections';

/** A device that was away for longer downloads the affected collections again. */
export const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

/** Bounds a document's `lastWrites`, which holds the latest write id of each replica. */
export const MAX_LAST_WRITE_COUNT = 16;

/** A Firestore timestamp as one number, without loss of its precision. */
export function toMicroseconds({ seconds, nanoseconds }: { seconds: number; nanoseconds: number }): number {
  return seconds * 1_000_000 + Math.floor(nanoseconds / 1000);
}

/** Identifies one version of a record. */
export function getVersionKey({ id, updatedAt }: { id: string; updatedAt?: number }): string {
  return `${id}/${updatedAt}`;
}

/** Whether the collection's single record is the scope's own document. */
export function isScopeDocument(name: string): boolean {
  return name === 'profiles' || name === 'organizations';
}

export function getRecordPath(scope: Scope, name: CollectionName, id: string): string {
  return isScopeDocument(name) ? getScopePath(scope) : `${getScopePath(scope)}/${name}/${id}`;
}

/** The document that maps each collection to the `syncedAt`, in microseconds, of its newest purged tombstone. */
export function getPurgeStatePath(scopePath: string): string {
  return `${scopePath}/syncState/purge`;
}

/** Tells one user's devices that a client has left their selection, which a cursor cannot observe. */
export const accessChangeSchema = z.object({ orgId: idSchema, clientId: idSchema });
export type AccessChange = z.infer<typeof accessChangeSchema>;

export function getAccessChangesPath(userId: string): string {
  return `${getUserPath(userId)}/accessChanges`;
}

/** The permanent document that tells devices and the rules of an account's deletion. */
export function getDeletedAccountPath(userId: string): string {
  return `deletedAccounts/${userId}`;
}

export type ClientReader = Pick<OrganizationLink, 'role' | 'unitId'> & { userId: string };

/** Selects the organisation clients that a member's devices replicate. The pool is never among them. */
export function getClientFilter({ userId, role, unitId }: ClientReader) {
  if (role === 'admin') return { field: 'inPool', operator: '==', value: false } as const;
  if (role === 'manager') return { field: 'unitPath', operator: 'array-contains', value: unitId } as const;
  return { field: 'assigneeId', operator: '==', value: userId } as const;
}

export function isClientReplicated(reader: ClientReader, client: ClientAssignment): boolean {
  const { field, value } = getClientFilter(reader);
  return field === 'unitPath' ? client.unitPath.includes(value) : client[field] === value;
}
