import { createId } from '@cuemark/domain';
import { ZipReader } from '../archive';
import type { FileStore, PickedFile } from '../types';
import { decodeText } from '../utils/decodeText';
import { readCsv } from './readCsv';
import { readVcards } from './readVcards';
import { readXlsx } from './readXlsx';
import {
  assertWithinLimit,
  createTableError,
  MAX_TABLE_FILE_BYTES,
  type ProgressListener,
  type Table,
  TABLE_CACHE_DIRECTORY,
} from './table';

const ZIP_SIGNATURE = 'PK\x03\x04';
/** The first is the container of an Excel 97 workbook and of a workbook with a password. */
const UNSUPPORTED_SIGNATURES = ['\xd0\xcf\x11\xe0', '%PDF'];

async function readStoredTables(
  files: FileStore,
  path: string,
  onProgress?: ProgressListener,
): Promise<Table[]> {
  const signature = String.fromCharCode(...(await files.readBytes(path, { offset: 0, length: 4 })));
  if (signature === ZIP_SIGNATURE) return readXlsx(new ZipReader(files, path), onProgress);
  if (UNSUPPORTED_SIGNATURES.includes(signature))
    throw createTableError('table_unsupported', 'The file is a compound document or a PDF');
  const text = decodeText(await files.readBytes(path));
  if (/^\s*BEGIN:VCARD/i.test(text)) return [await readVcards(text.trim(), onProgress)];
  if (/^\s*<(?:[?!]|html|head|table)/i.test(text))
    throw createTableError('table_unsupported', 'The file is markup');
  return [{ name: '', rows: await readCsv(text, onProgress), isDelimited: true }];
}

/** Reads a CSV, XLSX or vCard file, identified by its content. Returns at least one table, and none that is blank. */
export async function readTables(
  files: FileStore,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<Table[]> {
  assertWithinLimit('sizeBytes', file.sizeBytes, MAX_TABLE_FILE_BYTES);
  const path = `${TABLE_CACHE_DIRECTORY}/${createId()}`;
  try {
    await files.copyFromUri(file.uri, path);
    // Some document providers report no size.
    assertWithinLimit('sizeBytes', (await files.getSize(path)) ?? 0, MAX_TABLE_FILE_BYTES);
    const tables = (await readStoredTables(files, path, onProgress)).filter(
      ({ rows, headings }) => rows.length > (headings ? 0 : 1),
    );
    if (tables.length === 0) throw createTableError('table_empty', 'No table has a row below its first');
    return tables;
  } finally {
    await files.removePath(path);
  }
}
