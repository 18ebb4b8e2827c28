import { extractImages, extractText, getDocumentProxy } from 'unpdf';
import { ExtractionError, throwCorrupt } from './extractionError';
import { assertWithinLimit } from './limits';
import { loadRgbaImage, TextRecognizer } from './TextRecognizer';

/** A scan can carry a page number or a scanner app's watermark as real text. */
const MAX_SCANNED_PAGE_TEXT_LENGTH = 40;
const MIN_SCAN_WIDTH = 400;

type PdfDocument = Awaited<ReturnType<typeof getDocumentProxy>>;

function openDocument(content: Buffer): Promise<PdfDocument> {
  // At a higher `verbosity` PDF.js writes warnings to standard output.
  return getDocumentProxy(new Uint8Array(content), { verbosity: 0 }).catch((error: unknown) => {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw new ExtractionError('encrypted', 'The PDF requires a password');
    }
    return throwCorrupt(error);
  });
}

/** The text of each page, by OCR where a page has images instead of a text layer. */
export async function readPdf(content: Buffer): Promise<string[]> {
  const document = await openDocument(content);
  assertWithinLimit('pageCount', document.numPages);
  const { text: pages } = await extractText(document).catch(throwCorrupt);
  const sparsePages = [...pages.entries()].filter(
    ([, text]) => text.trim().length <= MAX_SCANNED_PAGE_TEXT_LENGTH,
  );
  if (sparsePages.length === 0) return pages;
  // A document that is a scan throughout is refused before any page is recognised.
  if (sparsePages.length === pages.length) assertWithinLimit('scannedPageCount', pages.length);

  const recognizer = new TextRecognizer();
  let scannedPageCount = 0;
  for (const [pageIndex, text] of sparsePages) {
    const images = await extractImages(document, pageIndex + 1).catch(throwCorrupt);
    const scans = images.filter(({ width }) => width >= MIN_SCAN_WIDTH);
    if (scans.length > 0) assertWithinLimit('scannedPageCount', ++scannedPageCount);
    const texts = [text];
    for (const scan of scans) texts.push(await recognizer.recognizeText(loadRgbaImage(scan)));
    pages[pageIndex] = texts.join('\n\n');
    await document.cleanup();
  }
  return pages;
}
