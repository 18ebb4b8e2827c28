import {
  getMarkerLabel,
  parseSearchQuery,
  type ResolvedNote,
  findOutput,
  type TranscriptSegment,
} from '@cuemark/domain';
import { createContext, useDeferredValue, useMemo, useState } from 'react';
import { isHighlight, listSummaryPoints } from '../../analysis';
import { listBodyLines } from '../../notes';
import { findPhrase, type TextRange } from '../../search';
import type { NoteTabName } from './types';

/** A text on a tab. `startMs` tells equal texts apart; a line of the body has its index there. */
export interface FindableLine {
  text: string;
  startMs: number;
  doubtfulRanges?: TranscriptSegment['doubtfulRanges'];
}

export interface FindMatch extends TextRange {
  tabName: NoteTabName;
  line: FindableLine;
}

export const FindContext = createContext<{ terms: readonly string[]; currentMatch?: FindMatch }>({
  terms: [],
});

/** In the order of the search. A line that several tabs repeat is listed once. */
function listFindableLines(resolvedNote: ResolvedNote): [NoteTabName, readonly FindableLine[]][] {
  const { note, segments, summary, chapters, decisions, todos, outputs } = resolvedNote;
  const markers = note.markers.filter((marker) => !isHighlight(marker));
  return [
    ['transcript', segments],
    ['overview', listBodyLines(note.body).map((text, index) => ({ text, startMs: index }))],
    ['overview', markers.map((marker) => ({ text: getMarkerLabel(marker), startMs: marker.atMs }))],
    [
      'summary',
      [
        { text: summary.overview, startMs: 0 },
        ...listSummaryPoints(resolvedNote).flatMap(({ items }) => items),
      ],
    ],
    ['chapters', chapters.flatMap((chapter) => [chapter, { ...chapter, text: chapter.summary }])],
    ['decisions', decisions],
    ['todos', todos],
    ['recap', findOutput(outputs, 'recap')?.items ?? []],
  ];
}

export type FindState = ReturnType<typeof useFind>;

/** `query` is null while the find bar is closed. */
export function useFind(resolvedNote: ResolvedNote) {
  const [{ query, stepCount }, setState] = useState({ query: null as string | null, stepCount: 0 });
  const deferredQuery = useDeferredValue(query ?? '');
  const terms = useMemo(() => parseSearchQuery(deferredQuery), [deferredQuery]);
  const matches = useMemo(
    () =>
      (terms.length > 0 ? listFindableLines(resolvedNote) : []).flatMap(([tabName, lines]) =>
        lines.flatMap((line) =>
          findPhrase(line, terms).map(({ startIndex, endIndex }): FindMatch => ({
            startIndex,
            endIndex,
            tabName,
            line,
          })),
        ),
      ),
    [resolvedNote, terms],
  );
  const matchIndex = ((stepCount % matches.length) + matches.length) % matches.length;
  const currentMatch = matches[matchIndex];
  const context = useMemo(() => ({ terms, currentMatch }), [terms, currentMatch]);
  return {
    query,
    context,
    matchIndex,
    matchCount: matches.length,
    setQuery: (newQuery: string | null) => setState({ query: newQuery, stepCount: 0 }),
    moveBy: (offset: number) => setState({ query, stepCount: stepCount + offset }),
  };
}
