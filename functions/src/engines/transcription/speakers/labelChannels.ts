import { groupBy, sumBy } from '@cuemark/domain';
import { getDurationMs, getEnclosingRange } from '../audio/samples';
import type { labelSpeakers, LabellingRequest } from './labelSpeakers';

/** A channel usually holds one person, so a cluster with less speech is more likely their greeting or laugh. */
const MIN_SPEAKER_MS = 8000;

async function labelChannel(
  request: LabellingRequest,
  labelPhrases: typeof labelSpeakers,
): Promise<number[]> {
  const labels = await labelPhrases(request);
  const durationsMs = [...new Set(labels)].map((label) =>
    sumBy(request.phrases, ({ words }, index) =>
      labels[index] === label ? getDurationMs(getEnclosingRange(words)) : 0,
    ),
  );
  const speakerCount = Math.max(1, durationsMs.filter((durationMs) => durationMs >= MIN_SPEAKER_MS).length);
  return speakerCount === durationsMs.length ? labels : labelPhrases({ ...request, speakerCount });
}

/**
 * Returns a speaker index for each of `phrases`, which are ordered by channel. Separate channels share no speaker,
 * unless only part of the recording was separable or that contradicts `speakerCount`.
 */
export async function labelChannels(
  request: LabellingRequest,
  labelPhrases: typeof labelSpeakers,
): Promise<number[]> {
  const { phrases, speakerCount } = request;
  const phrasesByChannel = groupBy(phrases, ({ channel }) => channel);
  if (phrasesByChannel.size === 1 || phrasesByChannel.has(undefined)) return labelPhrases(request);
  const countPerChannel = speakerCount === phrasesByChannel.size ? 1 : null;
  const labelsByChannel = await Promise.all(
    [...phrasesByChannel.values()].map((channelPhrases) =>
      labelChannel({ ...request, phrases: channelPhrases, speakerCount: countPerChannel }, labelPhrases),
    ),
  );
  const countSpeakers = (labellings: number[][]) => sumBy(labellings, (labels) => new Set(labels).size);
  if (speakerCount !== null && countSpeakers(labelsByChannel) !== speakerCount) return labelPhrases(request);
  return labelsByChannel.flatMap((labels, index) => {
    const firstLabel = countSpeakers(labelsByChannel.slice(0, index));
    return labels.map((label) => firstLabel + label);
  });
}
