import { getNoteTitle, type Note } from '@cuemark/domain';
import { listBodyLines, type NoteResultReader, readCorrectedTranscript } from '../notes';
import type { LocalDatabase, Table } from '../storage';
import type { Unsubscribe } from '../types';
import { trackNoteChildren } from './noteChildren';

export interface Passage {
  text: string;
  /** Offset in the recording, for spoken text and markers. */
  startMs?: number;
}

/** One kind of searchable text of a note. */
export interface SearchSource {
  /** Part of the cache format. */
  name: string;
  /** Rank of a match in this source. */
  weight: number;
  /** Differs whenever the text does, and reads no file. Empty when the note has no such text. */
  getVersion(note: Note): string;
  readPassages(note: Note): readonly Passage[] | Promise<readonly Passage[]>;
  /** Loads in time slices the tables that `getVersion` reads. */
  preload?(): Promise<void>;
  /** Reports changes that leave the note's own record untouched. */
  subscribe?(invalidateNotes: (noteIds: string[]) => void): Unsubscribe[];
  /** True for text that every row shows, which needs no snippet. */
  isAlwaysVisible?: boolean;
}

interface TranscriptReader extends NoteResultReader {
  getTranscriptVersion(noteId: string): number;
  subscribe(listener: (noteId: string) => void): Unsubscribe;
}

/** Every start calls it for each note and source, mostly without rows. */
function joinTexts<Row>(rows: readonly Row[], toPassage: (row: Row) => Passage): string {
  return rows.length === 0 ? '' : rows.map((row) => toPassage(row).text).join('\n');
}

const toMarkerPassage = ({ text, atMs }: Note['markers'][number]) => ({ text, startMs: atMs });

function createFieldSource(name: string, weight: number, getText: (note: Note) => string): SearchSource {
  return { name, weight, getVersion: getText, readPassages: (note) => [{ text: getText(note) }] };
}

function createChildSource<Row extends { id: string; noteId: string | null }>(
  name: string,
  table: Table<Row>,
  toPassage: (row: Row) => Passage,
): SearchSource {
  const children = trackNoteChildren(table);
  return {
    name,
    weight: 2,
    getVersion: (note) => joinTexts(children.findRows(note.id), toPassage),
    readPassages: (note) => children.findRows(note.id).map(toPassage),
    preload: () => table.preload('noteId'),
    subscribe: children.subscribe,
  };
}

function createClientSource(database: LocalDatabase): SearchSource {
  const clients = database.getTable('clients');
  const getNoteIds = (clientId: string) =>
    database
      .getTable('notes')
      .findBy('clientId', clientId)
      .map(({ id }) => id);
  return {
    ...createFieldSource('client', 4, ({ clientId }) => (clientId && clients.get(clientId)?.name) ?? ''),
    preload: () => clients.preload(),
    subscribe: (invalidateNotes) => [clients.subscribe((ids) => invalidateNotes(ids.flatMap(getNoteIds)))],
    isAlwaysVisible: true,
  };
}

function createTranscriptSource(database: LocalDatabase, noteResults: TranscriptReader): SearchSource {
  const corrections = trackNoteChildren(database.getTable('corrections'));
  return {
    name: 'transcript',
    weight: 1,
    getVersion({ id }) {
      const version = noteResults.getTranscriptVersion(id);
      return version === 0 ? '' : JSON.stringify([version, corrections.findRows(id)]);
    },
    // Applying no corrections would still visit every segment.
    readPassages: async (note) =>
      corrections.findRows(note.id).length > 0
        ? readCorrectedTranscript(database, noteResults, note)
        : ((await noteResults.readTranscript(note.id)) ?? []),
    subscribe: (invalidateNotes) => [
      noteResults.subscribe((noteId) => invalidateNotes([noteId])),
      ...corrections.subscribe(invalidateNotes),
    ],
  };
}

export function createSearchSources(database: LocalDatabase, noteResults: TranscriptReader): SearchSource[] {
  return [
    { ...createFieldSource('title', 8, getNoteTitle), isAlwaysVisible: true },
    createClientSource(database),
    createTranscriptSource(database, noteResults),
    {
      ...createFieldSource('markers', 2, (note) => joinTexts(note.markers, toMarkerPassage)),
      readPassages: (note) => note.markers.map(toMarkerPassage),
    },
    {
      ...createFieldSource('body', 2, (note) => note.body),
      readPassages: (note) => listBodyLines(note.body).map((text) => ({ text })),
    },
    createChildSource('todos', database.getTable('todos'), ({ text, startMs }) => ({ text, startMs })),
    createChildSource('outputEdits', database.getTable('outputEdits'), ({ text, startMs, isDeleted }) => ({
      text: isDeleted ? '' : text,
      startMs,
    })),
    createChildSource('attachmentNames', database.getTable('attachments'), ({ fileName }) => ({
      text: fileName,
    })),
    createFieldSource('tags', 4, (note) => (note.tags.length === 0 ? '' : `#${note.tags.join(' #')}`)),
  ];
}
