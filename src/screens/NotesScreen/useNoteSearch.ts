import type { Note } from '@cuemark/domain';
import { startTransition, useEffect, useMemo, useState } from 'react';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import type { Snippet } from '../../search';
import { runInBackground } from '../../utils/logError';

/** Rows that scroll past, and queries that the next keystroke replaces, read no transcript. */
const SNIPPET_DELAY_MS = 60;

/** With an empty `query`, `results` is `notes`. */
export function useNoteSearch(notes: readonly Note[], query: string) {
  const { search } = useServices();
  const hasQuery = query !== '';
  const indexState = useObservable(search.store, (state) => (hasQuery ? state : null));

  useEffect(() => {
    if (hasQuery) runInBackground('Opening the search index', search.openIndex());
  }, [search, hasQuery]);

  return useMemo(
    () =>
      indexState
        ? {
            results: search.searchNotes(notes, query),
            isIndexing: !indexState.isOpen || indexState.pendingCount > 0,
          }
        : { results: notes, isIndexing: false },
    [search, notes, query, indexState],
  );
}

/** Keeps the previous query's snippet until the new one is read, so rows hold their height while typing. */
export function useSnippet(note: Note, query: string): Snippet | null {
  const { search } = useServices();
  const [loaded, setLoaded] = useState<{ noteId: string; snippet: Snippet | null } | null>(null);

  useEffect(() => {
    if (query === '') return;
    let isCurrent = true;
    async function loadSnippet() {
      const snippet = await search.readSnippet(note, query);
      // Transitions are batched, so the list is laid out once for several rows.
      if (isCurrent) startTransition(() => setLoaded({ noteId: note.id, snippet }));
    }
    const timeout = setTimeout(
      () => runInBackground('Reading a search snippet', loadSnippet()),
      SNIPPET_DELAY_MS,
    );
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [search, note, query]);

  return query !== '' && loaded?.noteId === note.id ? loaded.snippet : null;
}
