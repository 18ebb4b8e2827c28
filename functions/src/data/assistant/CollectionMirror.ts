import { SECOND_MS, toMicroseconds } from '@cuemark/domain';
import { type CollectionReference, Timestamp } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { isLiveRecord } from '../common/records';

/** A write is stamped shortly before it becomes visible, so each refresh rereads this period. */
export const CURSOR_OVERLAP_MS = 10 * SECOND_MS;

export type Versioned<Row> = Row & { revision: number };

/** An in-memory copy of a replicated collection. After the first call, `readRecords` fetches only the changes. */
export class CollectionMirror<Row extends object> {
  /** A tombstone stays as a null record, so that a slower concurrent refresh cannot restore its record. */
  private readonly entries = new Map<string, { revision: number; record: Versioned<Row> | null }>();
  private cursorMs: number | null = null;

  constructor(
    private readonly collection: CollectionReference,
    private readonly schema: z.ZodType<Row>,
  ) {}

  /** Current as of this call. An unchanged record keeps its identity. */
  async readRecords(): Promise<Versioned<Row>[]> {
    const { collection, cursorMs, entries } = this;
    const query =
      cursorMs === null ? collection : collection.where('syncedAt', '>', Timestamp.fromMillis(cursorMs));
    const { docs, readTime } = await query.get();
    for (const snapshot of docs) {
      const revision = toMicroseconds(snapshot.updateTime);
      if (revision <= (entries.get(snapshot.id)?.revision ?? 0)) continue;
      // Like a device, the Assistant skips a record that violates its schema.
      const record = isLiveRecord(snapshot) ? this.schema.safeParse(snapshot.data()).data : undefined;
      entries.set(snapshot.id, { revision, record: record ? { ...record, revision } : null });
    }
    this.cursorMs = readTime.toMillis() - CURSOR_OVERLAP_MS;
    return [...entries.values()].flatMap(({ record }) => (record ? [record] : []));
  }

  getEntryCount(): number {
    return this.entries.size;
  }
}
