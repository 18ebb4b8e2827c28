import {
  type AiOutput,
  getLanguageName,
  getSourceChecksum,
  type ResolvedNote,
  type TranscriptSegment,
} from '@cuemark/domain';

export const SPOKEN_LANGUAGE_LABEL = 'Same as spoken';

export interface Translation {
  language: string;
  /** Null for a segment that was corrected after its translation. */
  getText(segment: TranscriptSegment): string | null;
}

/** Joins the pages of the note's translated transcript. */
export function findTranslation(outputs: readonly AiOutput[]): Translation | null {
  const pages = outputs.flatMap((output) => (output.kind === 'translation' ? output.content : []));
  if (!pages[0]) return null;
  const lineBySegmentId = new Map(pages.flatMap(({ lines }) => lines).map((line) => [line.segmentId, line]));
  return {
    language: pages[0].language,
    getText({ id, text }) {
      const line = lineBySegmentId.get(id);
      return line?.text && line.sourceChecksum === getSourceChecksum(text) ? line.text : null;
    },
  };
}

/** A segment without a current translation keeps its text. Null without a translation. */
export function getTranslatedTranscript({ segments, outputs }: ResolvedNote) {
  const translation = findTranslation(outputs);
  if (!translation) return null;
  return {
    title: `Transcript in ${getLanguageName(translation.language)}`,
    segments: segments.map((segment) => ({ ...segment, text: translation.getText(segment) ?? segment.text })),
  };
}
