import type { Note } from '@cuemark/domain';
import { sortByScore } from '../utils/sortByScore';
import type { SourceIndex } from './SourceIndex';
import type { TermDictionary } from './TermDictionary';

export interface SearchResult {
  /** Best first; equal matches keep their order. */
  results: readonly Note[];
  /** Whether a query term that no candidate contains was replaced by its corrections. */
  isApproximate: boolean;
}

/** Selects the `candidates` that have every one of `queryTerms` in some source. */
export function rankNotes(
  candidates: readonly Note[],
  queryTerms: readonly string[],
  indexes: readonly SourceIndex[],
  dictionary: TermDictionary,
): SearchResult {
  function scorePrefixes(prefixes: readonly string[]) {
    const scoreByNoteId = new Map<string, number>();
    for (const prefix of prefixes) for (const index of indexes) index.addScores(prefix, scoreByNoteId);
    return scoreByNoteId;
  }

  let matches = queryTerms.length > 0 ? candidates : [];
  let totalScores: Map<string, number> | undefined;
  let isApproximate = false;
  for (const term of queryTerms) {
    if (matches.length === 0) break;
    let scores = scorePrefixes([term]);
    if (scores.size === 0 || !candidates.some(({ id }) => scores.has(id))) {
      scores = scorePrefixes(dictionary.findCorrections(term));
      isApproximate = true;
    }
    matches = matches.filter(({ id }) => scores.has(id));
    if (totalScores)
      for (const { id } of matches) scores.set(id, (scores.get(id) ?? 0) + (totalScores.get(id) ?? 0));
    totalScores = scores;
  }
  return { results: sortByScore(matches, ({ id }) => totalScores?.get(id) ?? 0), isApproximate };
}
