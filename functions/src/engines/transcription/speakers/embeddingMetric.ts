import type { SpeakerMetric } from './clusters';
import type { WeightedVector } from './observations';
import { addScaled, getDotProduct, normalizeLength } from './vectors';

/** Two large clusters are one voice from this cosine similarity of their centroids. */
const MIN_SIMILARITY = 0.65;
/** Variance of an embedding around its speaker's direction, relative to that direction, at a weight of 1. */
const NOISE_RATIO = 1.5;
/** Laughs and overlaps resemble no voice, so a lighter cluster must lie proportionally further away. */
const MIN_SPEAKER_WEIGHT = 2;
/** Negative log likelihood per unit of cosine distance and of weight. */
const CONCENTRATION = 25;

/** The expected cosine between a centroid and its speaker's true direction. */
const getReliability = ({ weight }: WeightedVector) => 1 / Math.sqrt(1 + NOISE_RATIO / weight);

/** Cosine distance between unit embeddings, for which speaker models are trained. */
export const embeddingMetric: SpeakerMetric = {
  getSeparation(left, right) {
    const distance = 1 - getDotProduct(normalizeLength(left.vector), normalizeLength(right.vector));
    const maxDistance = 1 - MIN_SIMILARITY * getReliability(left) * getReliability(right);
    return (distance / maxDistance) * Math.min(1, Math.min(left.weight, right.weight) / MIN_SPEAKER_WEIGHT);
  },

  createPhraseCost(cluster) {
    const clusterDirection = normalizeLength(cluster.vector);
    return ({ vector, weight }, isMember) => {
      let direction = clusterDirection;
      if (isMember && cluster.weight > weight) {
        const remainder = cluster.vector.slice();
        addScaled(remainder, vector, -weight / cluster.weight);
        direction = normalizeLength(remainder);
      }
      return CONCENTRATION * weight * (1 - getDotProduct(vector, direction));
    };
  },
};
