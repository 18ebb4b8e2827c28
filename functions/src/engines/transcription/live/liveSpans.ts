import type { LiveLine } from '@cuemark/domain';
import { getDurationMs, type TimeRange } from '../audio/samples';
import { CONFIDENCE_LIMITS } from '../spans/selectSpeech';
import type { SpanCheckpoint } from '../spans/spanCheckpoint';
import { findOpenUtteranceStartMs, SEQUENCE_FRAME_COUNT, VOICE_FRAME_MS } from '../voice/planUtterances';
import { joinWords } from '../wordSpacing';

// Live spans do not overlap: each ends in a pause, and the audio after that starts the next one.

/** The most audio that waits for the next chunk. */
export const MAX_DEFERRED_MS = 4000;
const PAUSE_RADIUS_FRAMES = 8;
/** Added to the mean speech probability at `MAX_DEFERRED_MS`, so that the later of two pauses is chosen. */
const DEFERRAL_PENALTY = 0.15;
const MIN_CONTEXT_FRAME_COUNT = SEQUENCE_FRAME_COUNT / 2;

/**
 * `span` and the audio before it, which is levelled and searched for voice but not recognised. Without that, or with
 * a short last sequence, the gains follow a few seconds of audio: they amplify noise, and speech onsets are missed.
 */
export function addLeftContext(span: TimeRange): TimeRange {
  const frameCount = Math.floor(getDurationMs(span) / VOICE_FRAME_MS);
  const sequenceCount = Math.ceil((frameCount + MIN_CONTEXT_FRAME_COUNT) / SEQUENCE_FRAME_COUNT);
  const contextFrameCount = Math.min(
    sequenceCount * SEQUENCE_FRAME_COUNT - frameCount,
    Math.floor(span.startMs / VOICE_FRAME_MS),
  );
  return { startMs: span.startMs - contextFrameCount * VOICE_FRAME_MS, endMs: span.endMs };
}

/**
 * The frame index at which a span ends: before an unfinished utterance that can wait, because a fragment is
 * recognised worse than the whole, or else in the middle of the last distinct pause.
 */
export function findSpanEndFrame(probabilities: Float32Array): number {
  const maxDeferredFrameCount = MAX_DEFERRED_MS / VOICE_FRAME_MS - 1;
  const firstFrame = Math.max(PAUSE_RADIUS_FRAMES, probabilities.length - maxDeferredFrameCount);
  const openStartMs = findOpenUtteranceStartMs(probabilities);
  if (openStartMs !== null && openStartMs >= firstFrame * VOICE_FRAME_MS) return openStartMs / VOICE_FRAME_MS;
  let endFrame = probabilities.length;
  let lowestCost = Infinity;
  for (let frame = firstFrame; frame < probabilities.length - PAUSE_RADIUS_FRAMES; frame++) {
    let cost = (DEFERRAL_PENALTY * (probabilities.length - frame)) / maxDeferredFrameCount;
    for (let offset = -PAUSE_RADIUS_FRAMES; offset <= PAUSE_RADIUS_FRAMES; offset++) {
      const weight = (PAUSE_RADIUS_FRAMES + 1 - Math.abs(offset)) / (PAUSE_RADIUS_FRAMES + 1) ** 2;
      cost += probabilities[frame + offset]! * weight;
    }
    if (cost < lowestCost) {
      lowestCost = cost;
      endFrame = frame;
    }
  }
  return endFrame;
}

/** One line per checkpoint that has speech. */
export function createLiveLines(checkpoints: SpanCheckpoint[]): LiveLine[] {
  return checkpoints.flatMap(({ phrases, speechModelKind }) => {
    const words = phrases
      .filter(({ confidence }) => (confidence ?? 0) >= CONFIDENCE_LIMITS[speechModelKind].utterance)
      .flatMap((phrase) => phrase.words);
    return words[0] ? { startMs: words[0].startMs, text: joinWords(words) } : [];
  });
}

/** Makes the ordered `liveCheckpoints` one span, which precedes those of `laterCheckpoints`. */
export function prependLiveCheckpoints(
  liveCheckpoints: SpanCheckpoint[],
  laterCheckpoints: SpanCheckpoint[],
): SpanCheckpoint[] {
  const lastCheckpoint = liveCheckpoints.at(-1);
  if (!lastCheckpoint) return laterCheckpoints;
  return [
    {
      ...lastCheckpoint,
      span: { index: 0, startMs: 0, endMs: lastCheckpoint.span.endMs },
      phrases: liveCheckpoints.flatMap(({ phrases }) => phrases),
    },
    ...laterCheckpoints.map(({ span, ...content }) => ({
      ...content,
      span: { ...span, index: span.index + 1 },
    })),
  ];
}
