import type { Note } from '@cuemark/domain';
import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import type { Snippet } from '../../search';
import { getObjectId } from '../../utils/getObjectId';
import { runInBackground } from '../../utils/logError';
import { debounceQuery, keepRecordData } from '../../utils/queryOptions';

/** Rows that scroll past, and queries that the next keystroke replaces, read no transcript. */
const SNIPPET_DELAY_MS = 60;

/** With an empty `query`, `results` is `notes`. */
export function useNoteSearch(notes: readonly Note[], query: string) {
  // The results depend on `indexState`, which `searchNotes` does not take.
  'use no memo';
  const { search } = useServices();
  const hasQuery = query !== '';
  const indexState = useObservable(search.store, (state) => (hasQuery ? state : null));

  useEffect(() => {
    if (hasQuery) runInBackground('Opening the search index', search.openIndex());
  }, [search, hasQuery]);

  return useMemo(() => {
    if (!indexState) return { results: notes, isApproximate: false, isIndexing: false };
    const { isOpen, pendingCount, isDictionaryComplete } = indexState;
    const result = search.searchNotes(notes, query);
    return {
      ...result,
      isIndexing: !isOpen || pendingCount > 0 || (result.isApproximate && !isDictionaryComplete),
    };
  }, [search, notes, query, indexState]);
}

/** Keeps the previous query's snippet until the new one is read, so rows hold their height while typing. */
export function useSnippet(note: Note, query: string): Snippet | null {
  const { search } = useServices();
  const { data: snippet = null } = useQuery<Snippet | null>({
    queryKey: ['snippet', note.id, getObjectId(note), query],
    queryFn: debounceQuery(SNIPPET_DELAY_MS, () => search.readSnippet(note, query)),
    enabled: query !== '',
    placeholderData: query === '' ? undefined : keepRecordData(note.id),
  });
  // Deferred renders are batched, so the list is laid out once for several rows.
  const deferredSnippet = useDeferredValue(snippet);
  return snippet && deferredSnippet;
}
