import type { TranscriptSegment } from '@cuemark/domain';
import pLimit from 'p-limit';
import { decodeSamples, measureAudioDurationMs } from './audio/decodeAudio';
import type { AudioSource } from './audio/ffmpeg';
import { SAMPLES_PER_MS, sliceSamples } from './audio/samples';
import type { TranscriptionOptions } from './options';
import { readModelDirectory } from './sherpa/modelDirectory';
import { buildSegments } from './spans/buildSegments';
import { selectSpeech } from './spans/selectSpeech';
import { joinSpans } from './spans/joinSpans';
import { planSpans, SPAN_OVERLAP_MS } from './spans/planSpans';
import type { Span, SpanCheckpoint } from './spans/spanCheckpoint';
import { TranscriptionError } from './transcriptionError';
import { planUtterances, VOICE_FRAME_MS } from './voice/planUtterances';
import { createTaskRunner } from './workerPool';

const BUILT_IN_LANGUAGES = ['en'];
const VOICE_TASK_MS = 2560 * VOICE_FRAME_MS;
/** One span is decoded by ffmpeg while another occupies the workers; more would only hold memory. */
const MAX_CONCURRENT_SPAN_COUNT = 2;

interface LanguageOption {
  /** ISO 639-1 code of the spoken language; omitted, a multilingual model detects it. */
  language?: string | null;
}

interface SpeakerOption {
  /** The user's hint; omitted, the count is estimated. */
  speakerCount?: number | null;
}

export type TranscriptionEngine = ReturnType<typeof createTranscriptionEngine>;

export function createTranscriptionEngine(options: TranscriptionOptions) {
  const runTask = createTaskRunner(options);
  const limitSpans = pLimit(MAX_CONCURRENT_SPAN_COUNT);

  /** ISO 639-1 codes. Loads no model. */
  async function listLanguages(): Promise<string[]> {
    return options.speechModelDirectory
      ? (await readModelDirectory(options.speechModelDirectory)).languages
      : BUILT_IN_LANGUAGES;
  }

  /** A recording longer than `maxDurationMs` is decoded, and reported, only to just past that limit. */
  async function probeAudio(source: AudioSource, { maxDurationMs }: { maxDurationMs?: number } = {}) {
    return { durationMs: await measureAudioDurationMs(options.ffmpegPath, source, maxDurationMs) };
  }

  async function findUtterances(samples: Float32Array) {
    const blocks = await Promise.all(
      Array.from({ length: Math.ceil(samples.length / SAMPLES_PER_MS / VOICE_TASK_MS) }, (_, index) =>
        runTask(
          'detectVoice',
          sliceSamples(samples, { startMs: index * VOICE_TASK_MS, endMs: (index + 1) * VOICE_TASK_MS }),
        ),
      ),
    );
    return planUtterances(Float32Array.from(blocks.flatMap((probabilities) => [...probabilities])));
  }

  /** Deterministic: a repeated call gives an identical checkpoint. */
  async function transcribeSpan(
    source: AudioSource,
    span: Span,
    { language = null }: LanguageOption = {},
  ): Promise<SpanCheckpoint> {
    if (language !== null && !(await listLanguages()).includes(language)) {
      throw new TranscriptionError(
        'unsupported_language',
        `The speech model does not support language "${language}"`,
      );
    }
    return limitSpans(async () => {
      const range = {
        startMs: Math.max(0, span.startMs - SPAN_OVERLAP_MS),
        endMs: span.endMs + SPAN_OVERLAP_MS,
      };
      const samples = await decodeSamples(options.ffmpegPath, source, range);
      const phrases = await Promise.all(
        (await findUtterances(samples)).map((utterance) =>
          runTask('transcribeUtterance', {
            samples: sliceSamples(samples, utterance),
            startMs: range.startMs + utterance.startMs,
            language,
          }),
        ),
      );
      return {
        span,
        speakerFeatureKind: options.speakerModelPath ? 'embedding' : 'cepstra',
        phrases: phrases.flat(),
      } as const;
    });
  }

  /** Takes every span's checkpoint, in any order. Throws `no_speech` or `unsupported_language`. */
  async function mergeCheckpoints(
    checkpoints: SpanCheckpoint[],
    { speakerCount = null }: SpeakerOption = {},
  ): Promise<TranscriptSegment[]> {
    const phrases = selectSpeech(joinSpans(checkpoints));
    const featureKind = checkpoints[0]!.speakerFeatureKind;
    if (checkpoints.some(({ speakerFeatureKind }) => speakerFeatureKind !== featureKind)) {
      throw new Error(
        'The checkpoints differ in speakerFeatureKind: SPEAKER_MODEL_PATH changed during the job',
      );
    }
    const speakerIndexes = await runTask('labelSpeakers', { phrases, featureKind, speakerCount });
    return buildSegments(phrases, speakerIndexes, Math.max(...checkpoints.map(({ span }) => span.endMs)));
  }

  async function transcribeAudio(source: AudioSource, hints: LanguageOption & SpeakerOption = {}) {
    const { durationMs } = await probeAudio(source);
    const checkpoints = await Promise.all(
      planSpans(durationMs).map((span) => transcribeSpan(source, span, hints)),
    );
    return { durationMs, segments: await mergeCheckpoints(checkpoints, hints) };
  }

  return { listLanguages, probeAudio, transcribeSpan, mergeCheckpoints, transcribeAudio };
}
