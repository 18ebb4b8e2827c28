import { CEPSTRUM_SIZE } from './cepstra';
import type { Cluster, SpeakerMetric } from './clusters';
import { getSquaredDistance } from './vectors';

/**
 * Two large clusters that share as many links as chance would give are one voice up to this squared distance per unit
 * of spectral flux. Reverberation and noise reduce the flux and the distance between voices alike.
 */
const MAX_DISTANCE_PER_FLUX = 0.35;
/** Added to that limit per reciprocal second, because a small cluster's centroid is noisy. */
const CENTROID_NOISE = 160;
/** A voice drifts, so speech beyond about 40 seconds per cluster makes the centroids no more certain. */
const MIN_NOISE = 0.05;
const OVERLAP_EXPONENT = 5;
/** A Student's t cost, whose heavy tails let links and context decide an atypical phrase. */
const DISTANCE_WEIGHT = 30;
const DISTANCE_SCALE = 4;

/** The mean squared change of a coefficient between frames: about 60 near a microphone, and 20 across a room. */
function measureSpectralFlux(phraseFrames: Int8Array[]): number {
  let sum = 0;
  let count = 1;
  for (const frames of phraseFrames) {
    const successors = frames.subarray(CEPSTRUM_SIZE);
    for (let index = 0; index < successors.length; index++) sum += (successors[index]! - frames[index]!) ** 2;
    count += successors.length;
  }
  return sum / count;
}

/** 1 when links ignore the clusters, and 0 when none is shared. */
function getLinkOverlap(left: Cluster, right: Cluster): number {
  const sharedCount = left.linkCounts[right.index]!;
  const getShare = ({ index, linkCounts }: Cluster) => sharedCount / (sharedCount + linkCounts[index]!);
  return getShare(left) + getShare(right);
}

/** Euclidean distance between whitened cepstral means, weighted by the clusters' links. */
export function createCepstralMetric(phraseFrames: Int8Array[]): SpeakerMetric {
  const maxDistance = MAX_DISTANCE_PER_FLUX * measureSpectralFlux(phraseFrames);
  return {
    getSeparation(left, right) {
      const noise = Math.max(MIN_NOISE, 1 / left.weight + 1 / right.weight);
      const limit = (maxDistance + CENTROID_NOISE * noise) * getLinkOverlap(left, right) ** OVERLAP_EXPONENT;
      return getSquaredDistance(left.vector, right.vector) / limit;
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
}
