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
  return [...new Set(labels)].map((label) => {
    const members = observations.filter((_, index) => labels[index] === label);
    const weight = members.reduce((sum, member) => sum + member.weight, 0);
    const vector = new Float64Array(members[0]!.vector.length);
    for (const member of members) addScaled(vector, member.vector, member.weight / weight);
    return { vector, weight };
  });
}

export function describeClusters(observations: Observation[], labels: number[]): Cluster[] {
  const clusters = getCentroids(observations, labels).map((centroid, index, centroids) => ({
    ...centroid,
    index,
    linkCounts: centroids.map(() => 1),
  }));
  observations.forEach(({ links }, index) => {
    const source = clusters[labels[index]!]!;
    for (const link of links) {
      const target = clusters[labels[link]!]!;
      source.linkCounts[target.index]!++;
      target.linkCounts[source.index]!++;
    }
  });
  return clusters;
}
