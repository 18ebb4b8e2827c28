import { compactLabels, describeClusters } from './clusters';
import type { Observation, WeightedVector } from './observations';
import { findMinimumIndex, getSquaredDistance } from './vectors';

/** Links of neighbouring frames are correlated, so each counts as a fraction of an observation. */
const LINK_WEIGHT = 0.33;
/** A Student's t cost, whose heavy tails let links and context decide an atypical phrase. */
const DISTANCE_WEIGHT = 5;
const DISTANCE_SCALE = 4;
const SPEAKER_CHANGE_COST = 3;
const MID_SENTENCE_CHANGE_COST = 8;

/** A member is compared with the centroid of the other members, or a small cluster would attract its own. */
function getDistanceCost(
  { vector, weight }: WeightedVector,
  cluster: WeightedVector,
  isMember: boolean,
): number {
  const otherWeight = cluster.weight - weight;
  const scale = isMember && otherWeight > 0 ? cluster.weight / otherWeight : 1;
  const squaredDistance = scale ** 2 * getSquaredDistance(vector, cluster.vector);
  return DISTANCE_WEIGHT * Math.log1p((weight * squaredDistance) / DISTANCE_SCALE);
}

/** Relabels all phrases by Viterbi decoding over the current clusters; costs are negative log likelihoods. */
export function reassignPhrases(observations: Observation[], labels: number[]): number[] {
  const clusters = describeClusters(observations, labels);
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
        getDistanceCost(observation, clusters[label]!, label === labels[index]),
    );
    return row;
  });

  const reversedLabels = [findMinimumIndex(costs)];
  for (const row of predecessors.slice(1).reverse()) reversedLabels.push(row[reversedLabels.at(-1)!]!);
  return compactLabels(reversedLabels.reverse());
}
