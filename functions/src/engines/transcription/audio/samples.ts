export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;

export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const getDurationMs = ({ startMs, endMs }: TimeRange) => endMs - startMs;

export const getMidpointMs = ({ startMs, endMs }: TimeRange) => (startMs + endMs) / 2;

export function shiftRange<Range extends TimeRange>(range: Range, offsetMs: number): Range {
  return { ...range, startMs: range.startMs + offsetMs, endMs: range.endMs + offsetMs };
}

export function sliceSamples(samples: Float32Array, { startMs, endMs }: TimeRange): Float32Array {
  return samples.slice(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

export function normalizeLevel(samples: Float32Array, targetRms: number, maxGain: number): Float32Array {
  let energy = 0;
  for (let index = 0; index < samples.length; index++) energy += samples[index]! ** 2;
  const gain = Math.min(maxGain, targetRms / Math.sqrt(energy / samples.length));
  const scaledSamples = new Float32Array(samples.length);
  for (let index = 0; index < samples.length; index++) scaledSamples[index] = samples[index]! * gain;
  return scaledSamples;
}

/** The range from the first to the last of `ranges`, which must be ordered and not empty. */
export function getEnclosingRange(ranges: TimeRange[]): TimeRange {
  return { startMs: ranges[0]!.startMs, endMs: ranges.at(-1)!.endMs };
}
