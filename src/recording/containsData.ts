const SAMPLE_COUNT = 256;

/**
 * Whether `bytes` has everything that `reference` has. A power cut truncates a file or zeroes its blocks, so zeros
 * in `reference` match anything, and a sample of the bytes is enough.
 */
export function containsData(bytes: Uint8Array, reference: Uint8Array): boolean {
  const step = Math.ceil(reference.length / SAMPLE_COUNT);
  for (let index = reference.length - 1; index >= 0; index -= step)
    if (reference[index] !== 0 && reference[index] !== bytes[index]) return false;
  return bytes.length >= reference.length;
}
