import { groupBy, sumBy } from '@cuemark/domain';
import type { labelSpeakers, LabellingRequest } from './labelSpeakers';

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
      labelPhrases({ ...request, phrases: channelPhrases, speakerCount: countPerChannel }),
    ),
  );
  const countSpeakers = (labellings: number[][]) => sumBy(labellings, (labels) => new Set(labels).size);
  if (speakerCount !== null && countSpeakers(labelsByChannel) !== speakerCount) return labelPhrases(request);
  return labelsByChannel.flatMap((labels, index) => {
    const firstLabel = countSpeakers(labelsByChannel.slice(0, index));
    return labels.map((label) => firstLabel + label);
  });
}
