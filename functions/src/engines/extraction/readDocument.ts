import type { AttachmentKind } from '@cuemark/domain';
import { ExtractionError, throwCorrupt } from './extractionError';
import { assertWithinLimit } from './limits';
import { readImage } from './readImage';
import { readPdf } from './readPdf';

/** The container of both a legacy `.doc` and a password-protected `.docx`. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

async function readWordDocument(content: Buffer): Promise<string> {
  const isCompoundFile = content.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE;
  if (isCompoundFile && content.includes('EncryptedPackage', 0, 'utf16le')) {
    throw new ExtractionError('encrypted', 'The DOCX requires a password');
  }
  if (isCompoundFile || content.toString('latin1', 0, 5) === '{\\rtf') {
    throw new ExtractionError('unsupported', 'DOC and RTF have no reader; save the file as DOCX');
  }
  const { default: mammoth } = await import('mammoth');
  return (await mammoth.extractRawText({ buffer: content }).catch(throwCorrupt)).value;
}

function readPlainText(content: Buffer): string {
  const text = new TextDecoder().decode(content);
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new ExtractionError('unsupported', 'The file is not UTF-8 text; save it with the UTF-8 encoding');
  }
  return text;
}

const READERS: Record<AttachmentKind, (content: Buffer) => Promise<string[]>> = {
  pdf: readPdf,
  image: async (content) => [await readImage(content)],
  doc: async (content) => [await readWordDocument(content)],
  text: (content) => Promise.resolve([readPlainText(content)]),
};

export async function readDocument(content: Buffer, kind: AttachmentKind): Promise<string[]> {
  const pages = (await READERS[kind](content)).map((page) =>
    page
      .replace(/\r\n?/g, '\n')
      .replace(/\n{3,}/g, '\n\n')
      .trim(),
  );
  assertWithinLimit('textSizeBytes', Buffer.byteLength(pages.join('')));
  return pages;
}
