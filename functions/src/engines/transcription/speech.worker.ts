/** The CPU-bound tasks. Each worker thread loads a model when its first task needs it. */
import { workerData } from 'node:worker_threads';
import { getEnclosingRange, shiftRange, sliceSamples } from './audio/samples';
import { loadMoonshineRecognizer } from './moonshine/recognizer';
import type { TranscriptionOptions } from './options';
import type { Recognizer } from './recognizer';
import { readModelDirectory } from './sherpa/modelDirectory';
import { createSherpaRecognizer } from './sherpa/recognizer';
import { loadSherpaOnnx } from './sherpa/sherpaOnnx';
import { createEmbeddingExtractor } from './sherpa/speakerEmbedding';
import { extractCepstra } from './speakers/cepstra';
import { labelSpeakers } from './speakers/labelSpeakers';
import type { Phrase } from './spans/spanCheckpoint';
import { splitPhrases } from './spans/splitWords';
import { loadVoiceDetector } from './voice/silero';

const { speechModelDirectory, speakerModelPath } = workerData as TranscriptionOptions;

let voiceDetector: ReturnType<typeof loadVoiceDetector> | undefined;
let recognizer: Recognizer | undefined;
let extractSpeakerFeatures: typeof extractCepstra | undefined;

async function detectVoice(samples: Float32Array): Promise<Float32Array> {
  voiceDetector ??= loadVoiceDetector();
  return (await voiceDetector)(samples);
}

async function transcribeUtterance({
  samples,
  startMs,
  language,
}: {
  samples: Float32Array;
  startMs: number;
  language: string | null;
}): Promise<Phrase[]> {
  recognizer ??= speechModelDirectory
    ? createSherpaRecognizer(loadSherpaOnnx(), await readModelDirectory(speechModelDirectory))
    : await loadMoonshineRecognizer();
  const extractFeatures = (extractSpeakerFeatures ??= speakerModelPath
    ? createEmbeddingExtractor(loadSherpaOnnx(), speakerModelPath)
    : extractCepstra);

  const { words, confidence } = await recognizer(samples, language);
  return splitPhrases(words).map((phraseWords) => ({
    words: phraseWords.map((word) => shiftRange(word, startMs)),
    confidence,
    speakerFeatures: Buffer.from(
      extractFeatures(sliceSamples(samples, getEnclosingRange(phraseWords))).buffer,
    ).toString('base64'),
  }));
}

const tasks = { detectVoice, transcribeUtterance, labelSpeakers };
export type Tasks = typeof tasks;

// Piscina requires a default export. `RunTask` checks that `input` suits `name`.
export default function dispatchTask({ name, input }: { name: keyof Tasks; input: never }) {
  return tasks[name](input);
}
