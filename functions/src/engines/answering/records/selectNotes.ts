import { toCalendarDate } from '@cuemark/domain';
import type { Knowledge, Source } from '../knowledge';
import { containsStems } from '../retrieval/stems';
import { consumeDateRange, consumePastRange, isInRange } from './dateRange';
import { applyFilters } from './filters';
import type { Filter, QuestionScanner } from './QuestionScanner';

const NOTE_NOUNS = 'note|recording|meeting|lecture|memo|visit|call|conversation';
export const NOTE_NOUN_PATTERN = new RegExp(`\\b(${NOTE_NOUNS})s?\\b`);

/** Consumes "my last lecture" and "meetings". Returns the notes that it selects, newest first. */
export function consumeNoteKind(scanner: QuestionScanner, { sources, notes, focus }: Knowledge) {
  const noun = scanner.consume(NOTE_NOUN_PATTERN)?.[1];
  const isLatest =
    noun !== undefined &&
    scanner.consume(/\b(?:last(?! (?:week|month|year|\w+day|\d))|latest|most recent|newest|previous)\b/) !==
      null;
  // People call any recorded conversation a meeting.
  const scenarios =
    noun === 'meeting'
      ? ['meeting', 'visit', 'imported']
      : ['lecture', 'memo', 'visit'].filter((name) => name === noun);
  const noteIds = new Set(
    notes
      .filter(
        ({ scenario }) => focus?.kind === 'note' || scenarios.length === 0 || scenarios.includes(scenario),
      )
      .map(({ id }) => id),
  );
  const noteSources = sources.filter(({ target }) => target.kind === 'note' && noteIds.has(target.noteId));
  return {
    noun: noun && scenarios.length > 0 ? noun : 'note',
    isLatest,
    noteSources: noteSources.sort((left, right) => right.createdAt - left.createdAt),
  };
}

/** Also applies a period and the words of a title, tag or client. Null when no note has those words. */
export function consumeNoteSelection(scanner: QuestionScanner, knowledge: Knowledge) {
  const relativeRange = consumeDateRange(scanner, knowledge);
  const { noun, isLatest, noteSources } = consumeNoteKind(scanner, knowledge);
  const findNamedSources = (stems: readonly string[]) =>
    noteSources.filter(({ heading }) => containsStems(heading, stems));
  // In "the Monday meeting", the weekday can be part of a title.
  const isTitle =
    findNamedSources(scanner.getRemainingStems()).length > 0 && !scanner.has(/\b(?:on|since)\b/);
  const range = relativeRange ?? (isTitle ? null : consumePastRange(scanner, knowledge));
  const stems = scanner.getRemainingStems();
  const namedSources = findNamedSources(stems);
  if (scanner.hasNegation() || (stems.length > 0 && namedSources.length === 0)) return null;
  const filters: Filter<Source>[] = range
    ? [
        {
          description: `recorded ${range.description}`,
          test: ({ createdAt }) => isInRange(toCalendarDate(createdAt, knowledge.timeZone), range),
        },
      ]
    : [];
  return {
    noun,
    filters,
    isLatest,
    noteSources: applyFilters(namedSources, filters).slice(0, isLatest ? 1 : undefined),
  };
}
