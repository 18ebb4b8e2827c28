import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import { PACKAGED_MODELS, readPackagedModel } from '../common/packagedModels';
import { throwCorrupt } from './extractionError';

/** About 240 dpi for an A4 page. */
export const MAX_EDGE_LENGTH = 2800;
/** Tesseract reads foliage and brickwork as lines of low confidence. */
const MIN_LINE_CONFIDENCE = 60;
const MIN_REJECTED_LENGTH_FOR_ROTATION = 20;
const ALTERNATIVE_ANGLES = [90, 270, 180];
const WORD_PATTERN = /[\p{L}\p{N}]{3}/u;

async function startWorker(): Promise<Worker> {
  const { filePath } = await readPackagedModel(PACKAGED_MODELS.tesseractEnglish);
  // Without `langPath` the library downloads its model, and without `cacheMethod` it writes a copy.
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    langPath: path.dirname(filePath),
    cacheMethod: 'none',
  });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.AUTO, debug_file: '/dev/null' });
  return worker;
}

export function loadRgbaImage({
  data,
  width,
  height,
}: {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** English OCR. Tesseract starts on first use and ends with the thread that started it. */
export class TextRecognizer {
  private worker: Promise<Worker> | undefined;

  /** Also tries the other orientations when most of what looks like text is unreadable. */
  async recognizeText(image: Sharp): Promise<string> {
    const png = await image
      .autoOrient()
      .flatten({ background: 'white' })
      .resize(MAX_EDGE_LENGTH, MAX_EDGE_LENGTH, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('b-w')
      .png({ compressionLevel: 1 })
      .toBuffer()
      .catch(throwCorrupt);
    let bestResult = await this.readParagraphs(png);
    const { rejectedLength } = bestResult;
    for (const angle of rejectedLength < MIN_REJECTED_LENGTH_FOR_ROTATION ? [] : ALTERNATIVE_ANGLES) {
      if (bestResult.text.length >= rejectedLength / 2) break;
      const result = await this.readParagraphs(await sharp(png).rotate(angle).toBuffer());
      if (result.text.length > bestResult.text.length) bestResult = result;
    }
    return bestResult.text;
  }

  private async readParagraphs(png: Buffer): Promise<{ text: string; rejectedLength: number }> {
    const worker = await (this.worker ??= startWorker());
    const { data } = await worker.recognize(png, { rotateAuto: true }, { blocks: true });
    const text = (data.blocks ?? [])
      .flatMap(({ paragraphs }) => paragraphs)
      .map(({ lines }) =>
        lines
          .filter(({ confidence }) => confidence >= MIN_LINE_CONFIDENCE)
          .map((line) => line.text.trim())
          .join('\n'),
      )
      .filter((paragraph) => WORD_PATTERN.test(paragraph))
      .join('\n\n');
    return { text, rejectedLength: data.text.trim().length - text.length };
  }
}
