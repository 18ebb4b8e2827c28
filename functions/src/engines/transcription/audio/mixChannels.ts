import { SAMPLES_PER_MS } from './samples';

/** Polarity is decided per block, because it can differ between the sources in one pair of channels. */
const BLOCK_LENGTH = 100 * SAMPLES_PER_MS;
/** A channel is inverted from this correlation until the correlation is positive. */
const INVERSION_CORRELATION = -0.8;

function getCorrelation(left: Float32Array, right: Float32Array): number {
  let product = 0;
  let leftEnergy = 0;
  let rightEnergy = 0;
  for (let index = 0; index < left.length; index++) {
    product += left[index]! * right[index]!;
    leftEnergy += left[index]! * left[index]!;
    rightEnergy += right[index]! * right[index]!;
  }
  return product / Math.sqrt(leftEnergy * rightEnergy) || 0;
}

/** The mean of the channels, each inverted where it would cancel the earlier ones. */
export function mixChannels(channels: Float32Array[]): Float32Array {
  if (channels.length === 1) return channels[0]!;
  const mix = new Float32Array(channels[0]!.length);
  for (const samples of channels) {
    let polarity = 1;
    for (let offset = 0; offset < mix.length; offset += BLOCK_LENGTH) {
      const block = samples.subarray(offset, offset + BLOCK_LENGTH);
      const mixedBlock = mix.subarray(offset, offset + BLOCK_LENGTH);
      polarity = getCorrelation(block, mixedBlock) < (polarity < 0 ? 0 : INVERSION_CORRELATION) ? -1 : 1;
      const gain = polarity / channels.length;
      for (let index = 0; index < block.length; index++) mixedBlock[index]! += gain * block[index]!;
    }
  }
  return mix;
}
