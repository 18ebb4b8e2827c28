import { splitIntoBatches } from '@cuemark/domain';
import {
  FieldPath,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  Timestamp,
} from 'firebase-admin/firestore';
import { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import type { Sweep } from '../../data/common/sweep';

/** Batches that one scan task reads and enqueues. */
const SCAN_BATCH_COUNT = 50;

const cursorSchema = z.object({
  path: z.string(),
  value: z.union([z.number(), z.object({ seconds: z.int(), nanoseconds: z.int() })]).nullable(),
});

/** `startedAt` identifies the run, and is the `now` of its query. */
const runFields = { sweepName: z.string(), startedAt: z.int() };
const scanTaskSchema = z.object({ ...runFields, kind: z.literal('scan'), cursor: cursorSchema.nullable() });
export const sweepTaskSchema = z.discriminatedUnion('kind', [
  scanTaskSchema,
  z.object({ ...runFields, kind: z.literal('batch'), paths: z.array(z.string()) }),
]);
type ScanTask = z.infer<typeof scanTaskSchema>;
export type SweepTask = z.infer<typeof sweepTaskSchema>;

export function createFirstTask({ name }: Sweep, startedAt: number): SweepTask {
  return { kind: 'scan', sweepName: name, startedAt, cursor: null };
}

function createCursor({ orderField }: Sweep, snapshot: QueryDocumentSnapshot): ScanTask['cursor'] {
  const value = orderField ? (snapshot.get(orderField) as number | Timestamp) : null;
  return {
    path: snapshot.ref.path,
    value: value instanceof Timestamp ? { seconds: value.seconds, nanoseconds: value.nanoseconds } : value,
  };
}

function createScanQuery(firestore: Firestore, sweep: Sweep, { startedAt, cursor }: ScanTask) {
  const orderFields = sweep.orderField ? [sweep.orderField] : [];
  const query = [...orderFields, FieldPath.documentId()].reduce<Query>(
    (orderedQuery, field) => orderedQuery.orderBy(field),
    sweep.createQuery(firestore, startedAt).select(...orderFields, ...(sweep.filter?.fields ?? [])),
  );
  if (!cursor) return query;
  const { path, value } = cursor;
  if (value === null) return query.startAfter(firestore.doc(path));
  const orderValue = typeof value === 'number' ? value : new Timestamp(value.seconds, value.nanoseconds);
  return query.startAfter(orderValue, firestore.doc(path));
}

async function scanPage(firestore: Firestore, sweep: Sweep, task: ScanTask): Promise<SweepTask[]> {
  const { sweepName, startedAt } = task;
  const pageSize = sweep.batchSize * SCAN_BATCH_COUNT;
  const { docs } = await createScanQuery(firestore, sweep, task).limit(pageSize).get();
  const lastSnapshot = docs[pageSize - 1];
  const tasks: SweepTask[] = lastSnapshot ? [{ ...task, cursor: createCursor(sweep, lastSnapshot) }] : [];
  const paths = docs
    .filter((snapshot) => sweep.filter?.isDue(snapshot, startedAt) ?? true)
    .map(({ ref }) => ref.path);
  for (const batchPaths of splitIntoBatches(paths, sweep.batchSize))
    tasks.push({ kind: 'batch', sweepName, startedAt, paths: batchPaths });
  return tasks;
}

/** Idempotent. Resolves to the tasks that follow from `task`. */
export async function runSweepTask(
  context: ServerContext,
  sweeps: readonly Sweep[],
  task: SweepTask,
): Promise<SweepTask[]> {
  const { firestore } = context;
  const sweep = sweeps.find(({ name }) => name === task.sweepName);
  if (!sweep) throw new Error(`sweepName ${task.sweepName} is unknown`);
  if (task.kind === 'scan') return scanPage(firestore, sweep, task);
  await sweep.processBatch(
    context,
    task.paths.map((path) => firestore.doc(path)),
  );
  return [];
}
