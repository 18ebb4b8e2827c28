import { sumValues } from '@cuemark/domain/src/common/arithmetic';
import type { Observation, WeightedVector } from './observations';
import { addScaled } from './vectors';

const PRIOR_LINK_COUNT = 0.3;

export interface Cluster extends WeightedVector {
  index: number;
  /** Smoothed counts of the voiced links to each cluster. */
  linkCounts: number[];
  /** How often one of its phrases adjoins one of each cluster without a long pause, plus one. */
  continuationCounts: number[];
  /** Changes of speaker between this cluster and each other one. */
  turnCounts: number[];
  /** Its share of all clusters' `turnCounts`. */
  turnShare: number;
}

/** How one kind of speaker feature is compared. */
export interface SpeakerMetric {
  /** Above 1 for different voices. */
  getSeparation(left: Cluster, right: Cluster): number;
  /**
   * Returns a phrase's negative log likelihood in `cluster`. A member is compared with the centroid of the other
   * members, or a small cluster would attract its own.
   */
  createPhraseCost(cluster: WeightedVector): (phrase: WeightedVector, isMember: boolean) => number;
}

/** Renumbers labels from 0 in order of first appearance. */
export function compactLabels(labels: number[]): number[] {
  const distinctLabels = [...new Set(labels)];
  return labels.map((label) => distinctLabels.indexOf(label));
}

/** One centroid per label; `labels` must be compact. */
export function getCentroids(observations: WeightedVector[], labels: number[]): WeightedVector[] {
  const weights: number[] = [];
  labels.forEach((label, index) => (weights[label] = (weights[label] ?? 0) + observations[index]!.weight));
  const centroids = weights.map((weight) => ({
    weight,
    vector: new Float64Array(observations[0]!.vector.length),
  }));
  observations.forEach(({ vector, weight }, index) => {
    const centroid = centroids[labels[index]!]!;
    addScaled(centroid.vector, vector, weight / centroid.weight);
  });
  return centroids;
}

export function getCentroid(observations: WeightedVector[]): WeightedVector {
  return getCentroids(observations, Array<number>(observations.length).fill(0))[0]!;
}

const createSquareMatrix = (size: number, value: number) =>
  Array.from({ length: size }, () => Array<number>(size).fill(value));

/**
 * Counts the links to each cluster: `phraseLinkCounts` has a row per phrase, and `clusterLinkCounts` a smoothed row
 * per cluster.
 */
export function countLinks(linksByPhrase: number[][], labels: number[], clusterCount: number) {
  const phraseLinkCounts = new Int32Array(labels.length * clusterCount);
  const clusterLinkCounts = createSquareMatrix(clusterCount, PRIOR_LINK_COUNT);
  linksByPhrase.forEach((links, index) => {
    const offset = index * clusterCount;
    for (let linkIndex = 0; linkIndex < links.length; linkIndex++)
      phraseLinkCounts[offset + labels[links[linkIndex]!]!]!++;
    const linkCounts = clusterLinkCounts[labels[index]!]!;
    for (let target = 0; target < clusterCount; target++)
      linkCounts[target]! += phraseLinkCounts[offset + target]!;
  });
  return { phraseLinkCounts, clusterLinkCounts };
}

/** A symmetric matrix that counts each phrase that `isCounted` with its predecessor. */
function countAdjacentPairs(
  labels: number[],
  clusterCount: number,
  isCounted: (phraseIndex: number) => boolean,
): number[][] {
  const counts = createSquareMatrix(clusterCount, 0);
  for (let index = 1; index < labels.length; index++) {
    if (!isCounted(index)) continue;
    counts[labels[index]!]![labels[index - 1]!]!++;
    counts[labels[index - 1]!]![labels[index]!]!++;
  }
  return counts;
}

export function describeClusters(observations: Observation[], labels: number[]): Cluster[] {
  const centroids = getCentroids(observations, labels);
  const linksByPhrase = observations.map(({ voicedLinks }) => voicedLinks);
  const { clusterLinkCounts } = countLinks(linksByPhrase, labels, centroids.length);
  const continuationCounts = countAdjacentPairs(
    labels,
    centroids.length,
    (index) => !observations[index]!.followsPause,
  );
  const turnCounts = countAdjacentPairs(
    labels,
    centroids.length,
    (index) => labels[index] !== labels[index - 1],
  );
  const totalTurnCount = sumValues(turnCounts.flat()) || 1;
  return centroids.map(({ vector, weight }, index) => ({
    vector,
    weight,
    index,
    linkCounts: clusterLinkCounts[index]!,
    continuationCounts: continuationCounts[index]!.map((count) => count + 1),
    turnCounts: turnCounts[index]!,
    turnShare: sumValues(turnCounts[index]!) / totalTurnCount,
  }));
}
