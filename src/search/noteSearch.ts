import { memoizeByRecord, type Note, parseSearchQuery } from '@cuemark/domain';
import type { Table } from '../storage';
import type { FileStore } from '../types';
import { NoteIndexer } from './NoteIndexer';
import { createCachedPassageReader } from './passageCache';
import { rankNotes, type SearchResult } from './rankNotes';
import type { SearchSource } from './searchSources';
import { createSnippet, type Snippet } from './snippet';

interface NoteSearchDependencies {
  notes: Table<Note>;
  files: FileStore;
  /** Earlier sources supply the snippet when several match equally. */
  sources: readonly SearchSource[];
}

export type NoteSearch = ReturnType<typeof createNoteSearch>;

export function createNoteSearch({ notes, files, sources }: NoteSearchDependencies) {
  const indexer = new NoteIndexer(notes, files, sources);
  const { store, indexes, dictionary } = indexer;
  const getPassageReader = memoizeByRecord(createCachedPassageReader);

  /** The terms of `query` that the note contains, and the corrections that it contains of the others. */
  function findMatchedTerms(noteId: string, query: string): string[] {
    const hasMatch = (term: string) => indexes.some((index) => index.hasMatch(noteId, term));
    return parseSearchQuery(query).flatMap((term) =>
      hasMatch(term) ? term : dictionary.findCorrections(term).filter(hasMatch),
    );
  }

  return {
    store,
    openIndex: () => indexer.openIndex(),
    searchNotes: (candidates: readonly Note[], query: string): SearchResult =>
      rankNotes(candidates, parseSearchQuery(query), indexes, dictionary),
    /** Can read the note's transcript, so call it only for visible results. */
    async readSnippet(note: Note, query: string): Promise<Snippet | null> {
      const terms = findMatchedTerms(note.id, query);
      const reads = indexes
        .filter(
          (index) => !index.source.isAlwaysVisible && terms.some((term) => index.hasMatch(note.id, term)),
        )
        .map(({ source }) => getPassageReader(source)(note));
      return createSnippet((await Promise.all(reads)).flat(), terms);
    },
    dispose: () => indexer.dispose(),
  };
}
