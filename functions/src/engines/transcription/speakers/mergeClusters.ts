import { type Cluster, compactLabels, describeClusters } from './clusters';
import type { Observation } from './observations';
import { reassignPhrases } from './reassignPhrases';
import { getSquaredDistance } from './vectors';

/** Two large clusters that share as many links as chance would give are one voice up to this squared distance. */
const MAX_DISTANCE = 7.25;
/** Added to that limit per reciprocal second, because a small cluster's centroid is noisy. */
const CENTROID_NOISE = 9.5;

/** Above 1 for different voices. `overlap` is 1 when links ignore the clusters and 0 when none is shared. */
function getSeparation(left: Cluster, right: Cluster): number {
  const noise = 1 / left.weight + 1 / right.weight;
  const sharedCount = left.linkCounts[right.index]!;
  const overlap = [left, right].reduce(
    (sum, { index, linkCounts }) => sum + sharedCount / (sharedCount + linkCounts[index]!),
    0,
  );
  return (
    getSquaredDistance(left.vector, right.vector) / (MAX_DISTANCE + CENTROID_NOISE * noise) / overlap ** 2
  );
}

/** Merges the most similar clusters until `speakerCount` remain or, without it, until all are distinct voices. */
export function mergeClusters(
  observations: Observation[],
  initialLabels: number[],
  speakerCount: number | null,
): number[] {
  const minClusterCount = Math.max(1, speakerCount ?? 1);
  const reassignedLabels = reassignPhrases(observations, reassignPhrases(observations, initialLabels));
  const labels = new Set(reassignedLabels).size < minClusterCount ? initialLabels : reassignedLabels;
  const clusters = describeClusters(observations, labels);
  if (clusters.length <= minClusterCount) return labels;

  const { left, right, separation } = clusters
    .flatMap((left) =>
      clusters.slice(0, left.index).map((right) => ({ left, right, separation: getSeparation(left, right) })),
    )
    .reduce((closest, pair) => (pair.separation < closest.separation ? pair : closest));
  if (speakerCount === null && separation > 1) return labels;
  return mergeClusters(
    observations,
    compactLabels(labels.map((label) => (label === left.index ? right.index : label))),
    speakerCount,
  );
}
