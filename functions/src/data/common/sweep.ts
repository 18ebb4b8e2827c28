import type { DocumentReference, DocumentSnapshot, Firestore, Query } from 'firebase-admin/firestore';
import type { ServerContext } from './context';

/** Scheduled work on each document of a query. It is split into tasks, so the number of documents is unbounded. */
export interface Sweep {
  name: string;
  createQuery(firestore: Firestore, now: number): Query;
  /** The field of the query's inequality filter: a number or a timestamp. */
  orderField?: string;
  /** A further condition on `fields`, where an index for it would cost more than the scan. */
  filter?: { fields: string[]; isDue(snapshot: DocumentSnapshot, now: number): boolean };
  /** Documents per task. */
  batchSize: number;
  /** Idempotent. Reads each document again, as it can have changed since the scan. A rejection is retried. */
  processBatch(context: ServerContext, references: DocumentReference[]): Promise<void>;
}

/** A `processBatch` in which one document's failure does not stop the others. */
export function processEach(
  processDocument: (context: ServerContext, reference: DocumentReference) => Promise<unknown>,
): Sweep['processBatch'] {
  return async (context, references) => {
    const errors: Error[] = [];
    for (const reference of references) {
      await processDocument(context, reference).catch((cause: unknown) =>
        errors.push(new Error(`Processing ${reference.path} failed`, { cause })),
      );
    }
    if (errors[0]) throw errors[0];
  };
}
