import type { SpeakerMetric } from './clusters';
import { getSquaredDistance } from './vectors';

/** Two large clusters that share as many links as chance would give are one voice up to this squared distance. */
const MAX_DISTANCE = 7.25;
/** Added to that limit per reciprocal second, because a small cluster's centroid is noisy. */
const CENTROID_NOISE = 9.5;
/** A Student's t cost, whose heavy tails let links and context decide an atypical phrase. */
const DISTANCE_WEIGHT = 5;
const DISTANCE_SCALE = 4;

/** Euclidean distance between whitened cepstral means, weighted by the clusters' links. */
export const cepstralMetric: SpeakerMetric = {
  getSeparation(left, right) {
    const noise = 1 / left.weight + 1 / right.weight;
    const sharedCount = left.linkCounts[right.index]!;
    // 1 when links ignore the clusters, and 0 when none is shared.
    const overlap = [left, right].reduce(
      (sum, { index, linkCounts }) => sum + sharedCount / (sharedCount + linkCounts[index]!),
      0,
    );
    return (
      getSquaredDistance(left.vector, right.vector) / (MAX_DISTANCE + CENTROID_NOISE * noise) / overlap ** 2
    );
  },

  createPhraseCost:
    (cluster) =>
    ({ vector, weight }, isMember) => {
      const otherWeight = cluster.weight - weight;
      const scale = isMember && otherWeight > 0 ? cluster.weight / otherWeight : 1;
      const squaredDistance = scale ** 2 * getSquaredDistance(vector, cluster.vector);
      return DISTANCE_WEIGHT * Math.log1p((weight * squaredDistance) / DISTANCE_SCALE);
    },
};
