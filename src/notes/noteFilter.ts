import {
  type CalendarDate,
  foldText,
  memoizeByText,
  type Note,
  type Scenario,
  type WorkspaceKind,
} from '@cuemark/domain';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { createIncrementalSort, toSortKey } from '../utils/createIncrementalSort';
import { createIncrementalFilter, createIncrementalMap } from '../utils/incrementalLists';
import { memoizeLastCall } from '../utils/memoizeLastCall';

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

const sortNewestFirst = createIncrementalSort(({ createdAt }: Note) => toSortKey(-createdAt));
const getLibraryFilter = memoizeByText((orgId) =>
  createIncrementalFilter(
    (note: Note) => note.deletedAt === null && (note.orgId === null || note.orgId === orgId),
  ),
);

/** The private notes and those of `orgId`, without the trashed ones, newest first. */
export function listLibraryNotes(notes: readonly Note[], orgId: string | null): readonly Note[] {
  return sortNewestFirst(getLibraryFilter(orgId ?? '')(notes));
}

const getNoteFilter = memoizeLastCall((filter: NoteFilter) => {
  const { workspace, scenario, tag, clientId, startDate, endDate } = filter;
  const startAt = startDate ? parseISO(startDate).getTime() : 0;
  const endAt = endDate ? endOfDay(parseISO(endDate)).getTime() : Infinity;
  const normalizedTag = tag === null ? null : foldText(tag);
  return createIncrementalFilter(
    (note: Note) =>
      (workspace === null || note.workspace === workspace) &&
      (scenario === null || note.scenario === scenario) &&
      (clientId === null || note.clientId === clientId) &&
      note.createdAt >= startAt &&
      note.createdAt <= endAt &&
      (normalizedTag === null || note.tags.some((noteTag) => foldText(noteTag) === normalizedTag)),
  );
});

export function filterNotes(notes: readonly Note[], filter: NoteFilter): readonly Note[] {
  return Object.values(filter).every((value) => value === null) ? notes : getNoteFilter(filter)(notes);
}

const listTagGroups = createIncrementalMap(({ tags }: Note) => (tags.length > 0 ? tags : null));

/** The tags of `notes` in alphabetical order. Spellings that differ in case or accents are one tag. */
export function listTags(notes: readonly Note[]): string[] {
  const spellings = [...new Set(listTagGroups(notes).flat())];
  return [...new Map(spellings.map((tag) => [foldText(tag), tag]))]
    .sort(([left], [right]) => (left < right ? -1 : 1))
    .map(([, tag]) => tag);
}
