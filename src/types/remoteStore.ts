import type { Unsubscribe } from './system';

/** A document's fields. `syncedAt` is the server's time of the last write, in microseconds. */
export type DocumentFields = Record<string, unknown>;

export interface RemoteDocument {
  id: string;
  data: DocumentFields;
}

export interface QueryFilter {
  field: string;
  operator: '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
  value: unknown;
}

export interface RemoteQuery {
  collectionPath: string;
  filters?: readonly QueryFilter[];
  /** The field `__name__` orders by document id. */
  orderBy?: readonly { field: string; direction?: 'asc' | 'desc' }[];
  limit?: number;
  /** One value per `orderBy` field. */
  startAfter?: readonly unknown[];
}

export interface RemoteWrite {
  path: string;
  /** `set` replaces the document; `update` replaces the given top-level fields. Both set `syncedAt`. */
  kind: 'set' | 'update';
  fields: DocumentFields;
}

export interface RemoteListener {
  /** Receives the server's full result first, even when empty, then each added or changed document. */
  onDocuments(documents: RemoteDocument[]): void;
  /** The subscription has ended. */
  onError(error: unknown): void;
}

/** The shared database as one user. Never answers from a cache. Failures are `AppError`s. */
export interface RemoteStore {
  getDocument(path: string): Promise<RemoteDocument | null>;
  queryDocuments(query: RemoteQuery): Promise<RemoteDocument[]>;
  watchDocument(path: string, listener: RemoteListener): Unsubscribe;
  watchQuery(query: RemoteQuery, listener: RemoteListener): Unsubscribe;
  /** Connects at once, without waiting for the backoff that an outage has built up. */
  reconnect(): Promise<void>;
  /** Reads `paths` and commits the planned writes atomically. Calls `plan` again after a concurrent change. */
  runTransaction<Result>(
    paths: readonly string[],
    plan: (documents: (RemoteDocument | null)[]) => { writes: RemoteWrite[]; result: Result },
  ): Promise<Result>;
}
