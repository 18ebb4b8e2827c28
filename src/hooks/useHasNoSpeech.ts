import type { Note } from '@cuemark/domain';
import { useNoteStatus } from './useNoteStatus';
import { useRecord } from './useRecords';

/** The job of a silent recording is stored as failed, which returns its minutes, but it is a result. */
export function useHasNoSpeech(note: Note): boolean {
  const isFailed = useNoteStatus(note) === 'failed';
  return useRecord('jobs', isFailed ? note.id : null)?.failure?.code === 'no_speech';
}
