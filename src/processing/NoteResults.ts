import {
  AI_OUTPUT_COLLECTIONS,
  type AiOutput,
  aiOutputSchema,
  getScopePath,
  joinTranscriptPages,
  type Note,
  type RestoredResults,
  transcriptPageSchema,
  type TranscriptSegment,
} from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import {
  getResultsDirectory,
  type LocalDatabase,
  type ReplicaTransaction,
  RESULT_VERSIONS,
  type ResultVersions,
  type Table,
} from '../storage';
import type { DocumentFields, FileStore, NetworkMonitor, RemoteStore, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { logError } from '../utils/logError';

const PREFETCH_PRIORITY = 0;
const ON_DEMAND_PRIORITY = 1;
/** Below every version that the server assigns. */
const LOCAL_VERSION = 1;

interface ResultKind {
  name: string;
  collections: readonly string[];
  versionField: Exclude<keyof ResultVersions, 'id'>;
  parseDocuments(documents: DocumentFields[]): unknown[];
}

const TRANSCRIPT: ResultKind = {
  name: 'transcripts',
  collections: ['transcripts'],
  versionField: 'transcriptVersion',
  parseDocuments: (documents) =>
    joinTranscriptPages(documents.map((fields) => transcriptPageSchema.parse(fields))),
};
const OUTPUTS: ResultKind = {
  name: 'aiOutputs',
  collections: AI_OUTPUT_COLLECTIONS,
  versionField: 'outputsVersion',
  // Stored unparsed, so that an output of a later release appears once the app is updated.
  parseDocuments: (documents) => documents,
};

// Each version has its own file, so a crash during a write never damages the version in use.
const getResultPath = (noteId: string, { name }: ResultKind, version: number) =>
  `${getResultsDirectory(noteId)}/${name}.${version}.json`;

interface NoteResultsDependencies {
  database: LocalDatabase;
  files: FileStore;
  network: NetworkMonitor;
  /** Null when signed out. */
  documents: Pick<RemoteStore, 'queryDocuments'> | null;
}

/** Keeps a local copy of every readable note's transcript and AI outputs, so that they open offline. */
export class NoteResults {
  private readonly versions: Table<ResultVersions>;
  private readonly mutex = new Mutex();
  private readonly prefetch = createSerialTask('Result prefetch', () => this.reconcileFiles());
  private isStopped = false;

  constructor(private readonly dependencies: NoteResultsDependencies) {
    this.versions = dependencies.database.getLocalTable(RESULT_VERSIONS);
  }

  start(): Unsubscribe {
    const { database, network } = this.dependencies;
    const notes = database.getTable('notes');
    const needsReconciling = (noteId: string) => {
      const note = notes.get(noteId);
      return !note || this.findStaleKinds(note).length > 0;
    };
    const unsubscribers = [
      notes.subscribe((noteIds) => noteIds.some(needsReconciling) && this.prefetch.schedule()),
      network.subscribe(this.prefetch.schedule),
      this.prefetch.stop,
    ];
    this.prefetch.scheduleDeferred();
    return () => {
      this.isStopped = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Version of the transcript on this device; 0 when there is none. */
  getTranscriptVersion(noteId: string): number {
    return this.getVersion(noteId, TRANSCRIPT);
  }

  /** The segments as transcribed, without corrections. */
  readTranscript(noteId: string): Promise<TranscriptSegment[] | null> {
    return this.readFile(noteId, TRANSCRIPT);
  }

  /** Skips an output that this release cannot parse, such as one of an unknown kind. */
  async readOutputs(noteId: string): Promise<AiOutput[]> {
    const documents = (await this.readFile<DocumentFields>(noteId, OUTPUTS)) ?? [];
    // The files of a copied note hold the id of its source.
    return documents.flatMap((fields) => aiOutputSchema.safeParse({ ...fields, noteId }).data ?? []);
  }

  /** Calls `listener` after a note's local results have changed. */
  subscribe(listener: (noteId: string) => void): Unsubscribe {
    return this.versions.subscribe((noteIds) => noteIds.forEach((noteId) => listener(noteId)));
  }

  /** Downloads the results that are older than the versions in `note`, by default ahead of the prefetch. */
  fetchResults(note: ResultVersions & Pick<Note, 'orgId'>, priority = ON_DEMAND_PRIORITY): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await Promise.all(this.findStaleKinds(note).map((kind) => this.downloadFile(note, kind)));
    }, priority);
  }

  /** Stores results that the server lacks. `stageChanges` commits with their versions. */
  storeLocalResults(
    { noteId: id, segments, outputs }: RestoredResults,
    stageChanges: (transaction: ReplicaTransaction, versions: ResultVersions) => void,
  ): Promise<void> {
    const { database, files } = this.dependencies;
    const versions = {
      id,
      transcriptVersion: LOCAL_VERSION,
      outputsVersion: outputs.length > 0 ? LOCAL_VERSION : 0,
    };
    return this.mutex.runExclusive(async () => {
      await files.writeFile(getResultPath(id, TRANSCRIPT, LOCAL_VERSION), JSON.stringify(segments));
      await files.writeFile(getResultPath(id, OUTPUTS, versions.outputsVersion), JSON.stringify(outputs));
      await database.runReplicaTransaction((transaction) => {
        transaction.setLocal(RESULT_VERSIONS, versions);
        stageChanges(transaction, versions);
      });
    }, ON_DEMAND_PRIORITY);
  }

  private getVersion(noteId: string, { versionField }: ResultKind): number {
    return this.versions.get(noteId)?.[versionField] ?? 0;
  }

  private setVersion(noteId: string, { versionField }: ResultKind, version: number): Promise<void> {
    return this.dependencies.database.runTransaction((transaction) => {
      const versions = this.versions.get(noteId) ?? { id: noteId, transcriptVersion: 0, outputsVersion: 0 };
      transaction.setLocal(RESULT_VERSIONS, { ...versions, [versionField]: version });
    });
  }

  private findStaleKinds(note: ResultVersions): ResultKind[] {
    return [TRANSCRIPT, OUTPUTS].filter((kind) => note[kind.versionField] > this.getVersion(note.id, kind));
  }

  private async readFile<Item>(noteId: string, kind: ResultKind): Promise<Item[] | null> {
    const version = this.getVersion(noteId, kind);
    if (version === 0) return null;
    try {
      return JSON.parse(
        await this.dependencies.files.readText(getResultPath(noteId, kind, version)),
      ) as Item[];
    } catch (error) {
      if (this.getVersion(noteId, kind) !== version) return this.readFile(noteId, kind);
      // The server has the original, so an unreadable copy is downloaded again.
      logError(`Reading ${kind.name} of noteId ${noteId}`, error);
      await this.setVersion(noteId, kind, 0);
      this.prefetch.schedule();
      return null;
    }
  }

  private async downloadFile(note: ResultVersions & Pick<Note, 'orgId'>, kind: ResultKind): Promise<void> {
    const { database, documents, files } = this.dependencies;
    if (!documents) return;
    const scopePath = getScopePath({ userId: database.ownerId, orgId: note.orgId });
    const queries = kind.collections.map((collection) =>
      documents.queryDocuments({
        collectionPath: `${scopePath}/${collection}`,
        filters: [{ field: 'noteId', operator: '==', value: note.id }],
      }),
    );
    const matches = (await Promise.all(queries)).flat();
    if (this.isStopped) return;
    // A note that is moving to an organisation has its version before it has its documents.
    if (matches.length === 0) throw new Error(`${scopePath} has no ${kind.name} for noteId ${note.id}`);

    const previousVersion = this.getVersion(note.id, kind);
    const version = note[kind.versionField];
    await files.writeFile(
      getResultPath(note.id, kind, version),
      JSON.stringify(kind.parseDocuments(matches.map(({ data }) => data))),
    );
    await this.setVersion(note.id, kind, version);
    await files.removePath(getResultPath(note.id, kind, previousVersion));
  }

  private async reconcileFiles(): Promise<void> {
    const { database, files, network } = this.dependencies;
    const notes = database.getTable('notes');
    for (const { id } of this.versions.getAll().filter((versions) => !notes.get(versions.id))) {
      await files.removePath(getResultsDirectory(id));
      await database.runTransaction((transaction) => transaction.removeLocal(RESULT_VERSIONS, id));
    }

    const staleNotes = notes.getAll().filter((note) => this.findStaleKinds(note).length > 0);
    const errors: unknown[] = [];
    for (const note of staleNotes.sort((first, second) => second.createdAt - first.createdAt)) {
      if (this.isStopped || !network.getState().isOnline) return;
      await this.fetchResults(note, PREFETCH_PRIORITY).catch((error: unknown) => errors.push(error));
    }
    if (errors.length > 0) throw errors[0];
  }
}
