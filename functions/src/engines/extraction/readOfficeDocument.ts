import type { OfficeContentNode } from 'officeparser';
import { ExtractionError, throwCorrupt } from './extractionError';
import { assertWithinLimit } from './limits';
import { normalizeRtfCharacters } from './normalizeRtfCharacters';

/** The container of both a legacy `.doc` and any password-protected Office file. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** A zip's directory follows its entries, so the last name is not that of a file embedded in another. */
function detectFileType(content: Buffer) {
  if (content.subarray(0, 8).includes('{\\rtf')) return 'rtf';
  const indexes = ['word/document', 'ppt/presentation.xml', 'xl/workbook.xml'].map((name) =>
    content.lastIndexOf(name),
  );
  return (['docx', 'pptx', 'xlsx'] as const)[indexes.indexOf(Math.max(...indexes))];
}

function getNodeText({ type, text = '', children = [], notes = [] }: OfficeContentNode): string {
  const isContainer = ['slide', 'sheet', 'table', 'row', 'note'].includes(type);
  const ownText = isContainer ? children.map(getNodeText).join(type === 'row' ? '\t' : '\n') : text;
  return [ownText, ...notes.map(getNodeText)].join('\n');
}

/** Each slide or worksheet is a page. */
export async function readOfficeDocument(content: Buffer): Promise<string[]> {
  if (content.toString('hex', 0, 4) === COMPOUND_FILE_SIGNATURE) {
    throw content.includes('EncryptedPackage', 0, 'utf16le')
      ? new ExtractionError('encrypted', 'The document requires a password')
      : new ExtractionError('unsupported', 'DOC has no reader; save the file as DOCX');
  }
  const fileType = detectFileType(content);
  if (fileType === 'docx') {
    const { default: mammoth } = await import('mammoth');
    return [(await mammoth.extractRawText({ buffer: content }).catch(throwCorrupt)).value];
  }
  const { parseOffice } = await import('officeparser');
  const source = fileType === 'rtf' ? normalizeRtfCharacters(content) : content;
  const texts = (await parseOffice(source, { fileType }).catch(throwCorrupt)).content.map(getNodeText);
  if (fileType === 'rtf') return [texts.join('\n')];
  assertWithinLimit('pageCount', texts.length);
  return texts;
}
