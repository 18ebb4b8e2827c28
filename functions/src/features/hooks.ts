import type { CollectionName, Scope } from '@cuemark/domain';
import type { DocumentData } from 'firebase-admin/firestore';

/** Runs after a removal, and again when the call is repeated; `records` are then tombstones. */
export type RemovalHook = (removal: {
  scope: Scope;
  collection: CollectionName;
  records: DocumentData[];
  /** Organisation clients that the caller may not delete, and that have to be released instead. */
  retainedIds: string[];
}) => Promise<void>;

/** Runs before anything is deleted. Throws an `AppError` to refuse, or releases data outside `users/{uid}`. */
export type AccountDeletionHook = (userId: string) => Promise<void>;
