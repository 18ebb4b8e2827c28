import { z } from 'zod';
import { idSchema, memoizeByRecord, shortTextSchema, workspaceRecordSchema } from '../common';
import type { Note } from './note';
import type { TranscriptSegment } from './transcriptSegment';

export const MAX_SEGMENT_TEXT_LENGTH = 5000;

/** The owner's edit of one server-written transcript segment. A null field keeps the original. */
export const correctionSchema = workspaceRecordSchema.extend({
  noteId: idSchema,
  segmentId: idSchema,
  text: z.string().max(MAX_SEGMENT_TEXT_LENGTH).nullable(),
  speaker: shortTextSchema.nullable(),
});
export type Correction = z.infer<typeof correctionSchema>;

export function getSpeakerName(speakerLabel: string, speakerNames: Note['speakerNames']): string {
  return (Object.hasOwn(speakerNames, speakerLabel) && speakerNames[speakerLabel]) || speakerLabel;
}

type SegmentCorrections = readonly Pick<Correction, 'segmentId' | 'text' | 'speaker'>[];

function createCorrectedSegments(
  segments: readonly TranscriptSegment[],
  corrections: SegmentCorrections,
  speakerNames: Note['speakerNames'],
): TranscriptSegment[] {
  const correctionBySegmentId = new Map(corrections.map((correction) => [correction.segmentId, correction]));
  return segments.map((segment) => {
    const correction = correctionBySegmentId.get(segment.id);
    const text = correction?.text ?? segment.text;
    const speaker = getSpeakerName(correction?.speaker ?? segment.speaker, speakerNames);
    if (text === segment.text) return speaker === segment.speaker ? segment : { ...segment, speaker };
    const correctedSegment = { ...segment, text, speaker };
    delete correctedSegment.isDoubtful;
    delete correctedSegment.doubtfulRanges;
    return correctedSegment;
  });
}

const getCorrectedSegments = memoizeByRecord((segments: readonly TranscriptSegment[]) =>
  memoizeByRecord((corrections: SegmentCorrections) =>
    memoizeByRecord((speakerNames: Note['speakerNames']) =>
      createCorrectedSegments(segments, corrections, speakerNames),
    ),
  ),
);

/**
 * Returns the transcript as the user sees it: corrected, with display names in `speaker`. Identical arguments
 * give the same array, which must not be mutated.
 */
export function applyCorrections(
  segments: readonly TranscriptSegment[],
  corrections: SegmentCorrections,
  speakerNames: Note['speakerNames'],
): TranscriptSegment[] {
  return getCorrectedSegments(segments)(corrections)(speakerNames);
}
