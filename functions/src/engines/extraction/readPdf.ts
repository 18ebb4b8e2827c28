import { createRequire } from 'node:module';
import path from 'node:path';
import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { ExtractionError, throwCorrupt } from './extractionError';
import { assertWithinLimit } from './limits';
import { loadRgbaImage, MAX_EDGE_LENGTH, TextRecognizer } from './TextRecognizer';

/** A scan can carry a page number or a scanner app's watermark as real text. */
const MAX_SCANNED_PAGE_TEXT_LENGTH = 40;

/** PDF.js declares its Node canvas factory as a plain `Object`. */
interface CanvasFactory {
  create(width: number, height: number): { canvas: { data(): Buffer } };
}

/** The legacy build is the one that supports Node. */
const loadPdfJs = () => import('pdfjs-dist/legacy/build/pdf.mjs');

async function openDocument(content: Buffer): Promise<PDFDocumentProxy> {
  const { getDocument } = await loadPdfJs();
  const packageDirectory = path.dirname(createRequire(__filename).resolve('pdfjs-dist/package.json'));
  return getDocument({
    data: new Uint8Array(content),
    cMapUrl: `${packageDirectory}/cmaps/`,
    standardFontDataUrl: `${packageDirectory}/standard_fonts/`,
    wasmUrl: `${packageDirectory}/wasm/`,
    isEvalSupported: false,
    verbosity: 0,
  }).promise.catch((error: unknown) => {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw new ExtractionError('encrypted', 'The PDF requires a password');
    }
    return throwCorrupt(error);
  });
}

async function readTextLayer(
  page: PDFPageProxy,
): Promise<{ page: PDFPageProxy; text: string; isScan: boolean }> {
  const { items } = await page.getTextContent();
  const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
  if (text.trim().length > MAX_SCANNED_PAGE_TEXT_LENGTH) return { page, text, isScan: false };
  const { OPS } = await loadPdfJs();
  const imageOperators = [OPS.paintImageXObject, OPS.paintImageMaskXObject, OPS.paintInlineImageXObject];
  const isScan = (await page.getOperatorList()).fnArray.some((operator) => imageOperators.includes(operator));
  page.cleanup();
  return { page, text, isScan };
}

async function renderPage(document: PDFDocumentProxy, page: PDFPageProxy) {
  const size = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({ scale: MAX_EDGE_LENGTH / Math.max(size.width, size.height) });
  const width = Math.ceil(viewport.width);
  const height = Math.ceil(viewport.height);
  const { canvas } = (document.canvasFactory as CanvasFactory).create(width, height);
  await page.render({ canvas, viewport }).promise;
  page.cleanup();
  // Copied, because `data()` points at native memory that is freed when the canvas is collected.
  return loadRgbaImage({ data: Buffer.from(canvas.data()), width, height });
}

/** The text of each page, by OCR where a page has images instead of a text layer. */
export async function readPdf(content: Buffer): Promise<string[]> {
  const document = await openDocument(content);
  assertWithinLimit('pageCount', document.numPages);
  const layers = [];
  let scannedPageCount = 0;
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const layer = await document.getPage(pageNumber).then(readTextLayer).catch(throwCorrupt);
    if (layer.isScan) assertWithinLimit('scannedPageCount', ++scannedPageCount);
    layers.push(layer);
  }

  const recognizer = new TextRecognizer();
  const pages: string[] = [];
  for (const { page, text, isScan } of layers) {
    const recognizedText = isScan ? await recognizer.recognizeText(await renderPage(document, page)) : '';
    pages.push(recognizedText.length > text.length ? recognizedText : text);
  }
  return pages;
}
