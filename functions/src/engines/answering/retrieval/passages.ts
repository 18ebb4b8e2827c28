import {
  type AiOutputDraft,
  endsSentence,
  joinWrappedLines,
  type Marker,
  maskDoubtfulText,
  type ResolvedItem,
  splitSentences,
  stripMarkdown,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { Passage } from '../knowledge';

const MAX_PASSAGE_LENGTH = 360;

/** The other kinds restate these or the transcript; to-dos are read from their editable records. */
const INDEXED_OUTPUT_KINDS = ['summary', 'decisions', 'skill'] as const;

export function splitPassages(text: string, fields: Omit<Passage, 'text'>): Passage[] {
  const passages: Passage[] = [];
  for (const sentence of splitSentences(text, MAX_PASSAGE_LENGTH)) {
    const passage = passages.at(-1);
    if (passage && passage.text.length + sentence.length < MAX_PASSAGE_LENGTH)
      passage.text += `\n${sentence}`;
    else passages.push({ ...fields, text: sentence });
  }
  return passages;
}

/** Rejoins a sentence that transcription cut at a pause. */
function joinSegments(segments: readonly TranscriptSegment[]): TranscriptSegment[] {
  const joinedSegments: TranscriptSegment[] = [];
  for (const segment of segments) {
    const previous = joinedSegments.at(-1);
    const isContinuation =
      previous?.speaker === segment.speaker &&
      previous.text.length < MAX_PASSAGE_LENGTH &&
      !endsSentence(previous.text, segment.text);
    if (isContinuation) previous.text += ` ${segment.text.trim()}`;
    else joinedSegments.push({ ...segment, text: segment.text.trim() });
  }
  return joinedSegments;
}

/** An outdated item would repeat the words that the user replaced, so its corrected lines stand for it. */
function getItemText(item: ResolvedItem, segments: readonly TranscriptSegment[]): string {
  if (item.isOutdated)
    return segments.flatMap(({ id, text }) => (item.segmentIds.includes(id) ? text : [])).join(' ');
  return item.isDoubtful ? `${item.text} (Check this.)` : item.text;
}

/** In the order of the recording, followed by the body. */
export function createNotePassages(
  { body, markers }: { body: string; markers: readonly Pick<Marker, 'atMs' | 'text'>[] },
  transcript: readonly TranscriptSegment[] = [],
  outputs: readonly Pick<AiOutputDraft, 'kind' | 'items'>[] = [],
): Passage[] {
  const segments = transcript.map(maskDoubtfulText);
  const speakerBySegmentId = new Map<string | undefined, string>(
    segments.map(({ id, speaker }) => [id, speaker]),
  );
  const timedPassages: Passage[] = [
    ...joinSegments(segments).flatMap(({ text, speaker, startMs }) =>
      splitPassages(text, { kind: 'speech', speaker, startMs }),
    ),
    ...markers.flatMap(({ text, atMs }) => splitPassages(text, { kind: 'text', startMs: atMs })),
    ...INDEXED_OUTPUT_KINDS.flatMap((kind) =>
      outputs
        .flatMap((output) => (output.kind === kind ? output.items : []))
        .map((item) => ({
          kind,
          text: getItemText(item, segments),
          startMs: item.startMs,
          speaker: speakerBySegmentId.get(item.segmentIds[0]),
        }))
        .filter(({ text }) => text !== ''),
    ),
  ];
  timedPassages.sort((left, right) => (left.startMs ?? 0) - (right.startMs ?? 0));
  return [...timedPassages, ...splitPassages(stripMarkdown(body), { kind: 'text' })];
}

export function createDocumentPassages(pages: readonly string[], isPaginated: boolean): Passage[] {
  return pages.flatMap((page, pageIndex) =>
    splitPassages(joinWrappedLines(page), {
      kind: 'text',
      ...(isPaginated && { pageNumber: pageIndex + 1 }),
    }),
  );
}
