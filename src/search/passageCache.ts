import type { Note } from '@cuemark/domain';
import type { Passage, SearchSource } from './searchSources';

/** About two screens of results. */
const MAX_NOTE_COUNT = 24;

interface CachedPassages {
  note: Note;
  version: string;
  passages: readonly Passage[];
}

/** Keeps the passages of the most recently used notes, so that the next keystroke reads no file for them. */
export function createCachedPassageReader(source: SearchSource): (note: Note) => Promise<readonly Passage[]> {
  const entryByNoteId = new Map<string, CachedPassages>();
  return async (note) => {
    const version = source.getVersion(note);
    let entry = entryByNoteId.get(note.id);
    if (entry?.note !== note || entry.version !== version)
      entry = { note, version, passages: await source.readPassages(note) };
    entryByNoteId.delete(note.id);
    entryByNoteId.set(note.id, entry);
    const [oldestNoteId = ''] = entryByNoteId.keys();
    if (entryByNoteId.size > MAX_NOTE_COUNT) entryByNoteId.delete(oldestNoteId);
    return entry.passages;
  };
}
