import { applyCorrections, type Note, type TranscriptSegment } from '@cuemark/domain';
import { useMemo } from 'react';
import type { NoteResults } from '../processing';
import { type NoteResultState, useNoteResult } from './useNoteResult';
import { useRecordsBy } from './useRecords';

interface TranscriptState extends NoteResultState {
  /** Corrected, with display names in `speaker`. Empty without a transcript. */
  segments: TranscriptSegment[];
  /** As transcribed, with speaker labels. */
  originalSegments: TranscriptSegment[];
}

const NO_SEGMENTS: TranscriptSegment[] = [];
const readTranscript = (noteResults: NoteResults, noteId: string) => noteResults.readTranscript(noteId);

export function useTranscript(note: Note): TranscriptState {
  const { value, ...state } = useNoteResult(note, 'transcriptVersion', readTranscript);
  const corrections = useRecordsBy('corrections', 'noteId', note.id);
  const originalSegments = value ?? NO_SEGMENTS;
  const segments = useMemo(
    () => applyCorrections(originalSegments, corrections, note.speakerNames),
    [originalSegments, corrections, note.speakerNames],
  );
  return { segments, originalSegments, ...state };
}
