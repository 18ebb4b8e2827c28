import { SAMPLES_PER_MS } from './samples';

const LEVEL_FRAME_MS = 50;
export const LEVEL_FRAME_LENGTH = LEVEL_FRAME_MS * SAMPLES_PER_MS;
/** The quantisation noise of 16-bit samples: -100 dBFS. */
const MIN_POWER = 1e-10;

/** The power of each frame, in dBFS. */
export function measureLevels(samples: Float32Array): Float32Array {
  return Float32Array.from({ length: Math.ceil(samples.length / LEVEL_FRAME_LENGTH) }, (_, frameIndex) => {
    const frame = samples.subarray(frameIndex * LEVEL_FRAME_LENGTH, (frameIndex + 1) * LEVEL_FRAME_LENGTH);
    let energy = 0;
    for (let index = 0; index < frame.length; index++) energy += frame[index]! * frame[index]!;
    return 10 * Math.log10(MIN_POWER + energy / frame.length);
  });
}

/** NaN for no values. */
export function getQuantile(values: Float32Array, share: number): number {
  return values.toSorted()[Math.floor(share * (values.length - 1))] ?? NaN;
}

/** Applies `reduceWindow` to the frames within `radiusMs` of each frame. */
export function filterLevels(
  levels: Float32Array,
  radiusMs: number,
  reduceWindow: (...window: number[]) => number,
): Float32Array {
  const radius = Math.round(radiusMs / LEVEL_FRAME_MS);
  const values = Array.from(levels);
  return levels.map((_, index) =>
    reduceWindow(...values.slice(Math.max(0, index - radius), index + radius + 1)),
  );
}

/** Scales each frame by its gain, with linear ramps that lie inside the frame with the higher gain. */
export function applyGains(samples: Float32Array, gains: Float32Array): Float32Array {
  const scaledSamples = new Float32Array(samples.length);
  gains.forEach((gain, frameIndex) => {
    const startGain = Math.min(gain, gains[frameIndex - 1] ?? gain);
    const slope = (Math.min(gain, gains[frameIndex + 1] ?? gain) - startGain) / LEVEL_FRAME_LENGTH;
    const offset = frameIndex * LEVEL_FRAME_LENGTH;
    const length = Math.min(LEVEL_FRAME_LENGTH, samples.length - offset);
    for (let index = 0; index < length; index++)
      scaledSamples[offset + index] = samples[offset + index]! * (startGain + slope * index);
  });
  return scaledSamples;
}
