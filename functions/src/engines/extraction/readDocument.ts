import type { AttachmentKind } from '@cuemark/domain';
import { assertWithinLimit } from './limits';
import { readImage } from './readImage';
import { readOfficeDocument } from './readOfficeDocument';
import { readPdf } from './readPdf';
import { readPlainText } from './readPlainText';

const READERS: Record<AttachmentKind, (content: Buffer) => Promise<string[]>> = {
  pdf: readPdf,
  image: async (content) => [await readImage(content)],
  doc: readOfficeDocument,
  text: async (content) => [await readPlainText(content)],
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
