import type { Phrase, SpeakerFeatureKind } from '../spans/spanCheckpoint';
import { createCepstralMetric } from './cepstralMetric';
import { compactLabels, getCentroids } from './clusters';
import { embeddingMetric } from './embeddingMetric';
import { mergeClusters } from './mergeClusters';
import { createObservations, type Observation } from './observations';
import { findMinimumIndex, getSquaredDistance } from './vectors';

/** Shorter phrases receive a label but do not seed clusters. */
const MIN_SEED_SECONDS = 0.4;
const MAX_CLUSTER_COUNT = 20;
const CLUSTERS_PER_ROOT_PHRASE = 1;
const MAX_RUN_COUNT = 7;
const MIN_RUN_COUNT = 3;
/** A long recording gets fewer runs, so that they label about this many phrases in all. */
const TOTAL_PHRASE_COUNT = 2500;
const K_MEANS_ITERATION_COUNT = 6;

/** Deterministic k-means: each run starts from a different partition into blocks of consecutive phrases. */
function createClusters(
  observations: Observation[],
  seeds: Observation[],
  clusterCount: number,
  runIndex: number,
): number[] {
  const blocksPerSeed = Math.min(1, (clusterCount * (1 + (runIndex % 3))) / seeds.length);
  let labels = compactLabels(
    seeds.map((_, index) => Math.floor(index * blocksPerSeed + runIndex / MAX_RUN_COUNT) % clusterCount),
  );
  const assignNearest = (members: Observation[]) => {
    const centroids = getCentroids(seeds, labels);
    return compactLabels(
      members.map(({ vector }) =>
        findMinimumIndex(centroids.map((centroid) => getSquaredDistance(vector, centroid.vector))),
      ),
    );
  };
  for (let iteration = 0; iteration < K_MEANS_ITERATION_COUNT; iteration++) labels = assignNearest(seeds);
  return assignNearest(observations);
}

function countEqualPairs(labels: number[]): number {
  const counts = new Map<number, number>();
  for (const label of labels) counts.set(label, (counts.get(label) ?? 0) + 1);
  return [...counts.values()].reduce((sum, count) => sum + count ** 2, 0);
}

/** The labelling that disagrees least with the others on which pairs of phrases share a speaker. */
function selectConsensus(labellings: number[][]): number[] {
  const countDisagreements = (left: number[], right: number[]) =>
    countEqualPairs(left) +
    countEqualPairs(right) -
    2 * countEqualPairs(left.map((label, index) => label * left.length + right[index]!));
  const totals = labellings.map((left) =>
    labellings.reduce((sum, right) => sum + countDisagreements(left, right), 0),
  );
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
  const features = phrases.map(
    ({ speakerFeatures }) => new Int8Array(Buffer.from(speakerFeatures, 'base64')),
  );
  const observations = await createObservations(phrases, features, featureKind);
  const seeds = observations.filter(({ weight }) => weight >= MIN_SEED_SECONDS);
  if (seeds.length < 2) return phrases.map(() => 0);

  const clusterCount = Math.max(
    2 * (speakerCount ?? 1),
    Math.min(MAX_CLUSTER_COUNT, Math.ceil(CLUSTERS_PER_ROOT_PHRASE * Math.sqrt(seeds.length))),
  );
  const metric = featureKind === 'cepstra' ? createCepstralMetric(features) : embeddingMetric;
  const runCount = Math.min(
    MAX_RUN_COUNT,
    Math.max(MIN_RUN_COUNT, Math.round(TOTAL_PHRASE_COUNT / phrases.length)),
  );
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
