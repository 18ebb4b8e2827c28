import { sumBy, sumValues } from '@cuemark/domain/src/common/arithmetic';
import { compactLabels, countLinks, getCentroids, type SpeakerMetric } from './clusters';
import type { Observation } from './observations';
import { findMinimumIndex } from './vectors';

/** A phrase's links are correlated, so together they count as this many observations per unit of its weight. */
const LINK_WEIGHT = 50;
/** Discounts a phrase with few links. */
const PRIOR_LINK_COUNT = 50;
const MID_SENTENCE_CHANGE_COST = 9;
const SPEAKER_CHANGE_COST = 3;
const PAUSE_CHANGE_COST = 0.8;
/** A turn more likely passes to someone who speaks much. */
const SPEECH_SHARE_WEIGHT = 0.8;

function getChangeCost({ continuesSentence, followsPause }: Observation): number {
  if (continuesSentence) return MID_SENTENCE_CHANGE_COST;
  return followsPause ? PAUSE_CHANGE_COST : SPEAKER_CHANGE_COST;
}

/** Relabels all phrases by Viterbi decoding over the current clusters; costs are negative log likelihoods. */
export function reassignPhrases(
  observations: Observation[],
  labels: number[],
  metric: SpeakerMetric,
): number[] {
  const clusters = getCentroids(observations, labels);
  const linksByPhrase = observations.map(({ links }) => links);
  const { phraseLinkCounts, clusterLinkCounts } = countLinks(linksByPhrase, labels, clusters.length);
  const phraseCosts = clusters.map((cluster) => metric.createPhraseCost(cluster));
  const linkCosts = clusterLinkCounts.map((linkCounts) => {
    const totalCount = sumValues(linkCounts);
    return linkCounts.map((count) => Math.log(totalCount / count));
  });
  const totalWeight = sumBy(clusters, ({ weight }) => weight);
  const entryCosts = clusters.map(({ weight }) => SPEECH_SHARE_WEIGHT * Math.log(totalWeight / weight));

  const costs = clusters.map(() => 0);
  const predecessors = new Int32Array(phraseLinkCounts.length);
  observations.forEach((observation, index) => {
    const offset = index * clusters.length;
    const linkWeight = (LINK_WEIGHT * observation.weight) / (observation.links.length + PRIOR_LINK_COUNT);
    const bestLabel = findMinimumIndex(costs);
    const exitCost = costs[bestLabel]! + getChangeCost(observation);
    for (let label = 0; label < clusters.length; label++) {
      const changeCost = exitCost + entryCosts[label]!;
      predecessors[offset + label] = costs[label]! <= changeCost ? label : bestLabel;
      const targetCosts = linkCosts[label]!;
      let cost =
        Math.min(costs[label]!, changeCost) + phraseCosts[label]!(observation, label === labels[index]);
      for (let target = 0; target < clusters.length; target++)
        cost += linkWeight * targetCosts[target]! * phraseLinkCounts[offset + target]!;
      costs[label] = cost;
    }
  });

  const reversedLabels = [findMinimumIndex(costs)];
  for (let index = observations.length - 1; index > 0; index--)
    reversedLabels.push(predecessors[index * clusters.length + reversedLabels.at(-1)!]!);
  return compactLabels(reversedLabels.reverse());
}
