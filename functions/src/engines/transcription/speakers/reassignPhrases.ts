import { compactLabels, describeClusters, type SpeakerMetric } from './clusters';
import type { Observation } from './observations';
import { findMinimumIndex } from './vectors';

/** Links of neighbouring frames are correlated, so each counts as a fraction of an observation. */
const LINK_WEIGHT = 0.33;
const SPEAKER_CHANGE_COST = 3;
const MID_SENTENCE_CHANGE_COST = 8;

/** Relabels all phrases by Viterbi decoding over the current clusters; costs are negative log likelihoods. */
export function reassignPhrases(
  observations: Observation[],
  labels: number[],
  metric: SpeakerMetric,
): number[] {
  const clusters = describeClusters(observations, labels);
  const phraseCosts = clusters.map((cluster) => metric.createPhraseCost(cluster));
  const linkCosts = clusters.map(({ linkCounts }) => {
    const totalCount = linkCounts.reduce((sum, count) => sum + count, 0);
    return linkCounts.map((count) => LINK_WEIGHT * Math.log(totalCount / count));
  });

  let costs = clusters.map(() => 0);
  const predecessors = observations.map((observation, index) => {
    const { links, continuesSentence } = observation;
    const linkCounts = clusters.map(() => 0);
    for (const link of links) linkCounts[labels[link]!]!++;
    const bestLabel = findMinimumIndex(costs);
    const changeCost =
      costs[bestLabel]! + (continuesSentence ? MID_SENTENCE_CHANGE_COST : SPEAKER_CHANGE_COST);
    const row = costs.map((cost, label) => (cost <= changeCost ? label : bestLabel));
    costs = costs.map(
      (cost, label) =>
        Math.min(cost, changeCost) +
        linkCosts[label]!.reduce((sum, linkCost, target) => sum + linkCost * linkCounts[target]!, 0) +
        phraseCosts[label]!(observation, label === labels[index]),
    );
    return row;
  });

  const reversedLabels = [findMinimumIndex(costs)];
  for (const row of predecessors.slice(1).reverse()) reversedLabels.push(row[reversedLabels.at(-1)!]!);
  return compactLabels(reversedLabels.reverse());
}
