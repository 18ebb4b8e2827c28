import { compactLabels, describeClusters } from './clusters';
import type { Observation } from './observations';
import { findMinimumIndex, getSquaredDistance } from './vectors';

/** Links of neighbouring frames are correlated, so each counts as a fraction of an observation. */
const LINK_WEIGHT = 0.33;
/** A Student's t cost, whose heavy tails let links and context decide an atypical phrase. */
const DISTANCE_WEIGHT = 5;
const DISTANCE_SCALE = 4;
const SPEAKER_CHANGE_COST = 3;
const MID_SENTENCE_CHANGE_COST = 8;

/** Relabels all phrases by Viterbi decoding over the current clusters; costs are negative log likelihoods. */
export function reassignPhrases(observations: Observation[], labels: number[]): number[] {
  const clusters = describeClusters(observations, labels);
  const linkCosts = clusters.map(({ linkCounts }) => {
    const totalCount = linkCounts.reduce((sum, count) => sum + count, 0);
    return linkCounts.map((count) => LINK_WEIGHT * Math.log(totalCount / count));
  });

  let costs = clusters.map(() => 0);
  const predecessors = observations.map(({ vector, weight, links, continuesSentence }) => {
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
        DISTANCE_WEIGHT *
          Math.log1p((weight * getSquaredDistance(vector, clusters[label]!.vector)) / DISTANCE_SCALE),
    );
    return row;
  });

  const reversedLabels = [findMinimumIndex(costs)];
  for (const row of predecessors.slice(1).reverse()) reversedLabels.push(row[reversedLabels.at(-1)!]!);
  return compactLabels(reversedLabels.reverse());
}
