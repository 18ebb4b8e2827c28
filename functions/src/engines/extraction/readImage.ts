import sharp, { type Sharp } from 'sharp';
import { ExtractionError, throwCorrupt } from './extractionError';
import { assertWithinLimit } from './limits';
import { loadRgbaImage, TextRecognizer } from './TextRecognizer';

async function loadImage(content: Buffer): Promise<Sharp> {
  if (content.toString('latin1', 0, 2) === 'BM')
    throw new ExtractionError('unsupported', 'BMP has no decoder');
  const image = sharp(content, { limitInputPixels: false, failOn: 'error' });
  const { width, height, compression } = await image.metadata().catch(throwCorrupt);
  assertWithinLimit('pixelCount', width * height);
  if (compression !== 'hevc') return image;
  // The prebuilt libvips reads a HEIC header but has no HEVC decoder.
  const { default: decodeHeic } = await import('heic-decode');
  return loadRgbaImage(await decodeHeic({ buffer: content }).catch(throwCorrupt));
}

export async function readImage(content: Buffer): Promise<string> {
  return new TextRecognizer().recognizeText(await loadImage(content));
}
