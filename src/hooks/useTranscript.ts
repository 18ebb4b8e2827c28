import { applyCorrections, type Note, type TranscriptSegment } from '@cuemark/domain';
import { useMemo } from 'react';
import type { NoteResults } from '../processing';
import { useNoteResult } from './useNoteResult';
import { useRecordsBy } from './useRecords';

const NO_SEGMENTS: TranscriptSegment[] = [];
const readTranscript = (noteResults: NoteResults, noteId: string) => noteResults.readTranscript(noteId);

/** As transcribed, with speaker labels. Empty without a transcript. */
export function useOriginalTranscript(note: Note) {
  const { value, ...state } = useNoteResult(note, 'transcriptVersion', readTranscript);
  return { originalSegments: value ?? NO_SEGMENTS, ...state };
}

/** The `segments` of the resolved note, for a view that needs none of its outputs. */
export function useTranscript(note: Note) {
  const { originalSegments, ...state } = useOriginalTranscript(note);
  const corrections = useRecordsBy('corrections', 'noteId', note.id);
  const segments = useMemo(
    () => applyCorrections(originalSegments, corrections, note.speakerNames),
    [originalSegments, corrections, note.speakerNames],
  );
  return { segments, ...state };
}
