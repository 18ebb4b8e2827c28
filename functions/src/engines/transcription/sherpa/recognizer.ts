import { availableParallelism } from 'node:os';
import { sumBy } from '@cuemark/domain';
import pLimit from 'p-limit';
import { SAMPLE_RATE, SAMPLES_PER_MS } from '../audio/samples';
import type { RecognitionRequest, Recognition, Recognizer } from '../recognizer';
import { repairSoundAlikes } from '../vocabulary/repairWords';
import { UTTERANCE_PADDING_MS } from '../voice/planUtterances';
import { alignWords } from './alignWords';
import type { SpeechModelFiles } from './modelFiles';
import { createWaveform, loadSherpaOnnx, type SherpaRecognizer } from './sherpaOnnx';

/** Shorter input can yield no feature frames, which fails inference. */
const MIN_INPUT_MS = 100;
/** libuv's default. More decodes than threads would delay every file read and DNS lookup behind them. */
const THREAD_POOL_SIZE = 4;

const limitDecodes = pLimit(Math.min(THREAD_POOL_SIZE, availableParallelism()));

function createModelConfiguration({ kind, graphs }: SpeechModelFiles, language: string | null) {
  switch (kind) {
    case 'transducer':
      return { transducer: graphs, modelType: 'nemo_transducer' };
    case 'senseVoice':
      return { senseVoice: { ...graphs, language: language ?? 'auto', useInverseTextNormalization: 1 } };
    case 'whisper':
      return { whisper: { ...graphs, task: 'transcribe' } };
  }
}

/** Loads the model on first use. One copy decodes on all cores, so call this in the main thread. */
export function createSherpaRecognizer(files: SpeechModelFiles): Recognizer {
  const recognizerByConfiguration = new Map<string, Promise<SherpaRecognizer>>();

  // SenseVoice is loaded once per language: `setConfig` would also reset its feature settings.
  function loadRecognizer(language: string | null): Promise<SherpaRecognizer> {
    const modelConfig = { ...createModelConfiguration(files, language), tokens: files.tokens, numThreads: 1 };
    const key = JSON.stringify(modelConfig);
    let recognizer = recognizerByConfiguration.get(key);
    if (!recognizer) {
      // A model's metadata overrides `featureDim`.
      const featConfig = { sampleRate: SAMPLE_RATE, featureDim: 80 };
      recognizer = loadSherpaOnnx().OfflineRecognizer.createAsync({ featConfig, modelConfig });
      recognizerByConfiguration.set(key, recognizer);
      recognizer.catch(() => recognizerByConfiguration.delete(key));
    }
    return recognizer;
  }

  async function decodeUtterance({ samples, language }: RecognitionRequest): Promise<Recognition> {
    const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
    if (durationMs < MIN_INPUT_MS) return { words: [], confidence: null };
    const recognizer = await loadRecognizer(language);
    const result = await limitDecodes(() => {
      const stream = recognizer.createStream();
      if (files.kind === 'whisper' && language) stream.setOption('language', language);
      stream.acceptWaveform(createWaveform(samples));
      return recognizer.decodeAsync(stream);
    });
    const logProbabilities = result.ys_log_probs;
    return {
      words: alignWords(result, durationMs),
      confidence:
        logProbabilities.length > 0 ? sumBy(logProbabilities, Number) / logProbabilities.length : null,
    };
  }

  async function decodeWithRetry(request: RecognitionRequest): Promise<Recognition> {
    const recognition = await decodeUtterance(request);
    if (recognition.words.length > 0 || files.kind !== 'transducer') return recognition;
    // Trailing silence can make Parakeet return nothing for a short utterance.
    const samples = request.samples.subarray(0, -UTTERANCE_PADDING_MS * SAMPLES_PER_MS);
    return decodeUtterance({ ...request, samples });
  }

  return async ({ vocabulary = [], ...request }) => {
    const recognition = await decodeWithRetry(request);
    if (vocabulary.length === 0) return recognition;
    return { ...recognition, words: repairSoundAlikes(recognition.words, vocabulary, request.language) };
  };
}
