import { sumBy } from '@cuemark/domain/src/common/arithmetic';
import { applyGains, filterLevels, getQuantile, measureLevels } from './levels';
import { mixChannels } from './mixChannels';

/** A channel is active within this range of its loudest frames. */
const ACTIVE_RANGE_DB = 20;
/** The sum of both directions' attenuation: a stereo microphone has less, and two lapel microphones have more. */
const MIN_ISOLATION_DB = 28;
/** A channel that exceeds the predicted crosstalk by this much has a sound of its own. */
const CROSSTALK_MARGIN_DB = 9;
const MIN_CROSSTALK_CORRELATION = 0.4;
/** A few frames can agree by chance, so a correlation starts from this many uncorrelated ones. */
const PRIOR_FRAME_COUNT = 20;
/** In frames. A call's echo returns within this delay. */
const CROSSTALK_DELAYS = [0, 1, 2, 3, 4, 5, 6];
/** Covers the reverberation of crosstalk, and the weak sounds around a channel's own speech. */
const HOLD_MS = 300;

export interface SeparatedChannel {
  /** The index of the first decoded channel in it. Absent when all channels carry the same sound. */
  channel?: number;
  samples: Float32Array;
}

function listActiveFrames(levels: Float32Array): number[] {
  const minLevelDb = getQuantile(levels, 0.99) - ACTIVE_RANGE_DB;
  return [...levels.keys()].filter((frame) => levels[frame]! > minLevelDb);
}

/** The level of `target` relative to `source`, in the frames in which `source` is most likely to sound alone. */
function getCrosstalkGainDb(source: Float32Array, target: Float32Array, delay = 0): number {
  const differences = listActiveFrames(source).map((frame) => (target[frame + delay] ?? 0) - source[frame]!);
  return getQuantile(Float32Array.from(differences), 0.1);
}

/** The correlation of the two channels' level changes, while `source` is active. */
function correlateOnsets(source: Float32Array, target: Float32Array, delay: number): number {
  const frames = listActiveFrames(source).filter((frame) => frame > 0 && frame + delay < target.length);
  const getDirection = (levels: Float32Array, frame: number) =>
    Math.sign(levels[frame]! - levels[frame - 1]!);
  return (
    sumBy(frames, (frame) => getDirection(source, frame) * getDirection(target, frame + delay)) /
    (frames.length + PRIOR_FRAME_COUNT)
  );
}

/** The level that `source` causes in each frame of `target`, or null when `target` does not follow it. */
function predictCrosstalk(source: Float32Array, target: Float32Array): Float32Array | null {
  const correlations = CROSSTALK_DELAYS.map((delay) => correlateOnsets(source, target, delay));
  const maxCorrelation = Math.max(...correlations);
  if (maxCorrelation < MIN_CROSSTALK_CORRELATION) return null;
  const gainDb = getCrosstalkGainDb(source, target, correlations.indexOf(maxCorrelation));
  return filterLevels(source, HOLD_MS, Math.max).map((levelDb) => levelDb + gainDb);
}

/** Silences the frames that hold only another channel's sound: its echo, its leakage, or a mix that includes it. */
function removeCrosstalk(
  samples: Float32Array,
  levels: Float32Array,
  otherLevels: Float32Array[],
): Float32Array {
  const predictions = otherLevels.flatMap((source) => predictCrosstalk(source, levels) ?? []);
  if (predictions.length === 0) return samples;
  const noiseDb = getQuantile(levels, 0.05);
  const excessesDb = levels.map(
    (levelDb, frame) => levelDb - Math.max(noiseDb, ...predictions.map((prediction) => prediction[frame]!)),
  );
  return applyGains(
    samples,
    filterLevels(excessesDb, HOLD_MS, Math.max).map((excessDb) => Number(excessDb > CROSSTALK_MARGIN_DB)),
  );
}

/** Mixes the channels that carry the same sound, and keeps apart those that carry different speakers. */
export function separateChannels(channels: Float32Array[]): SeparatedChannel[] {
  if (channels.length === 1) return [{ samples: channels[0]! }];
  const levels = channels.map(measureLevels);
  const areIsolated = (left: number, right: number) =>
    getCrosstalkGainDb(levels[left]!, levels[right]!) + getCrosstalkGainDb(levels[right]!, levels[left]!) <
    -MIN_ISOLATION_DB;
  const groups: number[][] = [];
  for (const channel of channels.keys()) {
    const group = groups.find((members) => members.every((member) => !areIsolated(member, channel)));
    if (group) group.push(channel);
    else groups.push([channel]);
  }
  const mixes = groups.map((members) => mixChannels(members.map((member) => channels[member]!)));
  if (mixes.length === 1) return [{ samples: mixes[0]! }];
  const mixLevels = mixes.map(measureLevels);
  return mixes.map((samples, index) => ({
    channel: groups[index]![0],
    samples: removeCrosstalk(samples, mixLevels[index]!, mixLevels.toSpliced(index, 1)),
  }));
}
