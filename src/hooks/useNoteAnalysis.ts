import { findOutput, type Note, resolveNote } from '@cuemark/domain';
import { useMemo } from 'react';
import { isOwnNote } from '../notes';
import { useAiOutputs } from './useAiOutputs';
import { useRecordsBy } from './useRecords';
import { useServices } from './useServices';
import { useOriginalTranscript } from './useTranscript';

/** The resolved note, and the state of its results on this device. */
export function useNoteAnalysis(note: Note) {
  const { database } = useServices();
  const { originalSegments, ...transcriptState } = useOriginalTranscript(note);
  const { outputs: originalOutputs, ...outputState } = useAiOutputs(note);
  const corrections = useRecordsBy('corrections', 'noteId', note.id);
  const edits = useRecordsBy('outputEdits', 'noteId', note.id);
  const todos = useRecordsBy('todos', 'noteId', note.id);
  const isEditable = isOwnNote(database, note);
  const isLoading = transcriptState.isLoading || outputState.isLoading;
  const isUnavailable = transcriptState.isUnavailable || outputState.isUnavailable;
  return useMemo(
    () => ({
      ...resolveNote({ note, originalSegments, originalOutputs, corrections, edits, todos }),
      hasNotes: findOutput(originalOutputs, 'summary') !== undefined,
      isEditable,
      isLoading,
      isUnavailable,
    }),
    [
      note,
      originalSegments,
      originalOutputs,
      corrections,
      edits,
      todos,
      isEditable,
      isLoading,
      isUnavailable,
    ],
  );
}

export type NoteAnalysis = ReturnType<typeof useNoteAnalysis>;

export interface AnalysisProps {
  analysis: NoteAnalysis;
}
