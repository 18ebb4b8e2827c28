import { setImmediate as waitForImmediate } from 'node:timers/promises';
import type { Term, TranscriptSegment } from '@cuemark/domain';
import pLimit from 'p-limit';
import { decodeChannels, measureAudioDurationMs } from './audio/decodeAudio';
import type { AudioSource } from './audio/ffmpeg';
import { levelSpeech } from './audio/levelSpeech';
import { SAMPLES_PER_MS, shiftRange, sliceSamples } from './audio/samples';
import { separateChannels } from './audio/separateChannels';
import { createLiveAudioDecoder, type LiveAudio } from './live/decodeLiveAudio';
import { addLeftContext, findSpanEndFrame } from './live/liveSpans';
import type { TranscriptionOptions } from './options';
import type { SpeechModelKind } from './recognizer';
import { buildSegments } from './spans/buildSegments';
import { CONFIDENCE_LIMITS, selectSpeech } from './spans/selectSpeech';
import { joinSpans } from './spans/joinSpans';
import { limitCheckpointSize } from './speakers/limitCheckpointSize';
import { planSpans, SPAN_OVERLAP_MS } from './spans/planSpans';
import { removeDuplicatePhrases } from './spans/removeDuplicatePhrases';
import type { Span, SpanCheckpoint } from './spans/spanCheckpoint';
import { labelChannels } from './speakers/labelChannels';
import type { Utterance } from './speech.worker';
import { createSpeechModels, type SpeechModel } from './speechModels';
import { planUtterances, VOICE_FRAME_MS } from './voice/planUtterances';
import { createTaskRunner } from './workerPool';

/** The length that each model decodes best. Whisper's word times are interpolated, so its utterances stay short. */
const MAX_UTTERANCE_MS: Record<SpeechModelKind, number> = {
  moonshine: 10_000,
  transducer: 20_000,
  senseVoice: 20_000,
  whisper: 10_000,
};
const VOICE_TASK_MS = 2560 * VOICE_FRAME_MS;
/** One span is decoded by ffmpeg while another occupies the workers; more would only hold memory. */
const MAX_CONCURRENT_SPAN_COUNT = 2;

interface RecognitionOptions {
  /** ISO 639-1 code of the spoken language; omitted, a multilingual model detects it. */
  language?: string | null;
  vocabulary?: readonly Term[];
}

interface MergeOptions {
  /** The user's hint; omitted, the count is estimated. */
  speakerCount?: number | null;
  /** Receives the transcript as one speaker's, while a worker thread labels the speakers. */
  onUnlabelledSegments?: (segments: TranscriptSegment[]) => Promise<void>;
}

export type TranscriptionEngine = ReturnType<typeof createTranscriptionEngine>;

export function createTranscriptionEngine(options: TranscriptionOptions) {
  const runTask = createTaskRunner(options);
  const limitSpans = pLimit(MAX_CONCURRENT_SPAN_COUNT);
  const decodeLiveAudio = createLiveAudioDecoder(options.ffmpegPath);
  const { listLanguages, selectModel } = createSpeechModels(options.speechModels);

  /** A recording longer than `maxDurationMs` is decoded, and reported, only to just past that limit. */
  async function probeAudio(source: AudioSource, { maxDurationMs }: { maxDurationMs?: number } = {}) {
    return { durationMs: await measureAudioDurationMs(options.ffmpegPath, source, maxDurationMs) };
  }

  async function findUtterances(samples: Float32Array, { kind }: SpeechModel) {
    const blocks = await Promise.all(
      Array.from({ length: Math.ceil(samples.length / SAMPLES_PER_MS / VOICE_TASK_MS) }, (_, index) =>
        runTask(
          'detectVoice',
          sliceSamples(samples, { startMs: index * VOICE_TASK_MS, endMs: (index + 1) * VOICE_TASK_MS }),
        ),
      ),
    );
    return planUtterances(
      Float32Array.from(blocks.flatMap((probabilities) => [...probabilities])),
      MAX_UTTERANCE_MS[kind],
    );
  }

  async function transcribeUtterance({ recognizer }: SpeechModel, utterance: Utterance) {
    return recognizer
      ? runTask('createPhrases', { ...utterance, ...(await recognizer(utterance)) })
      : runTask('transcribeUtterance', utterance);
  }

  async function transcribeChannel(model: SpeechModel, { samples, startMs, ...request }: Utterance) {
    const phrases = await Promise.all(
      (await findUtterances(samples, model)).map((range) =>
        transcribeUtterance(model, {
          ...request,
          samples: sliceSamples(samples, range),
          startMs: startMs + range.startMs,
        }),
      ),
    );
    return phrases.flat();
  }

  /** Deterministic: a repeated call gives an identical checkpoint. */
  async function transcribeSpan(
    source: AudioSource,
    span: Span,
    { language = null, vocabulary }: RecognitionOptions = {},
  ): Promise<SpanCheckpoint> {
    const model = await selectModel(language);
    return limitSpans(async () => {
      const range = {
        startMs: Math.max(0, span.startMs - SPAN_OVERLAP_MS),
        endMs: span.endMs + SPAN_OVERLAP_MS,
      };
      const channels = separateChannels(await decodeChannels(options.ffmpegPath, source, range));
      const phrases = await Promise.all(
        channels.map(async ({ channel, samples }) => {
          const recording = { samples: levelSpeech(samples), startMs: range.startMs, language, vocabulary };
          return (await transcribeChannel(model, recording)).map((phrase) => ({ ...phrase, channel }));
        }),
      );
      return limitCheckpointSize({
        span,
        speechModelKind: model.kind,
        speakerFeatureKind: options.speakerModelPath ? 'embedding' : 'cepstra',
        phrases: phrases.flat(),
      });
    });
  }

  /**
   * `audio` must cover `addLeftContext(span)`. Unless it is final, the checkpoint's span ends in a pause near the end
   * of `span`, where the next one starts.
   */
  async function transcribeLiveSpan(
    audio: LiveAudio,
    span: Span,
    { language = null, vocabulary }: RecognitionOptions = {},
  ): Promise<SpanCheckpoint> {
    const model = await selectModel(language);
    const range = addLeftContext(span);
    const contextMs = span.startMs - range.startMs;
    const samples = levelSpeech(await decodeLiveAudio(audio, range));
    const probabilities = (await runTask('detectVoice', samples)).subarray(contextMs / VOICE_FRAME_MS);
    const endFrame = audio.isFinal ? probabilities.length : findSpanEndFrame(probabilities);
    const phrases = await Promise.all(
      planUtterances(probabilities.subarray(0, endFrame), MAX_UTTERANCE_MS[model.kind]).map((utterance) =>
        transcribeUtterance(model, {
          samples: sliceSamples(samples, shiftRange(utterance, contextMs)),
          startMs: span.startMs + utterance.startMs,
          language,
          vocabulary,
        }),
      ),
    );
    return {
      span: audio.isFinal ? span : { ...span, endMs: span.startMs + endFrame * VOICE_FRAME_MS },
      speechModelKind: model.kind,
      speakerFeatureKind: options.speakerModelPath ? 'embedding' : 'cepstra',
      phrases: phrases.flat(),
    };
  }

  /** Starts a worker thread unless one is idle, so that the next task need not wait for it. */
  const startWorker = () => runTask('confirmReady', undefined);

  /** Takes every span's checkpoint, in any order. Throws `no_speech` or `unsupported_language`. */
  async function mergeCheckpoints(
    checkpoints: SpanCheckpoint[],
    { speakerCount = null, onUnlabelledSegments }: MergeOptions = {},
  ): Promise<TranscriptSegment[]> {
    const { speechModelKind, speakerFeatureKind: featureKind } = checkpoints[0]!;
    if (
      checkpoints.some(
        (other) => other.speechModelKind !== speechModelKind || other.speakerFeatureKind !== featureKind,
      )
    ) {
      throw new Error(
        'The checkpoints differ in speechModelKind or speakerFeatureKind: a model changed during the job',
      );
    }
    const phrases = selectSpeech(removeDuplicatePhrases(joinSpans(checkpoints)), speechModelKind);
    const durationMs = Math.max(...checkpoints.map(({ span }) => span.endMs));
    const createSegments = (speakerIndexes: number[]) =>
      buildSegments(phrases, speakerIndexes, durationMs, CONFIDENCE_LIMITS[speechModelKind].segment);
    const [speakerIndexes] = await Promise.all([
      labelChannels({ phrases, featureKind, speakerCount }, (request) => runTask('labelSpeakers', request)),
      // The worker must have received its task before this thread blocks.
      waitForImmediate().then(() => onUnlabelledSegments?.(createSegments(phrases.map(() => 0)))),
    ]);
    return createSegments(speakerIndexes);
  }

  async function transcribeAudio(source: AudioSource, hints: RecognitionOptions & MergeOptions = {}) {
    const { durationMs } = await probeAudio(source);
    const checkpoints = await Promise.all(
      planSpans(durationMs).map((span) => transcribeSpan(source, span, hints)),
    );
    return { durationMs, segments: await mergeCheckpoints(checkpoints, hints) };
  }

  return {
    listLanguages,
    probeAudio,
    transcribeSpan,
    transcribeLiveSpan,
    startWorker,
    mergeCheckpoints,
    transcribeAudio,
  };
}
