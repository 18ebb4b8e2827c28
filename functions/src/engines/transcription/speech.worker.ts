/** The CPU-bound tasks. Each worker thread loads a model when its first task needs it. */
import { workerData } from 'node:worker_threads';
import { getEnclosingRange, shiftRange, sliceSamples } from './audio/samples';
import { loadMoonshineRecognizer } from './moonshine/recognizer';
import type { TranscriptionOptions } from './options';
import type { Recognition, RecognitionRequest, Recognizer } from './recognizer';
import { createFeatureExtractor } from './speakers/features';
import { labelSpeakers } from './speakers/labelSpeakers';
import { measureNoisePower } from './speakers/spectra';
import type { Phrase } from './spans/spanCheckpoint';
import { splitPhrases } from './spans/splitWords';
import { loadVoiceDetector } from './voice/silero';

export interface Utterance extends RecognitionRequest {
  /** Time of the first sample in the recording. */
  startMs: number;
}

const { speakerModelPath } = workerData as TranscriptionOptions;

let voiceDetector: ReturnType<typeof loadVoiceDetector> | undefined;
let builtInRecognizer: Recognizer | undefined;
let extractSpeakerFeatures: ReturnType<typeof createFeatureExtractor> | undefined;

async function detectVoice(samples: Float32Array): Promise<Float32Array> {
  voiceDetector ??= loadVoiceDetector();
  return (await voiceDetector)(samples);
}

function createPhrases({ samples, startMs, words, confidence }: Utterance & Recognition): Phrase[] {
  const extractFeatures = (extractSpeakerFeatures ??= createFeatureExtractor(speakerModelPath));
  const noisePower = measureNoisePower(samples);
  return splitPhrases(words).map((phraseWords) => ({
    words: phraseWords.map((word) => shiftRange(word, startMs)),
    confidence,
    ...extractFeatures(sliceSamples(samples, getEnclosingRange(phraseWords)), noisePower),
  }));
}

/** Recognises with the built-in model. */
async function transcribeUtterance(utterance: Utterance): Promise<Phrase[]> {
  builtInRecognizer ??= await loadMoonshineRecognizer();
  return createPhrases({ ...utterance, ...(await builtInRecognizer(utterance)) });
}

const tasks = {
  confirmReady: () => undefined,
  detectVoice,
  createPhrases,
  transcribeUtterance,
  labelSpeakers,
};
export type Tasks = typeof tasks;

// Piscina requires a default export. `RunTask` checks that `input` suits `name`.
export default function dispatchTask({ name, input }: { name: keyof Tasks; input: never }) {
  return tasks[name](input);
}
