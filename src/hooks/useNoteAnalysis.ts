import type { Note } from '@cuemark/domain';
import { useMemo } from 'react';
import { createSpeakerLookup, findOutput, listSpeakers } from '../analysis';
import { isOwnNote } from '../notes';
import { useAiOutputs } from './useAiOutputs';
import { useServices } from './useServices';
import { useTranscript } from './useTranscript';

/** A note with its corrected transcript, current speakers and AI outputs. */
export function useNoteAnalysis(note: Note) {
  const { database } = useServices();
  const { segments, originalSegments, ...transcriptState } = useTranscript(note);
  const { outputs, ...outputState } = useAiOutputs(note);
  const speakers = useMemo(() => listSpeakers(segments), [segments]);
  const findSpeaker = useMemo(() => createSpeakerLookup(segments), [segments]);
  return {
    note,
    segments,
    originalSegments,
    outputs,
    speakers,
    findSpeaker,
    hasNotes: findOutput(outputs, 'summary') !== undefined,
    isEditable: isOwnNote(database, note),
    isLoading: transcriptState.isLoading || outputState.isLoading,
    isUnavailable: transcriptState.isUnavailable || outputState.isUnavailable,
  };
}

export type NoteAnalysis = ReturnType<typeof useNoteAnalysis>;

export interface AnalysisProps {
  analysis: NoteAnalysis;
}
