import { createCommonError, getRecordPath, type RemoveRecordsInput } from '@cuemark/domain';
import type {
  DocumentFields,
  RemoteDocument,
  RemoteListener,
  RemoteQuery,
  ServerConnection,
} from '../../src/types';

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

  private removeRecords({ collection, orgId, records }: RemoveRecordsInput, userId: string) {
    const results = records.map(({ id, updatedAt }) => {
      const path = getRecordPath({ userId, orgId }, collection, id);
      const data = this.dataByPath.get(path);
      if (!data || data.isTombstone) return { id, outcome: 'removed' };
      if (data.updatedAt !== updatedAt) return { id, outcome: 'edited' };
      this.setDocument(path, { id, isTombstone: true, lastWrites: data.lastWrites });
      return { id, outcome: 'removed' };
    });
    return { results };
  }
}
