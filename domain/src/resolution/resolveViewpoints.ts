import type { SpeakerViewpoint } from '../analysis';
import { groupBy, sumBy } from '../common';
import type { TranscriptSegment } from '../notes';
import { compareByStart } from './matchItems';
import type { SourceChanges } from './sourceChanges';

const getTalkMs = (segments: readonly TranscriptSegment[]) =>
  sumBy(segments, ({ startMs, endMs }) => Math.max(0, endMs - startMs));

/** One viewpoint for each current speaker, in order of first appearance. A statement follows its line. */
export function resolveViewpoints(
  viewpoints: readonly SpeakerViewpoint[],
  segments: readonly TranscriptSegment[],
  { resolveSpeaker, resolveItem }: SourceChanges,
): SpeakerViewpoint[] {
  const totalTalkMs = Math.max(1, getTalkMs(segments));
  const segmentsBySpeaker = groupBy(segments, ({ speaker }) => speaker);
  return [...segmentsBySpeaker].map(([speaker, ownSegments]) => {
    const collectItems = (stance: 'positions' | 'agreements' | 'concerns') =>
      viewpoints
        .flatMap((viewpoint) =>
          viewpoint[stance].filter((item) => resolveSpeaker(viewpoint.speaker, item) === speaker),
        )
        .map(resolveItem)
        .sort(compareByStart);
    const suggestedName = viewpoints.find((viewpoint) => viewpoint.speaker === speaker)?.suggestedName;
    const talkMs = getTalkMs(ownSegments);
    return {
      speaker,
      startMs: ownSegments[0]?.startMs ?? 0,
      talkMs,
      talkShare: talkMs / totalTalkMs,
      positions: collectItems('positions'),
      agreements: collectItems('agreements'),
      concerns: collectItems('concerns'),
      ...(suggestedName && !segmentsBySpeaker.has(suggestedName.text) && { suggestedName }),
    };
  });
}
