import { type CalendarDate, foldText, type Note, type Scenario, type WorkspaceKind } from '@cuemark/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

/** A null field matches every note. */
export interface NoteFilter {
  workspace: WorkspaceKind | null;
  scenario: Scenario | null;
  tag: string | null;
  clientId: string | null;
  /** Inclusive, in the device's time zone, as the list shows dates. */
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
}

export const EMPTY_NOTE_FILTER: NoteFilter = {
  workspace: null,
  scenario: null,
  tag: null,
  clientId: null,
  startDate: null,
  endDate: null,
};

/** The private notes and those of `orgId`, without the trashed ones, newest first. */
export function listLibraryNotes(notes: readonly Note[], orgId: string | null): Note[] {
  return notes
    .filter((note) => note.deletedAt === null && (note.orgId === null || note.orgId === orgId))
    .sort((left, right) => right.createdAt - left.createdAt);
}

export function filterNotes(notes: readonly Note[], filter: NoteFilter): Note[] {
  const { workspace, scenario, tag, clientId, startDate, endDate } = filter;
  const startAt = startDate ? parseISO(startDate).getTime() : 0;
  const endAt = endDate ? endOfDay(parseISO(endDate)).getTime() : Infinity;
  const normalizedTag = tag === null ? null : foldText(tag);
  return notes.filter(
    (note) =>
      (workspace === null || note.workspace === workspace) &&
      (scenario === null || note.scenario === scenario) &&
      (clientId === null || note.clientId === clientId) &&
      note.createdAt >= startAt &&
      note.createdAt <= endAt &&
      (normalizedTag === null || note.tags.some((noteTag) => foldText(noteTag) === normalizedTag)),
  );
}

/** The tags of `notes` in alphabetical order. Spellings that differ in case or accents are one tag. */
export function listTags(notes: readonly Note[]): string[] {
  const spellings = [...new Set(notes.flatMap((note) => note.tags))];
  return [...new Map(spellings.map((tag) => [foldText(tag), tag]))]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([, tag]) => tag);
}
