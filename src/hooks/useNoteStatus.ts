import type { Note, NoteStatus } from '@cuemark/domain';
import { PROCESSING_REQUESTS, resolveNoteStatus } from '../processing';
import { useLocalRow } from './useRecords';

/** The note's status, including this device's `queued` or `uploading` request. */
export function useNoteStatus(note: Note): NoteStatus {
  return resolveNoteStatus(note, useLocalRow(PROCESSING_REQUESTS, note.id));
}
