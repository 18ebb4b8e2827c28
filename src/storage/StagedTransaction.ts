import {
  addFieldDefaults,
  COLLECTION_SCHEMAS,
  type CollectionName,
  createCommonError,
  getParents,
  getVersionKey,
  getWriter,
  LOCAL_OWNER_ID,
  type SyncRecord,
} from '@cuemark/domain';
import { dequal } from 'dequal';
import { z } from 'zod';
import { mapInSlices } from '../utils/mapInSlices';
import type { RowChange, StoredRow } from './fileFormat';
import { findChildren, findClientHistory } from './findChildren';
import type { LocalTableDefinition, ReplicaTransaction, Table } from './localDatabase';
import { LOCAL_TABLE_PREFIX } from './localTableNames';
import { PENDING_FILE_REMOVALS } from './mediaPaths';
import type { RowStore } from './RowStore';
import { createQueueEntry, getQueueEntryId, SYNC_QUEUE } from './syncQueue';

interface PendingValidation {
  name: CollectionName;
  record: SyncRecord;
  /** An update is judged by its own fields only, so that an oversized merge result can still be edited. */
  fields?: readonly PropertyKey[];
}

function validateRecord({ name, record, fields }: PendingValidation): void {
  const schema = COLLECTION_SCHEMAS[name];
  const unknownField = (fields ?? Object.keys(record)).find((field) => !(field in schema.shape));
  if (unknownField) throw createCommonError('invalid_input', `${name} has no field ${String(unknownField)}`);
  const issues = (schema.safeParse(record).error?.issues ?? []).filter(
    ({ path: [field] }) => !fields || field === undefined || fields.includes(field),
  );
  if (issues.length > 0) {
    throw createCommonError('invalid_input', `${name}/${record.id}: ${z.prettifyError({ issues })}`);
  }
}

/** Collects the changes of one write, with their sync-queue entries, without touching the tables. */
export class StagedTransaction implements ReplicaTransaction {
  private readonly changesByTable = new Map<string, Map<string, RowChange>>();
  private readonly pendingValidations: PendingValidation[] = [];

  constructor(
    private readonly store: RowStore,
    private readonly ownerId: string,
    private readonly now: number,
  ) {}

  create(name: CollectionName, record: SyncRecord): void {
    if (this.getRecord(name, record.id)) {
      throw createCommonError('invalid_input', `${name}/${record.id} already exists`);
    }
    this.enqueueChange(name, record, null);
    this.enqueueParents(name, record);
    this.pendingValidations.push({ name, record });
    this.setRecord(name, record.id, record);
  }

  update(name: CollectionName, id: string, changes: object): void {
    const current = this.getRecord(name, id);
    if (!current) throw createCommonError('not_found', `${name}/${id} does not exist`);
    const changedEntries = Object.entries(changes).filter(
      ([field, value]) => value !== undefined && !dequal(value, current[field]),
    );
    if (changedEntries.length === 0) return;
    // `updatedAt` also identifies a version, so it must advance when the clock does not.
    const updatedAt = Math.max(this.now, (current.updatedAt ?? 0) + 1);
    const record = { ...current, ...Object.fromEntries(changedEntries), id, updatedAt };
    this.enqueueChange(name, current, current);
    this.enqueueParents(name, current);
    this.pendingValidations.push({ name, record, fields: changedEntries.map(([field]) => field) });
    this.setRecord(name, id, record);
  }

  remove(name: CollectionName, id: string): void {
    const current = this.getRecord(name, id);
    if (!current) return;
    this.enqueueChange(name, current, current);
    this.setRecord(name, id, null);
    const entry = this.getLocal(SYNC_QUEUE, getQueueEntryId(name, id));
    if (entry && !entry.base && !entry.sent) this.removeLocal(SYNC_QUEUE, entry.id);
    else if (entry) {
      const childVersions = findChildren(this.store, name, id).map(({ record }) => getVersionKey(record));
      const isPrivateClient = name === 'clients' && entry.orgId === null;
      const detachedRecords = isPrivateClient ? findClientHistory(this.store, id) : undefined;
      this.setLocal(SYNC_QUEUE, { ...entry, hasChildEdits: false, childVersions, detachedRecords });
    }
  }

  getRecord(name: CollectionName, id: string): SyncRecord | undefined {
    return this.getRow(name, id) as SyncRecord | undefined;
  }

  setRecord(name: CollectionName, id: string, record: SyncRecord | null): void {
    if (!record && (name === 'notes' || name === 'attachments') && this.getRecord(name, id))
      this.setLocal(PENDING_FILE_REMOVALS, { id });
    this.setRow(name, id, record && addFieldDefaults(name, record));
  }

  getLocal<Row extends StoredRow>({ name }: LocalTableDefinition<Row>, id: string): Row | undefined {
    return this.getRow(LOCAL_TABLE_PREFIX + name, id) as Row | undefined;
  }

  findLocalBy<Row extends StoredRow, Field extends keyof Row>(
    { name }: LocalTableDefinition<Row>,
    field: Field,
    value: Row[Field],
  ): Row[] {
    const table = this.store.getTable(LOCAL_TABLE_PREFIX + name) as unknown as Table<Row>;
    const changes = this.changesByTable.get(LOCAL_TABLE_PREFIX + name);
    const rows = table.findBy(field, value).filter(({ id }) => !changes?.has(id));
    changes?.forEach(([, , row]) => {
      if (row && (row as Row)[field] === value) rows.push(row as Row);
    });
    return rows;
  }

  setLocal<Row extends StoredRow>({ name }: LocalTableDefinition<Row>, row: Row): void {
    this.setRow(LOCAL_TABLE_PREFIX + name, row.id, row);
  }

  removeLocal<Row extends StoredRow>({ name }: LocalTableDefinition<Row>, id: string): void {
    this.setRow(LOCAL_TABLE_PREFIX + name, id, null);
  }

  async getValidatedChanges(): Promise<RowChange[]> {
    await mapInSlices(this.pendingValidations, validateRecord);
    return [...this.changesByTable.values()].flatMap((changes) => [...changes.values()]);
  }

  private enqueueChange(name: CollectionName, record: SyncRecord, base: SyncRecord | null): void {
    if (getWriter(name, record.orgId ?? null) !== 'owner' || record.ownerId !== this.ownerId) {
      throw createCommonError('permission_denied', `${name}/${record.id} is not writable by ${this.ownerId}`);
    }
    // Sign-in queues local-only records when it adopts them.
    if (this.ownerId === LOCAL_OWNER_ID) return;
    const entry = this.getLocal(SYNC_QUEUE, getQueueEntryId(name, record.id));
    this.setLocal(SYNC_QUEUE, entry ? { ...entry, refusal: null } : createQueueEntry(name, record, base));
  }

  enqueueParents(name: CollectionName, record: SyncRecord): void {
    if (this.ownerId === LOCAL_OWNER_ID) return;
    for (const { collection, id } of getParents(name, record)) {
      const parent = this.getRecord(collection, id);
      if (parent?.ownerId !== this.ownerId) continue;
      const entry =
        this.getLocal(SYNC_QUEUE, getQueueEntryId(collection, id)) ??
        createQueueEntry(collection, parent, parent);
      this.setLocal(SYNC_QUEUE, { ...entry, hasChildEdits: true });
    }
  }

  private getRow(tableName: string, id: string): StoredRow | undefined {
    const change = this.changesByTable.get(tableName)?.get(id);
    return change ? (change[2] ?? undefined) : this.store.getTable(tableName).get(id);
  }

  private setRow(tableName: string, id: string, row: StoredRow | null): void {
    const changes = this.changesByTable.get(tableName) ?? new Map<string, RowChange>();
    this.changesByTable.set(tableName, changes);
    if (dequal(this.store.getTable(tableName).get(id) ?? null, row)) changes.delete(id);
    else changes.set(id, [tableName, id, row]);
  }
}
