import {
  type Attachment,
  type Chapter,
  compareByStart,
  endsSentence,
  findIndexAtOffset,
  type Marker,
  sumBy,
  type TranscriptSegment,
} from '@cuemark/domain';

/** A longer paragraph ends with its current sentence, and one of twice the length ends at once. */
const PARAGRAPH_LENGTH = 400;

export type TimelineEvent = { key: string; startMs: number } & (
  { kind: 'marker'; marker: Marker } | { kind: 'photo'; attachment: Attachment }
);

/** Consecutive segments of one speaker. */
export interface TimelineParagraph {
  kind: 'paragraph';
  key: string;
  startMs: number;
  segments: [TranscriptSegment, ...TranscriptSegment[]];
  /** Index of the first of `segments` in the transcript. */
  firstSegmentIndex: number;
  textLength: number;
  /** Order of the speaker's first appearance. */
  speakerIndex: number;
  /** False when the row before it is a paragraph of the same speaker. */
  startsTurn: boolean;
}

export type TimelineRow =
  TimelineParagraph | TimelineEvent | { kind: 'chapter'; key: string; startMs: number; title: string };

/** The markers and photos that were added at an offset of the recording, in order. */
export function listTimelineEvents(
  markers: readonly Marker[],
  attachments: readonly Attachment[],
): TimelineEvent[] {
  const events = markers.map((marker): TimelineEvent => ({
    kind: 'marker',
    key: marker.id,
    startMs: marker.atMs,
    marker,
  }));
  for (const attachment of attachments) {
    if (attachment.atMs !== null)
      events.push({ kind: 'photo', key: attachment.id, startMs: attachment.atMs, attachment });
  }
  return events.sort(compareByStart);
}

function hasRoomFor({ segments, textLength }: TimelineParagraph, segment: TranscriptSegment): boolean {
  if (textLength < PARAGRAPH_LENGTH) return true;
  return textLength < 2 * PARAGRAPH_LENGTH && !endsSentence(segments.at(-1)?.text ?? '', segment.text);
}

/** A chapter's title precedes its first segment, and an event follows the segment during which it was added. */
export function buildTimeline(
  segments: readonly TranscriptSegment[],
  events: readonly TimelineEvent[],
  chapters: readonly Chapter[],
): TimelineRow[] {
  const headings = (chapters.length > 1 ? chapters : []).map(
    ({ text, startMs }, index) =>
      ({ kind: 'chapter', key: `chapter-${index}`, startMs, title: text }) as const,
  );
  const lines = segments.map(
    (segment, index) => ({ kind: 'segment', startMs: segment.startMs, segment, index }) as const,
  );
  const speakerIndexes = new Map<string, number>();
  const rows: TimelineRow[] = [];
  for (const entry of [...headings, ...lines, ...events].sort(compareByStart)) {
    if (entry.kind !== 'segment') {
      rows.push(entry);
      continue;
    }
    const { segment, startMs, index } = entry;
    const speakerIndex = speakerIndexes.get(segment.speaker) ?? speakerIndexes.size;
    speakerIndexes.set(segment.speaker, speakerIndex);
    const lastRow = rows.at(-1);
    const isSameTurn = lastRow?.kind === 'paragraph' && lastRow.speakerIndex === speakerIndex;
    if (isSameTurn && hasRoomFor(lastRow, segment)) {
      lastRow.segments.push(segment);
      lastRow.textLength += segment.text.length;
    } else
      rows.push({
        kind: 'paragraph',
        key: segment.id,
        startMs,
        segments: [segment],
        firstSegmentIndex: index,
        textLength: segment.text.length,
        speakerIndex,
        startsTurn: !isSameTurn,
      });
  }
  return rows;
}

/**
 * Where the character `characterIndex` of the segment at `startMs` is: its paragraph's index, or -1, and the
 * fraction of that paragraph's text that precedes it.
 */
export function locateText(rows: readonly TimelineRow[], startMs: number, characterIndex = 0) {
  for (let rowIndex = findIndexAtOffset(rows, startMs); rowIndex >= 0; rowIndex--) {
    const row = rows[rowIndex];
    if (row?.kind !== 'paragraph') continue;
    const precedingLength = sumBy(row.segments, (segment) =>
      segment.startMs < startMs ? segment.text.length : 0,
    );
    return { rowIndex, fraction: (precedingLength + characterIndex) / Math.max(1, row.textLength) };
  }
  return { rowIndex: -1, fraction: 0 };
}
