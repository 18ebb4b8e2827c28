import { type Cluster, compactLabels, describeClusters, type SpeakerMetric } from './clusters';
import type { Observation } from './observations';
import { reassignPhrases } from './reassignPhrases';

/** Beyond both counts, relabelling takes most of the time, so it follows only an uncertain merge. */
const MAX_RELABELLED_PHRASE_COUNT = 300;
const MAX_RELABELLED_CLUSTER_COUNT = 10;
const MAX_CERTAIN_SEPARATION = 0.6;

function findClosestPair(clusters: Cluster[], metric: SpeakerMetric) {
  return clusters
    .flatMap((left) =>
      clusters
        .slice(0, left.index)
        .map((right) => ({ left, right, separation: metric.getSeparation(left, right) })),
    )
    .reduce((closest, pair) => (pair.separation < closest.separation ? pair : closest));
}

/** Merges the most similar clusters until `speakerCount` remain or, without it, until all are distinct voices. */
export function mergeClusters(
  observations: Observation[],
  initialLabels: number[],
  speakerCount: number | null,
  metric: SpeakerMetric,
): number[] {
  const minClusterCount = Math.max(1, speakerCount ?? 1);
  function relabelPhrases(labels: number[]): number[] {
    const firstLabels = reassignPhrases(observations, labels, metric);
    const hasConverged = firstLabels.every((label, index) => label === labels[index]);
    const reassignedLabels = hasConverged ? firstLabels : reassignPhrases(observations, firstLabels, metric);
    return new Set(reassignedLabels).size < minClusterCount ? labels : reassignedLabels;
  }

  let labels = relabelPhrases(initialLabels);
  while (new Set(labels).size > minClusterCount) {
    const { left, right, separation } = findClosestPair(describeClusters(observations, labels), metric);
    if (speakerCount === null && separation > 1) break;
    labels = compactLabels(labels.map((label) => (label === left.index ? right.index : label)));
    const isExpensive =
      labels.length > MAX_RELABELLED_PHRASE_COUNT && new Set(labels).size > MAX_RELABELLED_CLUSTER_COUNT;
    if (!isExpensive || separation > MAX_CERTAIN_SEPARATION) labels = relabelPhrases(labels);
  }
  return labels;
}
