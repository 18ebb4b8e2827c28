import { SAMPLE_RATE, SAMPLES_PER_MS } from '../audio/samples';
import type { Recognizer, Word } from '../recognizer';
import type { SpeechModel } from './modelDirectory';
import type { SherpaOnnx, SherpaResult } from './sherpaOnnx';

/** Tokens have only start times, so a word's last token is assumed to last no longer than this. */
const MAX_TOKEN_MS = 320;

function createConfiguration({ encoder, decoder, joiner, tokens }: SpeechModel, language: string | null) {
  const modelFiles = joiner
    ? { transducer: { encoder, decoder, joiner }, modelType: 'nemo_transducer' }
    : { whisper: { encoder, decoder, language: language ?? '', task: 'transcribe' } };
  return {
    featConfig: { sampleRate: SAMPLE_RATE, featureDim: 80 },
    modelConfig: { ...modelFiles, tokens, numThreads: 1 },
  };
}

function groupTimedTokens({ tokens, timestamps }: SherpaResult, durationMs: number): Word[] {
  const words: Word[] = [];
  const startTimesMs = timestamps.map((seconds) => Math.min(durationMs, Math.round(seconds * 1000)));
  tokens.forEach((token, index) => {
    const startMs = startTimesMs[index]!;
    const endMs = Math.min(startTimesMs[index + 1] ?? durationMs, startMs + MAX_TOKEN_MS);
    const text = token.replace(/^[ ▁]/, '');
    const word = words.at(-1);
    if (word && text === token) Object.assign(word, { text: word.text + text, endMs });
    else words.push({ text, startMs, endMs });
  });
  return words.filter(({ text }) => text !== '');
}

function interpolateWords(text: string, durationMs: number): Word[] {
  const getTimeMs = (characterIndex: number) => Math.round((characterIndex / text.length) * durationMs);
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    startMs: getTimeMs(index),
    endMs: getTimeMs(index + word.length),
  }));
}

export function createSherpaRecognizer(sherpaOnnx: SherpaOnnx, model: SpeechModel): Recognizer {
  const recognizer = new sherpaOnnx.OfflineRecognizer(createConfiguration(model, null));
  return async (samples, language) => {
    if (!model.joiner) recognizer.setConfig(createConfiguration(model, language));
    const stream = recognizer.createStream();
    stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
    recognizer.decode(stream);
    const result = recognizer.getResult(stream);
    const durationMs = Math.floor(samples.length / SAMPLES_PER_MS);
    const hasTokenTimes = result.timestamps.length === result.tokens.length;
    return {
      words: hasTokenTimes
        ? groupTimedTokens(result, durationMs)
        : interpolateWords(result.text.trim(), durationMs),
      confidence: null,
    };
  };
}
