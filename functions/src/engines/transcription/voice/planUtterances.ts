import { getDurationMs, type TimeRange } from '../audio/samples';

export const VOICE_FRAME_MS = 32;
/** The detector scales each sequence of this many frames to one level. */
export const SEQUENCE_FRAME_COUNT = 320;
export const UTTERANCE_PADDING_MS = 384;

const ONSET_PROBABILITY = 0.5;
const CONTINUATION_PROBABILITY = 0.25;
const MIN_SPEECH_MS = 160;
const MAX_PAUSE_MS = 1500;
const MIN_PART_MS = 2000;
const SPLIT_RADIUS_FRAMES = 8;

/** Runs of frames above the continuation threshold that reach the onset threshold. */
function findSpeechRegions(probabilities: Float32Array): TimeRange[] {
  const regions: TimeRange[] = [];
  let startFrame = 0;
  let peakProbability = 0;
  for (let frame = 0; frame <= probabilities.length; frame++) {
    const probability = probabilities[frame] ?? 0;
    if (probability >= CONTINUATION_PROBABILITY) {
      peakProbability = Math.max(peakProbability, probability);
      continue;
    }
    const region = { startMs: startFrame * VOICE_FRAME_MS, endMs: frame * VOICE_FRAME_MS };
    if (peakProbability >= ONSET_PROBABILITY && getDurationMs(region) >= MIN_SPEECH_MS) regions.push(region);
    startFrame = frame + 1;
    peakProbability = 0;
  }
  return regions;
}

function joinNearbyRegions(regions: TimeRange[]): TimeRange[] {
  const groups: TimeRange[] = [];
  for (const region of regions) {
    const group = groups.at(-1);
    if (group && region.startMs - group.endMs <= MAX_PAUSE_MS) group.endMs = region.endMs;
    else groups.push({ ...region });
  }
  return groups;
}

/** Splits recursively where the triangle-weighted speech probability is lowest: the middle of the longest pause. */
function splitAtPauses(range: TimeRange, probabilities: Float32Array, maxDurationMs: number): TimeRange[] {
  if (getDurationMs(range) <= maxDurationMs) return [range];
  let splitMs = range.startMs;
  let lowestCost = Infinity;
  for (
    let frame = Math.ceil((range.startMs + MIN_PART_MS) / VOICE_FRAME_MS);
    frame * VOICE_FRAME_MS <= range.endMs - MIN_PART_MS;
    frame++
  ) {
    let cost = 0;
    for (let offset = -SPLIT_RADIUS_FRAMES; offset <= SPLIT_RADIUS_FRAMES; offset++) {
      cost += probabilities[frame + offset]! * (SPLIT_RADIUS_FRAMES + 1 - Math.abs(offset));
    }
    if (cost < lowestCost) {
      lowestCost = cost;
      splitMs = frame * VOICE_FRAME_MS;
    }
  }
  return [
    ...splitAtPauses({ startMs: range.startMs, endMs: splitMs }, probabilities, maxDurationMs),
    ...splitAtPauses({ startMs: splitMs, endMs: range.endMs }, probabilities, maxDurationMs),
  ];
}

/** The start of the last utterance, if speech after `probabilities` could still continue it. */
export function findOpenUtteranceStartMs(probabilities: Float32Array): number | null {
  const speech = joinNearbyRegions(findSpeechRegions(probabilities)).at(-1);
  return speech && probabilities.length * VOICE_FRAME_MS - speech.endMs <= MAX_PAUSE_MS
    ? speech.startMs - UTTERANCE_PADDING_MS
    : null;
}

/** Cuts speech into ordered, disjoint ranges of at most `maxDurationMs`. */
export function planUtterances(probabilities: Float32Array, maxDurationMs: number): TimeRange[] {
  return joinNearbyRegions(findSpeechRegions(probabilities))
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(0, startMs - UTTERANCE_PADDING_MS),
      endMs: Math.min(probabilities.length * VOICE_FRAME_MS, endMs + UTTERANCE_PADDING_MS),
    }))
    .flatMap((range) => splitAtPauses(range, probabilities, maxDurationMs));
}
