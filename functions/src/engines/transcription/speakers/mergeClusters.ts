import { compactLabels, describeClusters, type SpeakerMetric } from './clusters';
import type { Observation } from './observations';
import { reassignPhrases } from './reassignPhrases';

/** Merges the most similar clusters until `speakerCount` remain or, without it, until all are distinct voices. */
export function mergeClusters(
  observations: Observation[],
  initialLabels: number[],
  speakerCount: number | null,
  metric: SpeakerMetric,
): number[] {
  const minClusterCount = Math.max(1, speakerCount ?? 1);
  const firstLabels = reassignPhrases(observations, initialLabels, metric);
  const hasConverged = firstLabels.every((label, index) => label === initialLabels[index]);
  const reassignedLabels = hasConverged ? firstLabels : reassignPhrases(observations, firstLabels, metric);
  const labels = new Set(reassignedLabels).size < minClusterCount ? initialLabels : reassignedLabels;
  const clusters = describeClusters(observations, labels);
  if (clusters.length <= minClusterCount) return labels;

  const { left, right, separation } = clusters
    .flatMap((left) =>
      clusters
        .slice(0, left.index)
        .map((right) => ({ left, right, separation: metric.getSeparation(left, right) })),
    )
    .reduce((closest, pair) => (pair.separation < closest.separation ? pair : closest));
  if (speakerCount === null && separation > 1) return labels;
  return mergeClusters(
    observations,
    compactLabels(labels.map((label) => (label === left.index ? right.index : label))),
    speakerCount,
    metric,
  );
}
