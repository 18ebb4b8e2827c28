import {
  type AiItem,
  type AiOutput,
  getSpeakerName,
  type Note,
  type SpeakerViewpoint,
  type TranscriptSegment,
} from '@cuemark/domain';
import { findOutput } from './outputs';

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

/** The name that was said for `speaker`, until they are renamed or another of `speakers` has it. */
export function findSuggestedName(
  { outputs, speakers }: { outputs: readonly AiOutput[]; speakers: readonly string[] },
  speaker: string,
): AiItem | undefined {
  const viewpoints = findOutput(outputs, 'speakers')?.content.speakers;
  const name = viewpoints?.find((viewpoint) => viewpoint.speaker === speaker)?.suggestedName;
  return name && !speakers.includes(name.text) ? name : undefined;
}

/** Outputs hold the names from when they were generated; the corrected `segments` hold the current ones. */
export function createSpeakerLookup(
  segments: readonly TranscriptSegment[],
): (item: AiItem & { speaker: string }) => string {
  let segmentById: Map<string, TranscriptSegment> | undefined;
  return ({ segmentIds, startMs, speaker }) => {
    segmentById ??= new Map(segments.map((segment) => [segment.id, segment]));
    const citedSegments = segmentIds.flatMap((id) => segmentById?.get(id) ?? []);
    if (citedSegments.some((segment) => segment.speaker === speaker)) return speaker;
    return citedSegments.find((segment) => segment.startMs === startMs)?.speaker ?? speaker;
  };
}

interface CorrectedTranscript {
  segments: readonly TranscriptSegment[];
  originalSegments: readonly TranscriptSegment[];
  speakerNames: Note['speakerNames'];
}

/** Applies renames and merges to `viewpoints`, and takes talk shares from the corrected `segments`. */
export function regroupViewpoints(
  viewpoints: readonly SpeakerViewpoint[],
  { segments, originalSegments, speakerNames }: CorrectedTranscript,
): SpeakerViewpoint[] {
  const groupBySpeaker = new Map<string, Omit<SpeakerViewpoint, 'talkShare'>>();
  let totalTalkMs = 0;
  for (const { speaker, startMs, endMs } of segments) {
    const group = groupBySpeaker.get(speaker) ?? {
      speaker,
      startMs,
      talkMs: 0,
      positions: [],
      agreements: [],
      concerns: [],
    };
    group.talkMs += endMs - startMs;
    totalTalkMs += endMs - startMs;
    groupBySpeaker.set(speaker, group);
  }

  // The speaker's first segment has their current name, unless that segment was reassigned.
  function findGroup({ speaker, startMs }: SpeakerViewpoint) {
    const index = segments.findIndex((segment) => segment.startMs === startMs);
    const name = getSpeakerName(speaker, speakerNames);
    const isNameCurrent = name === getSpeakerName(originalSegments[index]?.speaker ?? speaker, speakerNames);
    return (
      (isNameCurrent && groupBySpeaker.get(name)) || groupBySpeaker.get(segments[index]?.speaker ?? name)
    );
  }

  for (const viewpoint of viewpoints) {
    const group = findGroup(viewpoint);
    if (!group) continue;
    for (const field of ['positions', 'agreements', 'concerns'] as const)
      group[field] = [...group[field], ...viewpoint[field]].sort(
        (left, right) => left.startMs - right.startMs,
      );
  }
  return [...groupBySpeaker.values()].map((group) => ({
    ...group,
    talkShare: group.talkMs / Math.max(1, totalTalkMs),
  }));
}
