import { ExtractionError } from './extractionError';

const MEBIBYTE = 1024 * 1024;

const INPUT_LIMITS = {
  sizeBytes: 50 * MEBIBYTE,
  pageCount: 1000,
  scannedPageCount: 30,
  pixelCount: 120_000_000,
  /** Leaves room in a Firestore document, which holds 1 MiB. */
  textSizeBytes: 700_000,
};

export const RESOURCE_LIMITS = { timeoutMs: 240_000, memoryBytes: 1280 * MEBIBYTE };

export function assertWithinLimit(name: keyof typeof INPUT_LIMITS, value: number): void {
  if (value > INPUT_LIMITS[name]) {
    throw new ExtractionError('too_large', `${name} ${value} exceeds the limit ${INPUT_LIMITS[name]}`);
  }
}
