import type { AiItem, Note, SpeakerViewpoint, TranscriptSegment } from '@cuemark/domain';

/** In order of first appearance, which also assigns the speaker colours. */
export function listSpeakers(segments: readonly TranscriptSegment[]): string[] {
  return [...new Set(segments.map(({ speaker }) => speaker))];
}

/** The first `Speaker N` that is neither displayed nor renamed. */
export function createSpeakerLabel(speakers: readonly string[], speakerNames: Note['speakerNames']): string {
  const usedLabels = new Set([...speakers, ...Object.entries(speakerNames).flat()]);
  let ordinal = 1;
  while (usedLabels.has(`Speaker ${ordinal}`)) ordinal += 1;
  return `Speaker ${ordinal}`;
}

/** Outputs hold the names from when they were generated; the corrected `segments` hold the current ones. */
export function createSpeakerLookup(
  segments: readonly TranscriptSegment[],
): (item: AiItem) => string | undefined {
  const segmentById = new Map(segments.map((segment) => [segment.id, segment]));
  return ({ segmentIds, startMs }) => {
    const citedSegments = segmentIds.flatMap((id) => segmentById.get(id) ?? []);
    return (citedSegments.find((segment) => segment.startMs === startMs) ?? citedSegments[0])?.speaker;
  };
}

/** Regroups `viewpoints` by the corrected `segments`, so that a merge or reassignment applies without regeneration. */
export function regroupViewpoints(
  viewpoints: readonly SpeakerViewpoint[],
  segments: readonly TranscriptSegment[],
): SpeakerViewpoint[] {
  const viewpointBySpeaker = new Map<string, Omit<SpeakerViewpoint, 'talkShare'>>();
  let totalTalkMs = 0;
  for (const { speaker, startMs, endMs } of segments) {
    const viewpoint = viewpointBySpeaker.get(speaker) ?? {
      speaker,
      startMs,
      talkMs: 0,
      positions: [],
      agreements: [],
      concerns: [],
    };
    viewpoint.talkMs += endMs - startMs;
    totalTalkMs += endMs - startMs;
    viewpointBySpeaker.set(speaker, viewpoint);
  }
  const findSpeaker = createSpeakerLookup(segments);
  for (const field of ['positions', 'agreements', 'concerns'] as const) {
    const items = viewpoints
      .flatMap((viewpoint) => viewpoint[field])
      .sort((left, right) => left.startMs - right.startMs);
    for (const item of items) viewpointBySpeaker.get(findSpeaker(item) ?? '')?.[field].push(item);
  }
  return [...viewpointBySpeaker.values()].map((viewpoint) => ({
    ...viewpoint,
    talkShare: viewpoint.talkMs / Math.max(1, totalTalkMs),
  }));
}
