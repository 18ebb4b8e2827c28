import type { AppError, RefusedResult } from '@cuemark/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { OrganizationSession } from './session';

/** A record that a device sent, with the document that is stored under its id. */
export interface Submission<Row> {
  record: Row;
  snapshot: DocumentSnapshot;
}

/** Of several records with one id, the last counts. */
export async function readSubmissions<Row extends { id: string }>(
  session: OrganizationSession,
  collection: string,
  records: readonly Row[],
): Promise<Submission<Row>[]> {
  const recordById = new Map(records.map((record) => [record.id, record]));
  const references = [...recordById.keys()].map((id) => session.getCollection(collection).doc(id));
  return (await session.transaction.getAll(...references)).flatMap((snapshot) => {
    const record = recordById.get(snapshot.id);
    return record ? [{ record, snapshot }] : [];
  });
}

export function createRefusal(id: string, { code, userMessage }: AppError): RefusedResult {
  return { id, outcome: 'refused', code, userMessage };
}
