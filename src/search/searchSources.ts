import { getNoteTitle, type Note, stripMarkdown } from '@cuemark/domain';
import { str as computeCrc32 } from 'crc-32';
import { type NoteResultReader, readCorrectedTranscript } from '../notes';
import type { LocalDatabase } from '../storage';
import type { Unsubscribe } from '../types';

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
  /** Differs whenever the text does, and reads no file. Null when the note has no such text. */
  getVersion(note: Note): number | null;
  readPassages(note: Note): Passage[] | Promise<Passage[]>;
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

function createFieldSource(name: string, weight: number, getText: (note: Note) => string): SearchSource {
  return {
    name,
    weight,
    getVersion(note) {
      const text = getText(note);
      return text ? computeCrc32(text) : null;
    },
    readPassages: (note) => [{ text: getText(note) }],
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
  const corrections = database.getTable('corrections');
  /** A removed correction no longer names its note. */
  const noteIdByCorrectionId = new Map<string, string>();
  const getNoteId = (id: string) => corrections.get(id)?.noteId ?? noteIdByCorrectionId.get(id) ?? [];
  return {
    name: 'transcript',
    weight: 1,
    getVersion(note) {
      const version = noteResults.getTranscriptVersion(note.id);
      if (version === 0) return null;
      const noteCorrections = corrections.findBy('noteId', note.id);
      for (const { id } of noteCorrections) noteIdByCorrectionId.set(id, note.id);
      return computeCrc32(JSON.stringify([version, noteCorrections]));
    },
    readPassages: (note) => readCorrectedTranscript(database, noteResults, note),
    subscribe: (invalidateNotes) => [
      noteResults.subscribe((noteId) => invalidateNotes([noteId])),
      corrections.subscribe((ids) => invalidateNotes(ids.flatMap(getNoteId))),
    ],
  };
}

export function createSearchSources(database: LocalDatabase, noteResults: TranscriptReader): SearchSource[] {
  return [
    { ...createFieldSource('title', 8, getNoteTitle), isAlwaysVisible: true },
    createClientSource(database),
    createTranscriptSource(database, noteResults),
    {
      ...createFieldSource('markers', 2, (note) => note.markers.map(({ text }) => text).join('\n')),
      readPassages: (note) => note.markers.map(({ text, atMs }) => ({ text, startMs: atMs })),
    },
    {
      ...createFieldSource('body', 2, (note) => note.body),
      readPassages: (note) =>
        stripMarkdown(note.body)
          .split('\n')
          .map((text) => ({ text })),
    },
    createFieldSource('tags', 4, (note) => note.tags.map((tag) => `#${tag}`).join(' ')),
  ];
}
