import { readTranscriptionOptions } from '../../../functions/src/engines/transcription/options';
import { spanCheckpointSchema } from '../../../functions/src/engines/transcription/spans/spanCheckpoint';
import { CEPSTRUM_SIZE } from '../../../functions/src/engines/transcription/speakers/cepstra';
import { createCepstralMetric } from '../../../functions/src/engines/transcription/speakers/cepstralMetric';
import { describeClusters } from '../../../functions/src/engines/transcription/speakers/clusters';
import { createTaskRunner } from '../../../functions/src/engines/transcription/workerPool';

const SOUND_COUNT = 30;
const FRAME_COUNT = 30;

const encodeBytes = (values) => Buffer.from(Int8Array.from(values).buffer).toString('base64');

/** Each frame is one of the shared sounds, plus its voice's offset and noise. */
function createPhrases(labels) {
  let seed = 1;
  const getRandom = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const createVector = (range) => Array.from({ length: CEPSTRUM_SIZE }, () => range * (getRandom() - 0.5));
  const sounds = Array.from({ length: SOUND_COUNT }, () => createVector(30));
  const voices = [...new Set(labels)].map(() => createVector(12));
  return labels.map((label, index) => {
    const cepstra = [];
    for (let frame = 0; frame < FRAME_COUNT; frame++) {
      const sound = sounds[Math.floor(getRandom() * SOUND_COUNT)];
      sound.forEach((value, order) => cepstra.push(value + voices[label][order] + 20 * getRandom()));
    }
    return {
      words: [{ text: `Word${index}.`, startMs: index * 2000, endMs: index * 2000 + 1200 }],
      confidence: -0.1,
      speakerFeatures: encodeBytes(cepstra),
      pitches: encodeBytes(Array(FRAME_COUNT).fill([20, 50]).flat()),
    };
  });
}

const runTask = createTaskRunner(readTranscriptionOptions({}));
const labelPhrases = (phrases) =>
  runTask('labelSpeakers', { phrases, featureKind: 'cepstra', speakerCount: null });
const createTurns = (speakers, phraseCount) =>
  Array.from({ length: phraseCount }, (_, index) => speakers[Math.floor(index / 4) % speakers.length]);

it('finds a speaker with 5% of a recording whose frames are sampled', async () => {
  const expectedLabels = [...createTurns([0, 1, 2], 600), ...createTurns([3, 0], 64)];
  expect(await labelPhrases(createPhrases(expectedLabels))).toEqual(expectedLabels);
});

it.each([24, 48])('labels 48 phrases of which release 1.1 stored %i without pitches', async (storedCount) => {
  const expectedLabels = createTurns([0, 1], 48);
  const { phrases } = spanCheckpointSchema.parse({
    span: { index: 0, startMs: 0, endMs: 96_000 },
    speakerFeatureKind: 'cepstra',
    phrases: createPhrases(expectedLabels).map(({ pitches, ...phrase }, index) =>
      index < storedCount ? phrase : { ...phrase, pitches },
    ),
  });
  expect(await labelPhrases(phrases)).toEqual(expectedLabels);
});

it('gives a phrase without frames the speaker around it', async () => {
  const expectedLabels = createTurns([0, 1], 48);
  const phrases = createPhrases(expectedLabels);
  phrases[5] = { ...phrases[5], speakerFeatures: '', pitches: '' };
  expect(await labelPhrases(phrases)).toEqual(expectedLabels);
  expect(await labelPhrases([phrases[5]])).toEqual([0]);
});

it('needs twice the distance between two clusters that never answer each other', () => {
  const labels = [...createTurns([0, 1], 96), ...createTurns([0, 2], 96)];
  const observations = labels.map((label) => ({
    vector: Float64Array.of(label),
    weight: 1,
    voicedLinks: [],
    spectralFlux: 20,
  }));
  const { getSeparation } = createCepstralMetric(observations);
  const [, earlierCluster, laterCluster] = describeClusters(observations, labels);
  expect(earlierCluster.turnCounts).toEqual([24, 0, 0]);
  expect(getSeparation({ ...earlierCluster, turnCounts: [12, 0, 12] }, laterCluster)).toBeCloseTo(
    2 * getSeparation(earlierCluster, laterCluster),
  );
});
