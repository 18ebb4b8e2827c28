import { groupBy, memoizeByRecord, type Note, parseSearchQuery, SECOND_MS } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Table } from '../storage';
import type { FileStore } from '../types';
import { logError, runInBackground } from '../utils/logError';
import { sortByScore } from '../utils/sortByScore';
import { TimeSlicer } from '../utils/TimeSlicer';
import { allocateSlot, scoreNotes, updateBlock } from './indexBlock';
import { createCachedPassageReader } from './passageCache';
import type { SearchSource } from './searchSources';
import { createSnippet, type Snippet } from './snippet';
import { findPrefixMatches } from './vocabulary';
import { getShardIndex, SHARD_COUNT, VocabularyCache } from './vocabularyCache';

/** Doubles after each partial result, because rendering one takes time from indexing. */
const FIRST_PUBLISH_INTERVAL_MS = 500;
const MAX_PUBLISH_INTERVAL_MS = 4 * SECOND_MS;
const SAVE_DELAY_MS = 5 * SECOND_MS;
/** These notes are indexed ahead of the others, which are indexed a shard at a time. */
const PRIORITY_NOTE_COUNT = 100;

interface NoteSearchDependencies {
  notes: Table<Note>;
  files: FileStore;
  /** Earlier sources supply the snippet when several match equally. */
  sources: readonly SearchSource[];
}

export type NoteSearch = ReturnType<typeof createNoteSearch>;

/** Reads nothing until `openIndex` is first called, then follows changes in short time slices. */
export function createNoteSearch({ notes, files, sources }: NoteSearchDependencies) {
  /** A new state means that results can differ. `pendingCount` notes are not searchable yet. */
  const store = createStore(() => ({ isOpen: false, pendingCount: 0 }));
  const cache = new VocabularyCache(files);
  const getPassageReader = memoizeByRecord(createCachedPassageReader);
  const pendingIds = new Set<string>();
  const mutex = new Mutex();
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;

  async function indexShard(shardIndex: number, noteIds: readonly string[], slicer: TimeSlicer) {
    const blocks = cache.getShard(shardIndex);
    const allocatedIds = new Set(blocks.flatMap((block) => block.noteIds));
    const noteById = new Map<string | null, Note | undefined>();
    for (const noteId of noteIds) {
      // `dispose` cancels the remaining notes.
      if (!pendingIds.delete(noteId)) continue;
      const note = notes.get(noteId);
      noteById.set(noteId, note);
      if (note && !allocatedIds.has(noteId)) allocateSlot(blocks, noteId);
    }

    for (const block of blocks) {
      const updates = block.noteIds.flatMap((noteId, slotIndex) =>
        noteById.has(noteId) ? { slotIndex, note: noteById.get(noteId) } : [],
      );
      if (await updateBlock(block, sources, updates, slicer)) cache.markDirty(shardIndex);
    }
  }

  function saveCache() {
    return mutex.runExclusive(() => {
      clearTimeout(saveTimeout);
      return cache.saveChanges().catch((error: unknown) => logError('Saving the search index', error));
    });
  }

  async function indexPendingNotes() {
    if (pendingIds.size === 0) return;
    const slicer = new TimeSlicer();
    let publishIntervalMs = FIRST_PUBLISH_INTERVAL_MS;
    let publishedAt = performance.now();
    while (pendingIds.size > 0) {
      const noteIds = [...pendingIds];
      const batches = [
        ...groupBy(noteIds.slice(0, PRIORITY_NOTE_COUNT), getShardIndex),
        ...groupBy(noteIds.slice(PRIORITY_NOTE_COUNT), getShardIndex),
      ];
      await cache.loadShards([...new Map(batches).keys()], slicer);
      for (const [shardIndex, shardNoteIds] of batches) {
        if (performance.now() - publishedAt >= publishIntervalMs) {
          store.setState({ pendingCount: pendingIds.size });
          publishedAt = performance.now();
          publishIntervalMs = Math.min(2 * publishIntervalMs, MAX_PUBLISH_INTERVAL_MS);
        }
        await indexShard(shardIndex, shardNoteIds, slicer);
      }
    }
    store.setState({ pendingCount: 0 });
    clearTimeout(saveTimeout);
    saveTimeout = setTimeout(() => void saveCache(), SAVE_DELAY_MS);
  }

  /** Also queues the cached notes whose removal was not saved before the app last stopped. */
  async function loadCache() {
    await cache.loadShards([...Array(SHARD_COUNT).keys()], new TimeSlicer());
    for (const { noteIds } of cache.getLoadedBlocks())
      for (const noteId of noteIds) if (noteId && !notes.get(noteId)) pendingIds.add(noteId);
    for (const source of sources) await source.preload?.();
  }

  /** Until the index is open, only removals matter: a deleted note's words must leave the cache. */
  function invalidateNotes(noteIds: readonly string[]) {
    const staleIds = store.getState().isOpen ? noteIds : noteIds.filter((noteId) => !notes.get(noteId));
    for (const noteId of staleIds) pendingIds.add(noteId);
    if (staleIds.length > 0)
      runInBackground('Updating the search index', mutex.runExclusive(indexPendingNotes));
  }

  function findSnippetSources(noteId: string, queryTerms: readonly string[]): SearchSource[] {
    const block = cache.findBlock(noteId);
    if (!block) return [];
    const slotIndex = block.noteIds.indexOf(noteId);
    return sources.filter(
      ({ name, isAlwaysVisible }) =>
        !isAlwaysVisible &&
        queryTerms.some((term) => findPrefixMatches(block.fields[name]?.vocabulary ?? '', term)?.[slotIndex]),
    );
  }

  const subscriptions = [notes.subscribe(invalidateNotes)];

  return {
    store,
    /** Resolves once every note is searchable. The newest notes are indexed first. */
    openIndex(): Promise<void> {
      if (!store.getState().isOpen) {
        subscriptions.push(...sources.flatMap((source) => source.subscribe?.(invalidateNotes) ?? []));
        const newestFirst = [...notes.getAll()].sort((left, right) => right.createdAt - left.createdAt);
        for (const { id } of newestFirst) pendingIds.add(id);
        store.setState({ isOpen: true, pendingCount: pendingIds.size });
        runInBackground('Loading the search index', mutex.runExclusive(loadCache));
      }
      return mutex.runExclusive(indexPendingNotes);
    },
    /** The `candidates` that match `query`, best first; equal matches keep their order. */
    searchNotes(candidates: readonly Note[], query: string): Note[] {
      const scoreByNoteId = scoreNotes(cache.getLoadedBlocks(), sources, parseSearchQuery(query));
      const matches = candidates.filter(({ id }) => scoreByNoteId.has(id));
      return sortByScore(matches, ({ id }) => scoreByNoteId.get(id) ?? 0);
    },
    /** Can read the note's transcript, so call it only for visible results. */
    async readSnippet(note: Note, query: string): Promise<Snippet | null> {
      const queryTerms = parseSearchQuery(query);
      const reads = findSnippetSources(note.id, queryTerms).map((source) => getPassageReader(source)(note));
      return createSnippet((await Promise.all(reads)).flat(), queryTerms);
    },
    dispose(): Promise<void> {
      for (const unsubscribe of subscriptions) unsubscribe();
      // Removals are still applied, before the cache is saved.
      for (const noteId of pendingIds) if (notes.get(noteId)) pendingIds.delete(noteId);
      return saveCache();
    },
  };
}
