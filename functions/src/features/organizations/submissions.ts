import {
  addFieldDefaults,
  AppError,
  COLLECTION_SCHEMAS,
  type CollectionName,
  type CollectionRecord,
  type RefusedResult,
} from '@cuemark/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { parseRecord } from '../../data/common/records';
import type { OrganizationSession } from './session';

/** A record that a device sent, with the document that is stored under its id. */
export interface Submission<Row> {
  record: Row;
  snapshot: DocumentSnapshot;
}

/** A record as a device sends it, without the fields that were added after the device's release. */
export type SubmittedRecord<Name extends CollectionName> = z.input<(typeof COLLECTION_SCHEMAS)[Name]>;

/** Of several records with one id, the last counts. A field that it lacks keeps its stored value. */
export async function readSubmissions<Name extends CollectionName>(
  session: OrganizationSession,
  collection: Name,
  records: readonly SubmittedRecord<Name>[],
): Promise<Submission<CollectionRecord<Name>>[]> {
  if (records.length === 0) return [];
  const recordById = new Map(records.map((record) => [record.id, record]));
  const references = [...recordById.keys()].map((id) => session.getCollection(collection).doc(id));
  return (await session.transaction.getAll(...references)).map((snapshot) => {
    const fields = {
      ...parseRecord<z.ZodObject>(COLLECTION_SCHEMAS[collection], snapshot),
      ...recordById.get(snapshot.id),
    };
    return { record: addFieldDefaults(collection, fields) as CollectionRecord<Name>, snapshot };
  });
}

export function createRefusal(id: string, { code, userMessage }: AppError): RefusedResult {
  return { id, outcome: 'refused', code, userMessage };
}

/** An `AppError` from `stageRecord` refuses only that submission. */
export function stageSubmissions<Row extends { id: string }>(
  submissions: readonly Submission<Row>[],
  stageRecord: (submission: Submission<Row>) => Row,
) {
  return submissions.map((submission) => {
    const { id } = submission.record;
    try {
      return { id, outcome: 'saved' as const, record: stageRecord(submission) };
    } catch (error) {
      if (error instanceof AppError) return createRefusal(id, error);
      throw error;
    }
  });
}
