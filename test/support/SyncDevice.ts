import type { CollectionName } from '@cuemark/domain';
import { createStore } from 'zustand/vanilla';
import { type LocalDatabase, SYNC_QUEUE } from '../../src/storage';
import { SYNC_CONFLICTS, SyncEngine } from '../../src/sync';
import type { ServerConnection } from '../../src/types';
import { CrashingFileStore } from './CrashingFileStore';
import { createTestDatabase } from './createTestDatabase';
import { createSampleRecord, type SampleCollection } from './sampleRecords';

/** The real database and sync engine on in-memory files. */
export class SyncDevice {
  readonly network = createStore(() => ({ isOnline: true, isCellular: false }));
  readonly lifecycle = createStore(() => ({ isForeground: true }));
  clockOffsetMs = 0;
  database: LocalDatabase;
  engine: SyncEngine;

  private constructor(
    readonly userId: string,
    readonly server: ServerConnection,
    public files: CrashingFileStore,
  ) {}

  static async start(
    userId: string,
    server: ServerConnection,
    files = new CrashingFileStore(),
  ): Promise<SyncDevice> {
    const device = new SyncDevice(userId, server, files);
    await device.restart();
    return device;
  }

  /** Kills the app and launches it again. */
  async restart(): Promise<void> {
    this.engine?.stop();
    this.files = this.files.restart();
    const clock = { now: () => Date.now() + this.clockOffsetMs };
    this.database = await createTestDatabase({ files: this.files, ownerId: this.userId, clock });
    const { database, files, server, network, lifecycle } = this;
    this.engine = new SyncEngine({ database, files, server, network, lifecycle });
    this.engine.start();
  }

  get isSynced(): boolean {
    const { waitingCount, pullStatus } = this.engine.store.getState();
    return waitingCount === 0 && pullStatus === 'current';
  }

  setOnline(isOnline: boolean): void {
    this.network.setState({ isOnline });
  }

  getQueue() {
    return this.database.getLocalTable(SYNC_QUEUE).getAll();
  }

  getConflicts() {
    return this.database.getLocalTable(SYNC_CONFLICTS).getAll();
  }

  getRecord<Name extends CollectionName>(name: Name, id: string) {
    return this.database.getTable(name).get(id);
  }

  getRecords<Name extends CollectionName>(name: Name) {
    return [...this.database.getTable(name).getAll()].sort((left, right) => left.id.localeCompare(right.id));
  }

  async createRecord<Name extends SampleCollection>(
    name: Name,
    fields: { orgId?: string; [field: string]: unknown } = {},
  ) {
    const record = createSampleRecord(name, { userId: this.userId, orgId: fields.orgId ?? null }, fields);
    await this.database.runTransaction((transaction) => transaction.create(name, record));
    return record;
  }

  updateRecord(name: CollectionName, id: string, changes: object): Promise<void> {
    return this.database.runTransaction((transaction) => transaction.update(name, id, changes));
  }

  removeRecord(name: CollectionName, id: string): Promise<void> {
    return this.database.runTransaction((transaction) => transaction.remove(name, id));
  }
}
