import { Buffer } from 'node:buffer';
import {
  type CollectionName,
  createCommonError,
  getChildCollections,
  getRecordPath,
  getScopePath,
  getVersionKey,
  type Scope,
  type RemoveRecordsInput,
} from '@cuemark/domain';
import type {
  DocumentFields,
  RemoteDocument,
  RemoteListener,
  RemoteQuery,
  ServerConnection,
} from '../../src/types';

const MAX_COMMIT_BYTES = 10 * 1024 * 1024;
const FILTERS = {
  '==': (actual, expected) => actual === expected,
  '>': (actual, expected) => actual > expected,
  'array-contains': (actual, expected) => actual?.includes(expected),
};

/** The part of Firestore and of the functions that the sync engine uses. test/integration covers the real ones. */
export class MemorySyncServer {
  readonly dataByPath = new Map<string, DocumentFields>();
  /** Stands in for the rules. */
  isAllowed: (operation: 'read' | 'write', path: string) => boolean = () => true;
  callables: Record<string, (input, userId: string) => unknown> = {
    removeRecords: (input, userId) => this.removeRecords(input, userId),
  };
  /** Documents returned, and 1 for a query without results, as Firestore bills them. */
  readCount = 0;
  syncedAt = 1e15;
  private readonly watchers = new Set<() => void>();

  setDocument(path: string, fields: object, syncedAt = (this.syncedAt += 1000)): void {
    this.dataByPath.set(path, { ...JSON.parse(JSON.stringify(fields)), syncedAt });
    for (const deliverChanges of this.watchers) void Promise.resolve().then(deliverChanges);
  }

  updateDocument(path: string, fields: object): void {
    this.setDocument(path, { ...this.dataByPath.get(path), ...fields });
  }

  /** Moves a private note that is not in Trash to `orgId`, with its children. */
  moveNote(userId: string, noteId: string, orgId: string): void {
    const scope = { userId, orgId: null };
    const notePath = getRecordPath(scope, 'notes', noteId);
    if (this.dataByPath.get(notePath)?.deletedAt !== null) return;
    for (const path of [notePath, ...this.findChildPaths(scope, 'notes', noteId)]) {
      const data = this.dataByPath.get(path);
      this.setDocument(path.replace(getScopePath(scope), getScopePath({ userId, orgId })), {
        ...data,
        workspace: 'org',
        orgId,
      });
      this.setTombstone(path, { movedTo: orgId });
    }
  }

  connect(userId: string): ServerConnection {
    return {
      functions: {
        call: async (contract, input) =>
          contract.output.parse(this.callables[contract.name](contract.input.parse(input), userId)),
      },
      documents: {
        getDocument: async (path) => this.countReads([this.getDocument(path)])[0],
        queryDocuments: async (query) => this.countReads(this.runQuery(query)),
        watchDocument: (path, listener) =>
          this.watchResults(() => [this.getDocument(path)].filter(Boolean), listener),
        watchQuery: (query, listener) => this.watchResults(() => this.runQuery(query), listener),
        reconnect: async () => undefined,
        runTransaction: async (paths, plan) => {
          const { writes, result } = plan(this.countReads(paths.map((path) => this.getDocument(path))));
          if (Buffer.byteLength(JSON.stringify(writes)) > MAX_COMMIT_BYTES)
            throw createCommonError('network_unavailable', 'The commit exceeds MAX_COMMIT_BYTES');
          for (const { path } of writes) this.assertAllowed('write', path);
          for (const { path, kind, fields } of writes) {
            if (kind === 'set') this.setDocument(path, fields);
            else this.updateDocument(path, fields);
          }
          return result;
        },
      },
    };
  }

  private assertAllowed(operation: 'read' | 'write', path: string): void {
    if (!this.isAllowed(operation, path))
      throw createCommonError('permission_denied', `${operation} ${path}`);
  }

  private countReads(documents: RemoteDocument[]): RemoteDocument[] {
    this.readCount += Math.max(1, documents.length);
    return documents;
  }

  private getDocument(path: string): RemoteDocument | null {
    this.assertAllowed('read', path);
    const data = this.dataByPath.get(path);
    return data ? { id: path.split('/').at(-1), data } : null;
  }

  private runQuery({ collectionPath, filters = [], startAfter, limit }: RemoteQuery): RemoteDocument[] {
    const comparePosition = ({ id, data }: RemoteDocument, [syncedAt, otherId]: readonly unknown[]) =>
      Number(data.syncedAt) - Number(syncedAt) || id.localeCompare(String(otherId));
    return [...this.dataByPath]
      .map(([path, data]) => ({ path, id: path.split('/').at(-1), data }))
      .filter(({ path, id }) => path === `${collectionPath}/${id}`)
      .filter(({ data }) =>
        filters.every(({ field, operator, value }) => FILTERS[operator](data[field], value)),
      )
      .filter((item) => !startAfter || comparePosition(item, startAfter) > 0)
      .sort((left, right) => comparePosition(left, [right.data.syncedAt, right.id]))
      .slice(0, limit);
  }

  private watchResults(getDocuments: () => RemoteDocument[], listener: RemoteListener) {
    const delivered = new Set<DocumentFields>();
    const deliverChanges = (isInitial = false) => {
      if (!this.watchers.has(deliverChanges)) return;
      const documents = getDocuments().filter(({ data }) => !delivered.has(data));
      for (const { data } of documents) delivered.add(data);
      if (isInitial || documents.length > 0) listener.onDocuments(this.countReads(documents));
    };
    this.watchers.add(deliverChanges);
    void Promise.resolve(true).then(deliverChanges);
    return () => this.watchers.delete(deliverChanges);
  }

  private findChildPaths(scope: Scope, parent: CollectionName, parentId: string): string[] {
    return getChildCollections(parent).flatMap(({ collection, field }) =>
      [...this.dataByPath]
        .filter(
          ([path, data]) => path.startsWith(getRecordPath(scope, collection, '')) && data[field] === parentId,
        )
        .map(([path]) => path),
    );
  }

  private setTombstone(path: string, fields: object = {}): void {
    const { id, lastWrites } = this.dataByPath.get(path);
    this.setDocument(path, { id, isTombstone: true, lastWrites, ...fields });
  }

  private removeRecords({ collection, orgId, records }: RemoveRecordsInput, userId: string) {
    const results = records.map(({ id, updatedAt, childVersions, mergedInto }) => {
      const path = getRecordPath({ userId, orgId }, collection, id);
      const data = this.dataByPath.get(path);
      if (!data || data.isTombstone) return { id, outcome: data?.movedTo ? 'edited' : 'removed' };
      const childPaths = this.findChildPaths({ userId, orgId }, collection, id);
      const isUnseen = (childPath: string) =>
        childVersions?.includes(getVersionKey(this.dataByPath.get(childPath))) === false;
      if (data.updatedAt !== updatedAt || childPaths.some(isUnseen)) return { id, outcome: 'edited' };
      this.setTombstone(path, { mergedInto });
      for (const childPath of childPaths) this.setTombstone(childPath);
      return { id, outcome: 'removed' };
    });
    return { results };
  }
}
