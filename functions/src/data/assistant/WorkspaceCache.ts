import {
  COLLECTION_SCHEMAS,
  type CollectionName,
  type CollectionRecord,
  getScopePath,
  HOUR_MS,
  type Scope,
  sumBy,
} from '@cuemark/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { getScopeCollection } from '../common/records';
import { CollectionMirror, type Versioned } from './CollectionMirror';
import { TextIndex } from './TextIndex';

/** Far below the retention of tombstones, so a mirror never misses a removal. */
const MAX_IDLE_MS = HOUR_MS;
const MAX_RECORD_COUNT = 50_000;

/** One workspace's records and index, shared by its members and not filtered by permission. */
export class CachedWorkspace {
  readonly textIndex: TextIndex;
  private readonly mirrors = new Map<CollectionName, CollectionMirror<object>>();

  constructor(
    private readonly firestore: Firestore,
    readonly scope: Scope,
  ) {
    this.textIndex = new TextIndex(firestore, scope);
  }

  readRecords<Name extends CollectionName>(name: Name) {
    const mirror =
      this.mirrors.get(name) ??
      new CollectionMirror<object>(
        getScopeCollection(this.firestore, this.scope, name),
        COLLECTION_SCHEMAS[name],
      );
    this.mirrors.set(name, mirror);
    return mirror.readRecords() as Promise<Versioned<CollectionRecord<Name>>[]>;
  }

  getRecordCount(): number {
    return sumBy([...this.mirrors.values()], (mirror) => mirror.getEntryCount());
  }
}

/** The workspaces that this instance served recently; the least recently used are evicted first. */
export class WorkspaceCache {
  private readonly entries = new Map<string, { workspace: CachedWorkspace; usedAt: number }>();

  constructor(private readonly firestore: Firestore) {}

  getWorkspace(scope: Scope, now: number): CachedWorkspace {
    const requestedPath = getScopePath(scope);
    let recordCount = sumBy([...this.entries.values()], ({ workspace }) => workspace.getRecordCount());
    for (const [path, { workspace, usedAt }] of this.entries) {
      const isExcess = recordCount > MAX_RECORD_COUNT && path !== requestedPath;
      if (!isExcess && now - usedAt <= MAX_IDLE_MS) continue;
      this.entries.delete(path);
      recordCount -= workspace.getRecordCount();
    }
    const workspace =
      this.entries.get(requestedPath)?.workspace ?? new CachedWorkspace(this.firestore, scope);
    this.entries.delete(requestedPath);
    this.entries.set(requestedPath, { workspace, usedAt: now });
    return workspace;
  }
}
