import { type Note, parseSearchQuery, SECOND_MS } from '@cuemark/domain';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Table } from '../storage';
import type { FileStore } from '../types';
import { logError, runInBackground } from '../utils/logError';
import { yieldToEventLoop } from '../utils/yieldToEventLoop';
import type { SearchSource } from './searchSources';
import { createSnippet, type Snippet } from './snippet';
import { createVocabulary, findTerm } from './vocabulary';
import { type NoteEntry, VocabularyCache } from './vocabularyCache';

const TIME_SLICE_MS = 12;
const PUBLISH_INTERVAL_MS = 400;
const SAVE_DELAY_MS = 5 * SECOND_MS;
/** A query term that only begins a word ranks below one that is the whole word. */
const PREFIX_MATCH_FACTOR = 0.6;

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
  const entries = new Map<string, NoteEntry>();
  const pendingIds = new Set<string>();
  const mutex = new Mutex();
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;

  async function indexNote(noteId: string) {
    const cachedEntry = (await cache.readEntry(noteId)) ?? {};
    const note = notes.get(noteId);
    if (!note) {
      entries.delete(noteId);
      return cache.setEntry(noteId, null);
    }
    const entry: NoteEntry = {};
    for (const source of sources) {
      const version = source.getVersion(note);
      const cachedField = cachedEntry[source.name];
      if (cachedField?.version === version) entry[source.name] = cachedField;
      else if (version !== null) {
        try {
          const passages = await source.readPassages(note);
          entry[source.name] = {
            version,
            vocabulary: createVocabulary(passages.map(({ text }) => text).join('\n')),
          };
        } catch (error) {
          logError(`Indexing the ${source.name} of note ${noteId}`, error);
        }
      }
    }
    entries.set(noteId, entry);
    if (sources.some(({ name }) => entry[name] !== cachedEntry[name])) await cache.setEntry(noteId, entry);
  }

  function saveCache() {
    return mutex.runExclusive(() => {
      clearTimeout(saveTimeout);
      return cache.saveChanges().catch((error: unknown) => logError('Saving the search index', error));
    });
  }

  async function indexPendingNotes() {
    if (pendingIds.size === 0) return;
    let yieldedAt = performance.now();
    let publishedAt = yieldedAt;
    for (const noteId of pendingIds) {
      pendingIds.delete(noteId);
      await indexNote(noteId);
      if (performance.now() - yieldedAt < TIME_SLICE_MS) continue;
      if (yieldedAt - publishedAt >= PUBLISH_INTERVAL_MS) {
        store.setState({ pendingCount: pendingIds.size });
        publishedAt = yieldedAt;
      }
      await yieldToEventLoop();
      yieldedAt = performance.now();
    }
    store.setState({ pendingCount: 0 });
    clearTimeout(saveTimeout);
    saveTimeout = setTimeout(() => void saveCache(), SAVE_DELAY_MS);
  }

  /** Until the index is open, only removals matter: a deleted note's words must leave the cache. */
  function invalidateNotes(noteIds: readonly string[]) {
    const staleIds = store.getState().isOpen ? noteIds : noteIds.filter((noteId) => !notes.get(noteId));
    for (const noteId of staleIds) pendingIds.add(noteId);
    if (staleIds.length > 0)
      runInBackground('Updating the search index', mutex.runExclusive(indexPendingNotes));
  }

  function scoreTerm(entry: NoteEntry | undefined, source: SearchSource, queryTerm: string): number {
    const field = entry?.[source.name];
    const term = field && findTerm(field.vocabulary, queryTerm);
    return term ? source.weight * (term === queryTerm ? 1 : PREFIX_MATCH_FACTOR) : 0;
  }

  /** 0 unless every term occurs in some source. */
  function scoreNote(note: Note, queryTerms: readonly string[]): number {
    const entry = entries.get(note.id);
    let score = 0;
    for (const queryTerm of queryTerms) {
      let termScore = 0;
      for (const source of sources) termScore += scoreTerm(entry, source, queryTerm);
      if (termScore === 0) return 0;
      score += termScore;
    }
    return score;
  }

  const subscriptions = [notes.subscribe(invalidateNotes)];

  return {
    store,
    invalidateNotes,
    /** Resolves once every note is searchable. The newest notes are indexed first. */
    openIndex(): Promise<void> {
      if (!store.getState().isOpen) {
        subscriptions.push(...sources.flatMap((source) => source.subscribe?.(invalidateNotes) ?? []));
        const newestFirst = [...notes.getAll()].sort((left, right) => right.createdAt - left.createdAt);
        for (const { id } of newestFirst) pendingIds.add(id);
        store.setState({ isOpen: true, pendingCount: pendingIds.size });
      }
      return mutex.runExclusive(indexPendingNotes);
    },
    /** The `candidates` that match `query`, best first; equal matches keep their order. */
    searchNotes(candidates: readonly Note[], query: string): Note[] {
      const queryTerms = parseSearchQuery(query);
      return candidates
        .map((note) => ({ note, score: scoreNote(note, queryTerms) }))
        .filter(({ score }) => score > 0)
        .sort((left, right) => right.score - left.score)
        .map(({ note }) => note);
    },
    /** Can read the note's transcript, so call it only for visible results. */
    async readSnippet(note: Note, query: string): Promise<Snippet | null> {
      const queryTerms = parseSearchQuery(query);
      const hasTerm = (source: SearchSource, term: string) =>
        scoreTerm(entries.get(note.id), source, term) > 0;
      const matchingSources = sources.filter(
        (source) => !source.isAlwaysVisible && queryTerms.some((term) => hasTerm(source, term)),
      );
      const passages = await Promise.all(matchingSources.map(async (source) => source.readPassages(note)));
      return createSnippet(passages.flat(), queryTerms);
    },
    dispose(): Promise<void> {
      for (const unsubscribe of subscriptions) unsubscribe();
      pendingIds.clear();
      return saveCache();
    },
  };
}
