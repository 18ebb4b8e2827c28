import { type FieldScope, getRemainingCapacity, splitIntoBatches } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';
import { canEditRecord, type WorkspaceSettings } from '../clients';
import type { OrganizationApi } from '../organizations';
import { type DatabaseReader, findChildren, type LocalDatabase, type WriteTransaction } from '../storage';
import type { ProgressListener } from '../tables';
import { getChangedValues } from '../utils/getChangedValues';
import { TimeSlicer } from '../utils/TimeSlicer';
import type { Workspace } from '../workspaces';
import type { ImportPlan } from './importPlan';
import {
  addServerRecords,
  COLLECTION_BY_SCOPE,
  getDynamicValues,
  getRecordTarget,
  type RecordTarget,
  type TargetRecord,
} from './recordTarget';

const WRITE_BATCH_SIZE = 250;

interface RecordChange {
  /** Absent for an added record. */
  storedRecord?: TargetRecord;
  record: TargetRecord;
}

/** What an import has written, also when it failed halfway. */
export interface ImportReceipt {
  sourceName: string;
  scope: FieldScope;
  workspace: Workspace;
  changes: RecordChange[];
  newFields: ImportPlan['newFields'];
}

/** The clients and products that a note, a task or a client's product history refers to. */
function getLinkedIds(database: LocalDatabase): ReadonlySet<string | null> {
  const notes = database.getTable('notes').getAll();
  const tasks = database.getTable('tasks').getAll();
  const clients = database.getTable('clients').getAll();
  return new Set([
    ...notes.flatMap(({ clientId, productIds }) => [clientId, ...productIds]),
    ...tasks.flatMap(({ clientId, productId }) => [clientId, productId]),
    ...clients.flatMap(({ productStates }) => Object.keys(productStates)),
  ]);
}

/** How many of the new clients the server will put in the pool, because they pass the claim limit. */
export function countPooledRows(
  database: DatabaseReader,
  { scope, workspace, records }: RecordTarget,
  { newRows }: ImportPlan,
): number {
  const organization = workspace.orgId && database.getTable('organizations').get(workspace.orgId);
  if (!organization || scope !== 'client') return 0;
  const ownCount = records.filter((record) => canEditRecord(workspace, record)).length;
  return Math.max(0, newRows.length - getRemainingCapacity(ownCount, organization));
}

/** Writes planned imports, and undoes the latest one of this launch. */
export class RecordImporter {
  readonly store = createStore<{ receipt: ImportReceipt | null }>(() => ({ receipt: null }));
  private readonly mutex = new Mutex();

  constructor(
    private readonly database: LocalDatabase,
    private readonly settings: WorkspaceSettings,
    private readonly organizations: Pick<OrganizationApi, 'readWholePool' | 'deletePooledClients'>,
  ) {}

  /** An organisation's clients include its pool, which needs a connection. */
  async readTarget(workspace: Workspace, scope: FieldScope): Promise<RecordTarget> {
    await this.mutex.waitForUnlock();
    // The device is read first, so that a client on its way to the pool is found in one of the two.
    const target = getRecordTarget(this.database, workspace, scope);
    if (!workspace.orgId || scope !== 'client') return target;
    return addServerRecords(target, await this.organizations.readWholePool(workspace.orgId));
  }

  /** An update is left out when its fields have changed since `plan` was made. */
  applyPlan(
    { scope, workspace }: RecordTarget,
    plan: ImportPlan,
    sourceName: string,
    onProgress?: ProgressListener,
  ) {
    return this.mutex.runExclusive(async () => {
      const { newFields, newRows, updatedRows } = plan;
      const receipt: ImportReceipt = { sourceName, scope, workspace, changes: [], newFields };
      if (newFields.length > 0) await this.settings.saveFieldDefs(workspace, newFields);
      const changes: RecordChange[] = [...updatedRows, ...newRows];
      try {
        await this.writeChanges(
          changes,
          (transaction, { storedRecord, record }) => {
            if (storedRecord) return this.replaceValues(transaction, receipt, storedRecord, record);
            transaction.create(COLLECTION_BY_SCOPE[scope], record);
            return true;
          },
          (writtenChanges) => {
            receipt.changes.push(...writtenChanges);
            onProgress?.(receipt.changes.length / changes.length);
          },
        );
      } finally {
        if (receipt.changes.length > 0) this.store.setState({ receipt });
      }
      const updatedCount = receipt.changes.filter(({ storedRecord }) => storedRecord).length;
      return { addedCount: receipt.changes.length - updatedCount, updatedCount };
    });
  }

  /**
   * Resolves to the number of records that stay as they are: those that someone has edited or linked to since,
   * and those in the pool, unless the user is an admin.
   */
  undoImport(): Promise<number> {
    return this.mutex.runExclusive(async () => {
      const { receipt } = this.store.getState();
      if (!receipt) return 0;
      const { scope, workspace, changes, newFields } = receipt;
      const table = this.database.getTable(COLLECTION_BY_SCOPE[scope]);
      const absentIds = changes.flatMap(({ storedRecord, record }) =>
        storedRecord || table.get(record.id) ? [] : record.id,
      );
      let undoneCount = absentIds.length;
      if (workspace.orgId && scope === 'client' && absentIds.length > 0)
        undoneCount =
          workspace.role === 'admin'
            ? await this.organizations.deletePooledClients(workspace.orgId, absentIds)
            : 0;
      const linkedIds = getLinkedIds(this.database);
      await this.writeChanges(
        changes,
        (transaction, { storedRecord, record }) =>
          storedRecord
            ? this.replaceValues(transaction, receipt, record, storedRecord)
            : !linkedIds.has(record.id) && this.removeRecord(transaction, receipt, record),
        (undoneChanges) => (undoneCount += undoneChanges.length),
      );
      for (const { id, key } of newFields) {
        const isUsed = table
          .findBy('orgId', workspace.orgId)
          .some((record) => key in getDynamicValues(record));
        if (!isUsed) await this.settings.removeFieldDef(workspace, id);
      }
      this.store.setState({ receipt: null });
      return changes.length - undoneCount;
    });
  }

  private async writeChanges(
    changes: readonly RecordChange[],
    stageChange: (transaction: WriteTransaction, change: RecordChange) => boolean,
    onWritten: (writtenChanges: RecordChange[]) => void,
  ): Promise<void> {
    const slicer = new TimeSlicer();
    for (const batch of splitIntoBatches(changes, WRITE_BATCH_SIZE)) {
      let stagedChanges: RecordChange[] = [];
      await this.database.runTransaction((transaction) => {
        stagedChanges = batch.filter((change) => stageChange(transaction, change));
      });
      onWritten(stagedChanges);
      await slicer.yieldIfDue();
    }
  }

  private findOwnRecord({ scope, workspace }: ImportReceipt, id: string): TargetRecord | undefined {
    const record = this.database.getTable(COLLECTION_BY_SCOPE[scope]).get(id);
    return record && canEditRecord(workspace, record) ? record : undefined;
  }

  /** Writes the fields in which the two versions differ, if they still hold the values of `expectedRecord`. */
  private replaceValues(
    transaction: WriteTransaction,
    receipt: ImportReceipt,
    expectedRecord: TargetRecord,
    record: TargetRecord,
  ): boolean {
    const currentRecord = this.findOwnRecord(receipt, record.id);
    const expectedValues = getChangedValues(record, expectedRecord);
    if (!currentRecord || !dequal(currentRecord, { ...currentRecord, ...expectedValues })) return false;
    transaction.update(
      COLLECTION_BY_SCOPE[receipt.scope],
      record.id,
      getChangedValues(expectedRecord, record),
    );
    return true;
  }

  private removeRecord(
    transaction: WriteTransaction,
    receipt: ImportReceipt,
    { id, updatedAt }: TargetRecord,
  ): boolean {
    const collection = COLLECTION_BY_SCOPE[receipt.scope];
    if (this.findOwnRecord(receipt, id)?.updatedAt !== updatedAt) return false;
    if (findChildren(this.database, collection, id).length > 0) return false;
    transaction.remove(collection, id);
    return true;
  }
}
