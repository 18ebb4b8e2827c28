import type { Observation, WeightedVector } from './observations';
import { addScaled } from './vectors';

export interface Cluster extends WeightedVector {
  index: number;
  /** Links between this cluster and each cluster, plus one. */
  linkCounts: number[];
}

/** How one kind of speaker feature is compared. */
export interface SpeakerMetric {
  /** Above 1 for different voices. */
  getSeparation(left: Cluster, right: Cluster): number;
  /**
   * Returns a phrase's negative log likelihood in `cluster`. A member is compared with the centroid of the other
   * members, or a small cluster would attract its own.
   */
  createPhraseCost(cluster: Cluster): (phrase: WeightedVector, isMember: boolean) => number;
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

/** `phraseLinkCounts` has a row per phrase, which counts its links to each cluster. */
export function describeClusters(observations: Observation[], labels: number[]) {
  const clusters = getCentroids(observations, labels).map(
    ({ vector, weight }, index, centroids): Cluster => ({
      vector,
      weight,
      index,
      linkCounts: centroids.map(() => 1),
    }),
  );
  const phraseLinkCounts = new Int32Array(observations.length * clusters.length);
  observations.forEach(({ links }, index) => {
    const offset = index * clusters.length;
    for (let linkIndex = 0; linkIndex < links.length; linkIndex++)
      phraseLinkCounts[offset + labels[links[linkIndex]!]!]!++;
    const source = clusters[labels[index]!]!;
    for (let target = 0; target < clusters.length; target++) {
      source.linkCounts[target]! += phraseLinkCounts[offset + target]!;
      clusters[target]!.linkCounts[source.index]! += phraseLinkCounts[offset + target]!;
    }
  });
  return { clusters, phraseLinkCounts };
}
