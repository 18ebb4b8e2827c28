import { compactLabels, describeClusters, type SpeakerMetric } from './clusters';
import type { Observation } from './observations';
import { findMinimumIndex } from './vectors';

/** Links of neighbouring frames are correlated, so each counts as a fraction of an observation. */
const LINK_WEIGHT = 0.2;
const SPEAKER_CHANGE_COST = 2.5;
const MID_SENTENCE_CHANGE_COST = 7;

/** Relabels all phrases by Viterbi decoding over the current clusters; costs are negative log likelihoods. */
export function reassignPhrases(
  observations: Observation[],
  labels: number[],
  metric: SpeakerMetric,
): number[] {
  const { clusters, phraseLinkCounts } = describeClusters(observations, labels);
  const phraseCosts = clusters.map((cluster) => metric.createPhraseCost(cluster));
  const linkCosts = clusters.map(({ linkCounts }) => {
    const totalCount = linkCounts.reduce((sum, count) => sum + count, 0);
    return linkCounts.map((count) => LINK_WEIGHT * Math.log(totalCount / count));
  });

  const costs = clusters.map(() => 0);
  const predecessors = new Int32Array(phraseLinkCounts.length);
  observations.forEach((observation, index) => {
    const offset = index * clusters.length;
    const bestLabel = findMinimumIndex(costs);
    const changeCost =
      costs[bestLabel]! + (observation.continuesSentence ? MID_SENTENCE_CHANGE_COST : SPEAKER_CHANGE_COST);
    for (let label = 0; label < clusters.length; label++) {
      predecessors[offset + label] = costs[label]! <= changeCost ? label : bestLabel;
      const targetCosts = linkCosts[label]!;
      let cost =
        Math.min(costs[label]!, changeCost) + phraseCosts[label]!(observation, label === labels[index]);
      for (let target = 0; target < clusters.length; target++)
        cost += targetCosts[target]! * phraseLinkCounts[offset + target]!;
      costs[label] = cost;
    }
  });

  const reversedLabels = [findMinimumIndex(costs)];
  for (let index = observations.length - 1; index > 0; index--)
    reversedLabels.push(predecessors[index * clusters.length + reversedLabels.at(-1)!]!);
  return compactLabels(reversedLabels.reverse());
}
