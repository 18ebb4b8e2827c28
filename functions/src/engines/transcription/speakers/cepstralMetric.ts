import { clampValue, sumBy, sumValues } from '@cuemark/domain/src/common/arithmetic';
import { type Cluster, getCentroid, type SpeakerMetric } from './clusters';
import type { Observation } from './observations';
import { getSquaredDistance } from './vectors';

/**
 * Scales the squared distance up to which two clusters are one voice. Reverberation and noise reduce the phrases'
 * variance and the distance between voices alike.
 */
const MAX_DISTANCE_PER_VARIANCE = 9.25;
/** A meeting's variance is 5 to 8. One unlike voice, such as a caller's, raises it, which must not merge the others. */
const MAX_VARIANCE = 12;
/** A single voice has little variance, but a near microphone makes its tones distinct, which must not split it. */
const MIN_NEAR_FIELD_VARIANCE = 6;
const NEAR_FIELD_FLUX = 55;
/** A centroid's noise is the reciprocal of its weight, plus this for a voice's drift. */
const DRIFT_NOISE = 0.05;
/** More speech than this makes a centroid no more certain. */
const MAX_CENTROID_WEIGHT = 50;
const LINK_EXPONENT = 2.75;
/** One voice's tones alternate within a turn, whereas a pause usually separates two voices. */
const CONTINUATION_EXPONENT = 0.2;
const MIN_CONTINUATION_OVERLAP = 0.07;
const PRIOR_TURN_COUNT = 2;
const MAX_TURN_DEFICIT = 2;
/** A Student's t cost, whose heavy tails let links and context decide an atypical phrase. */
const DISTANCE_WEIGHT = 32;
const DISTANCE_SCALE = 4;

const getNoise = ({ weight }: Cluster) => DRIFT_NOISE + 1 / Math.min(MAX_CENTROID_WEIGHT, weight);

function measureVariance(phrases: Observation[]): number {
  const centroid = getCentroid(phrases);
  const getMean = (getValue: (phrase: Observation) => number) =>
    sumBy(phrases, (phrase) => phrase.weight * getValue(phrase)) / centroid.weight;
  const variance = getMean(({ vector }) => getSquaredDistance(vector, centroid.vector));
  const proximity = Math.min(1, getMean(({ spectralFlux }) => spectralFlux) / NEAR_FIELD_FLUX);
  return clampValue(variance, proximity * MIN_NEAR_FIELD_VARIANCE, MAX_VARIANCE);
}

/** 1 when the counted pairs ignore the clusters, and 0 when none is shared. */
function getOverlap(left: Cluster, right: Cluster, key: 'linkCounts' | 'continuationCounts'): number {
  const sharedCount = left[key][right.index]!;
  const getShare = (cluster: Cluster) => sharedCount / (sharedCount + cluster[key][cluster.index]!);
  return getShare(left) + getShare(right);
}

/**
 * Above 1 for two clusters that take many turns but rarely answer each other, as one voice does before and after its
 * microphone moves.
 */
function getTurnDeficit(left: Cluster, right: Cluster): number {
  const expectedCount = sumValues(left.turnCounts) * right.turnShare;
  const ratio = (expectedCount + PRIOR_TURN_COUNT) / (left.turnCounts[right.index]! + PRIOR_TURN_COUNT);
  return clampValue(ratio, 1, MAX_TURN_DEFICIT);
}

/** Euclidean distance between the whitened means of a recording's `phrases`, weighted by the clusters' links and turns. */
export function createCepstralMetric(phrases: Observation[]): SpeakerMetric {
  const maxDistance = MAX_DISTANCE_PER_VARIANCE * measureVariance(phrases);
  return {
    getSeparation(left, right) {
      const limit =
        maxDistance *
        (getNoise(left) + getNoise(right)) *
        getOverlap(left, right, 'linkCounts') ** LINK_EXPONENT *
        Math.max(MIN_CONTINUATION_OVERLAP, getOverlap(left, right, 'continuationCounts')) **
          CONTINUATION_EXPONENT *
        getTurnDeficit(left, right);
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
