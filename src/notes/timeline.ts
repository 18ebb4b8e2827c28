import type { Attachment, Marker, TranscriptSegment } from '@cuemark/domain';

export type TimelineEvent = { key: string; startMs: number } & (
  { kind: 'marker'; marker: Marker } | { kind: 'photo'; attachment: Attachment }
);

export interface TimelineSegment {
  kind: 'segment';
  key: string;
  startMs: number;
  segment: TranscriptSegment;
  /** Order of the speaker's first appearance. */
  speakerIndex: number;
}

export type TimelineRow = TimelineSegment | TimelineEvent;

const compareByStart = (left: TimelineRow, right: TimelineRow) => left.startMs - right.startMs;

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

/** Each event follows the segment during which it was added. */
export function buildTimeline(
  segments: readonly TranscriptSegment[],
  events: readonly TimelineEvent[],
): TimelineRow[] {
  const speakerIndexes = new Map<string, number>();
  const rows = segments.map((segment): TimelineRow => {
    const speakerIndex = speakerIndexes.get(segment.speaker) ?? speakerIndexes.size;
    speakerIndexes.set(segment.speaker, speakerIndex);
    return { kind: 'segment', key: segment.id, startMs: segment.startMs, segment, speakerIndex };
  });
  return rows.concat(events).sort(compareByStart);
}

/** Index of the last segment that starts at or before `positionMs`, or -1. */
export function findActiveRowIndex(rows: readonly TimelineRow[], positionMs: number): number {
  let lowIndex = 0;
  let highIndex = rows.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((rows[middleIndex]?.startMs ?? 0) <= positionMs) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  let index = lowIndex - 1;
  while (index >= 0 && rows[index]?.kind !== 'segment') index--;
  return index;
}
