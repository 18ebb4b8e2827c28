import type { AiOutput, Note } from '@cuemark/domain';
import type { NoteResults } from '../processing';
import { type NoteResultState, useNoteResult } from './useNoteResult';

const NO_OUTPUTS: AiOutput[] = [];
const readOutputs = (noteResults: NoteResults, noteId: string) => noteResults.readOutputs(noteId);

export function useAiOutputs(note: Note): NoteResultState & { outputs: AiOutput[] } {
  const { value, ...state } = useNoteResult(note, 'outputsVersion', readOutputs);
  return { outputs: value ?? NO_OUTPUTS, ...state };
}
