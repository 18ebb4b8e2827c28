import type { Scope } from '@cuemark/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { getScopeCollection } from '../common/records';

/** The id includes the collection because owners choose their records' ids. */
export function getIndexReference(
  firestore: Firestore,
  scope: Scope,
  collection: string,
  recordId: string,
): DocumentReference {
  return getScopeCollection(firestore, scope, 'assistantIndex').doc(`${collection}_${recordId}`);
}
