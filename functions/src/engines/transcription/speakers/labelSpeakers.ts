import { sumBy } from '@cuemark/domain/src/common/arithmetic';
import type { Phrase, SpeakerFeatureKind } from '../spans/spanCheckpoint';
import { createCepstralMetric } from './cepstralMetric';
import { compactLabels, getCentroid, getCentroids } from './clusters';
import { embeddingMetric } from './embeddingMetric';
import { mergeClusters } from './mergeClusters';
import { createObservations, type Observation } from './observations';
import { findMinimumIndex, getSquaredDistance } from './vectors';

/** Shorter phrases receive a label but do not seed clusters. */
const MIN_SEED_SECONDS = 0.4;
const MAX_CLUSTER_COUNT = 20;
const MAX_RUN_COUNT = 7;
/** A long recording gets fewer runs, so that they label about this many phrases in all. */
const TOTAL_PHRASE_COUNT = 1500;
const MAX_BLOCK_SIZE = 12;
/** Its multiples spread evenly over the recording and, unlike a fixed spacing, match no period in it. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const K_MEANS_ITERATION_COUNT = 6;

/** Deterministic k-means: each run starts from the centroids of different blocks of consecutive phrases. */
function createClusters(
  observations: Observation[],
  seeds: Observation[],
  clusterCount: number,
  runIndex: number,
): number[] {
  const blockSize = Math.ceil(Math.min(MAX_BLOCK_SIZE, seeds.length / clusterCount) / (1 + (runIndex % 3)));
  let centroids = Array.from({ length: clusterCount }, (_, index) => {
    const position = ((runIndex * clusterCount + index) * GOLDEN_RATIO) % 1;
    const startIndex = Math.floor(position * (seeds.length - blockSize + 1));
    return getCentroid(seeds.slice(startIndex, startIndex + blockSize));
  });
  const assignNearest = (members: Observation[]) =>
    compactLabels(
      members.map(({ vector }) =>
        findMinimumIndex(centroids.map((centroid) => getSquaredDistance(vector, centroid.vector))),
      ),
    );
  for (let iteration = 0; iteration < K_MEANS_ITERATION_COUNT; iteration++)
    centroids = getCentroids(seeds, assignNearest(seeds));
  return assignNearest(observations);
}

function countEqualPairs(labels: number[]): number {
  const counts = new Map<number, number>();
  for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
  return sumBy([...counts.values()], (count) => count ** 2);
}

/** The labelling that disagrees least with the others on which pairs of phrases share a speaker. */
function selectConsensus(labellings: number[][]): number[] {
  const countDisagreements = (left: number[], right: number[]) =>
    countEqualPairs(left) +
    countEqualPairs(right) -
    2 * countEqualPairs(left.map((label, index) => label * left.length + right[index]!));
  const totals = labellings.map((left) => sumBy(labellings, (right) => countDisagreements(left, right)));
  return labellings[findMinimumIndex(totals)]!;
}

export interface LabellingRequest {
  phrases: Phrase[];
  featureKind: SpeakerFeatureKind;
  speakerCount: number | null;
}

/** Returns a speaker index for each phrase of a recording, numbered in order of first appearance. */
export async function labelSpeakers({
  phrases,
  featureKind,
  speakerCount,
}: LabellingRequest): Promise<number[]> {
  const observations = await createObservations(phrases, featureKind);
  const seeds = observations.filter(({ weight }) => weight >= MIN_SEED_SECONDS);
  if (seeds.length < 2) return phrases.map(() => 0);

  const clusterCount = Math.max(
    2 * (speakerCount ?? 1),
    Math.min(MAX_CLUSTER_COUNT, Math.ceil(Math.sqrt(seeds.length))),
  );
  const metric = featureKind === 'cepstra' ? createCepstralMetric(observations) : embeddingMetric;
  const runCount = Math.min(MAX_RUN_COUNT, Math.ceil(TOTAL_PHRASE_COUNT / phrases.length));
  return selectConsensus(
    Array.from({ length: runCount }, (_, runIndex) =>
      mergeClusters(
        observations,
        createClusters(observations, seeds, clusterCount, runIndex),
        speakerCount,
        metric,
      ),
    ),
  );
}
