import { type Note, SECOND_MS, sumBy } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Table } from '../storage';
import type { FileStore, Unsubscribe } from '../types';
import { createSerialTask } from '../utils/createSerialTask';
import { logError, runInBackground } from '../utils/logError';
import { sortByScore } from '../utils/sortByScore';
import { TimeSlicer } from '../utils/TimeSlicer';
import { removeOtherCacheVersions } from './blockFiles';
import type { IndexBlock } from './indexBlock';
import type { Passage, SearchSource } from './searchSources';
import { SourceIndex } from './SourceIndex';
import { TermDictionary } from './TermDictionary';
import { listTerms } from './vocabulary';

/** Scanning and rendering a partial result takes time from indexing. */
const FIRST_PUBLISH_DELAY_MS = SECOND_MS;
const PUBLISH_INTERVAL_MS = 5 * SECOND_MS;
export const INDEX_SAVE_DELAY_MS = 5 * SECOND_MS;
const MAX_CONCURRENT_READ_COUNT = 24;
/** Bounds the memory and the scan time of the pending lists: over 1,000 hours of speech. */
const MAX_PENDING_LENGTH = 64 * 1024 ** 2;

/** Keeps the indexes equal to the notes, in short time slices. Reads nothing until `openIndex` is called. */
export class NoteIndexer {
  /**
   * A new state means that results can differ. `pendingCount` notes are not searchable yet, and a typo can lack
   * corrections until `isDictionaryComplete`.
   */
  readonly store = createStore(() => ({ isOpen: false, pendingCount: 0, isDictionaryComplete: false }));
  readonly indexes: readonly SourceIndex[];
  readonly dictionary = new TermDictionary();
  private readonly queuedNoteIds = new Set<string>();
  /** Their terms are not in `dictionary` yet. */
  private readonly queuedBlocks: IndexBlock[] = [];
  private readonly updateMutex = new Mutex();
  private readonly saveMutex = new Mutex();
  private readonly updateTask = createSerialTask('Updating the search index', () => this.openIndex());
  private readonly subscriptions: Unsubscribe[] = [];
  private saveTimeout: ReturnType<typeof setTimeout> | undefined;
  /** When the next partial result is due, by `performance.now`. */
  private publishTime = 0;
  private isDisposed = false;

  constructor(
    private readonly notes: Table<Note>,
    private readonly files: FileStore,
    sources: readonly SearchSource[],
  ) {
    this.indexes = sources.map((source) => new SourceIndex(source, files));
  }

  /** Resolves once every text is merged. Notes are searchable earlier, the newest first: see `store`. */
  openIndex(): Promise<void> {
    if (!this.store.getState().isOpen && !this.isDisposed) {
      const invalidateNotes = (noteIds: readonly string[]) => this.invalidateNotes(noteIds);
      this.subscriptions.push(
        this.notes.subscribe(invalidateNotes),
        ...this.indexes.flatMap(({ source }) => source.subscribe?.(invalidateNotes) ?? []),
      );
      const newestFirst = [...this.notes.getAll()].sort((left, right) => right.createdAt - left.createdAt);
      for (const { id } of newestFirst) this.queuedNoteIds.add(id);
      this.store.setState({ isOpen: true, pendingCount: this.queuedNoteIds.size });
      runInBackground(
        'Loading the search index',
        this.updateMutex.runExclusive(() => this.loadIndexes()),
      );
    }
    return this.updateMutex.runExclusive(() => this.updateIndexes());
  }

  /** The words of removed notes still leave the files; other unfinished work is left to the next opening. */
  async dispose(): Promise<void> {
    this.isDisposed = true;
    this.updateTask.stop();
    for (const unsubscribe of this.subscriptions) unsubscribe();
    for (const noteId of this.queuedNoteIds) if (this.notes.get(noteId)) this.queuedNoteIds.delete(noteId);
    await this.updateMutex.runExclusive(async () => {
      if (this.queuedNoteIds.size > 0) await this.updateIndexes();
      await this.saveIndexes();
    });
  }

  private invalidateNotes(noteIds: readonly string[]): void {
    for (const noteId of noteIds) this.queuedNoteIds.add(noteId);
    if (noteIds.length > 0) this.updateTask.scheduleDeferred();
  }

  /** Also queues the notes that were removed while the index was closed. */
  private async loadIndexes(): Promise<void> {
    const slicer = new TimeSlicer();
    for (const index of this.indexes) {
      const [blocks] = await Promise.all([index.loadBlocks(slicer), index.source.preload?.()]);
      this.queuedBlocks.push(...blocks);
      for (const noteId of index.getMergedNoteIds())
        if (!this.notes.get(noteId)) this.queuedNoteIds.add(noteId);
    }
    await removeOtherCacheVersions(this.files);
  }

  private get pendingLength(): number {
    return sumBy(this.indexes, (index) => index.pendingLength);
  }

  private publishState(): void {
    this.store.setState({ pendingCount: this.queuedNoteIds.size });
    this.publishTime = performance.now() + PUBLISH_INTERVAL_MS;
  }

  /** Reading has priority over merging, because it is what makes a note searchable. */
  private async updateIndexes(): Promise<void> {
    const slicer = new TimeSlicer();
    this.publishTime = performance.now() + FIRST_PUBLISH_DELAY_MS;
    let hasAddedTerms = false;
    for (;;) {
      if (this.isDisposed) {
        this.queuedBlocks.length = 0;
        for (const index of this.indexes) index.clearPendingTexts();
      }
      if (this.queuedNoteIds.size > 0 && this.pendingLength < MAX_PENDING_LENGTH) {
        const hasChanges = await this.readQueuedNotes(slicer);
        if (this.queuedNoteIds.size === 0 && (hasChanges || this.store.getState().pendingCount > 0))
          this.publishState();
      } else {
        const block = this.queuedBlocks.pop() ?? (await this.mergeBlock(slicer));
        if (!block) break;
        await this.dictionary.addTerms(listTerms(block.vocabulary), slicer);
        hasAddedTerms = true;
      }
    }
    if (hasAddedTerms || !this.store.getState().isDictionaryComplete)
      this.store.setState({ isDictionaryComplete: true });
  }

  /** Reads only the texts whose version differs from the indexed one. Resolves to whether there were any. */
  private async readQueuedNotes(slicer: TimeSlicer): Promise<boolean> {
    const fileReads: Promise<void>[] = [];
    let hasChanges = false;
    for (const noteId of this.queuedNoteIds) {
      this.queuedNoteIds.delete(noteId);
      const note = this.notes.get(noteId);
      for (const index of this.indexes) {
        const version = note ? index.source.getVersion(note) : '';
        if (index.hasVersion(noteId, version)) continue;
        hasChanges = true;
        if (note && version) this.readText(index, note, version, fileReads);
        else index.removeText(noteId);
      }
      while (fileReads.length >= MAX_CONCURRENT_READ_COUNT) await fileReads.shift();
      if (!slicer.isYieldDue()) continue;
      if (this.queuedNoteIds.size > 0 && performance.now() > this.publishTime) this.publishState();
      await slicer.yieldIfDue();
      if (this.pendingLength >= MAX_PENDING_LENGTH) break;
    }
    await Promise.all(fileReads);
    return hasChanges;
  }

  /** Indexes an in-memory text synchronously, without a promise. The read of a file is added to `fileReads`. */
  private readText(index: SourceIndex, note: Note, version: string, fileReads: Promise<void>[]): void {
    const { source } = index;
    const handleError = (error: unknown) => {
      logError(`Indexing the ${source.name} of note ${note.id}`, error);
      index.removeText(note.id);
    };
    // A note that has changed during the read was queued again.
    const setTextIfCurrent = (passages: readonly Passage[]) => {
      const currentNote = this.notes.get(note.id);
      if (currentNote && source.getVersion(currentNote) === version)
        index.setText(note.id, version, passages);
    };
    try {
      const passages = source.readPassages(note);
      if ('then' in passages) fileReads.push(passages.then(setTextIfCurrent).catch(handleError));
      else index.setText(note.id, version, passages);
    } catch (error) {
      handleError(error);
    }
  }

  /** Starts with the longest pending list. Resolves to null when nothing is left to merge. */
  private async mergeBlock(slicer: TimeSlicer): Promise<IndexBlock | null> {
    const index = sortByScore(this.indexes, ({ pendingLength }) => pendingLength).find(
      ({ needsMerge }) => needsMerge,
    );
    if (!index) return null;
    const block = await index.mergeBlock(slicer);
    this.saveTimeout ??= setTimeout(() => void this.saveIndexes(), INDEX_SAVE_DELAY_MS);
    return block;
  }

  private saveIndexes(): Promise<void> {
    clearTimeout(this.saveTimeout);
    this.saveTimeout = undefined;
    return this.saveMutex
      .runExclusive(async () => {
        const slicer = new TimeSlicer();
        for (const index of this.indexes) await index.saveBlocks(slicer);
      })
      .catch((error: unknown) => logError('Saving the search index', error));
  }
}
