import { labelChannels } from '../../../functions/src/engines/transcription/speakers/labelChannels';
import { labelSpeakers } from '../../../functions/src/engines/transcription/speakers/labelSpeakers';

const DIMENSION_COUNT = 192;

/** Phrases whose embeddings have the given mean cosine similarity within a speaker and between speakers. */
function createPhrases(labels, { sameSimilarity, otherSimilarity }) {
  let seed = 1;
  const createDirection = () =>
    Array.from({ length: DIMENSION_COUNT }, () => (seed = (seed * 48271) % 2147483647) / 2147483647 - 0.5);
  const room = createDirection();
  const voices = [...new Set(labels)].map(createDirection);
  return labels.map((label, index) => {
    const embedding = createDirection().map(
      (noise, dimension) =>
        Math.sqrt(otherSimilarity) * room[dimension] +
        Math.sqrt(sameSimilarity - otherSimilarity) * voices[label][dimension] +
        Math.sqrt(1 - sameSimilarity) * noise,
    );
    return {
      words: [{ text: 'Yes.', startMs: index * 2000, endMs: index * 2000 + 1500 }],
      speakerFeatures: Buffer.from(Int8Array.from(embedding, (value) => 140 * value).buffer).toString(
        'base64',
      ),
    };
  });
}

const labelPhrases = (phrases, speakerCount = null) =>
  labelSpeakers({ phrases, featureKind: 'embedding', speakerCount });
const createTurns = (speakerCount) =>
  Array.from({ length: 96 }, (_, index) => Math.floor(index / 4) % speakerCount);

describe.each([
  ['a near microphone', { sameSimilarity: 0.55, otherSimilarity: 0.1 }],
  ['a distant microphone', { sameSimilarity: 0.35, otherSimilarity: 0.18 }],
])('embeddings from %s', (_, similarities) => {
  it.each([1, 2, 4])('give %i speakers', async (speakerCount) => {
    const expectedLabels = createTurns(speakerCount);
    expect(await labelPhrases(createPhrases(expectedLabels, similarities))).toEqual(expectedLabels);
  });

  it('make no speaker of one phrase that resembles no voice', async () => {
    const labels = await labelPhrases(createPhrases([...createTurns(2), 2], similarities));
    expect(labels.slice(0, -1)).toEqual(createTurns(2));
    expect(labels.at(-1)).toBeLessThan(2);
  });
});

it("finds a one-phrase reply inside another speaker's turn", async () => {
  const expectedLabels = [...createTurns(2), 0, 0, 1, 0, 0];
  const phrases = createPhrases(expectedLabels, { sameSimilarity: 0.45, otherSimilarity: 0.15 });
  expect(await labelPhrases(phrases)).toEqual(expectedLabels);
});

it.each([
  [4, 2],
  [12, 3],
])(
  'with %i phrases of a second voice in one of two channels, finds %i speakers',
  async (phraseCount, expectedCount) => {
    const voices = [...Array(40).fill(0), ...Array(phraseCount).fill(1)];
    const phrases = createPhrases(voices, { sameSimilarity: 0.55, otherSimilarity: 0.1 }).map(
      (phrase, index) => ({
        ...phrase,
        channel: Number(index >= 20),
      }),
    );
    const labels = await labelChannels(
      { phrases, featureKind: 'embedding', speakerCount: null },
      labelSpeakers,
    );
    expect(new Set(labels).size).toBe(expectedCount);
  },
);
