import { AppError, SECOND_MS } from '@cuemark/domain';
import { ZipHandler } from '@tokenizer/inflate';
import { fileTypeFromTokenizer } from 'file-type/core';
import { parseFromTokenizer } from 'music-metadata';
import { measureCafDurationMs, measureMp4FragmentsMs, measureWebmDurationMs } from './containerDurations';
import { createTokenizer } from './createTokenizer';
import { FILE_FORMATS, type FileFormat, splitFileName } from './fileFormats';
import { measureAdtsDurationMs, measureAmrDurationMs, measureMp3DurationMs } from './frameDurations';
import { createImportError } from './importErrors';
import type { StoredFile } from './storedFile';

const SAMPLE_SIZE_BYTES = 4096;
/** Binary data bytes and byte order marks, as the WHATWG MIME Sniffing standard defines them. */
const BINARY_BYTE_PATTERN = /[\x00-\x08\x0b\x0e-\x1a\x1c-\x1f]/;
const BYTE_ORDER_MARK_PATTERN = /^(\xfe\xff|\xff\xfe|\xef\xbb\xbf)/;
/** Formats whose first bytes can all be printable. */
const PRINTABLE_SIGNATURE_PATTERN = /^(\xef\xbb\xbf)?(%PDF-|\{\\rtf|#!AMR)/;
const WORD_DOCUMENT_ENTRY_PATTERN = /^word\/document\d*\.xml$/;
/** Extensions that music-metadata knows under another name. */
const PARSER_EXTENSIONS: Record<string, string> = { '3gp': 'm4a', aiff: 'aif', webm: 'mka' };

async function detectZipExtension(file: StoredFile): Promise<string> {
  const entries = await new ZipHandler(createTokenizer(file))
    .readCentralDirectory()
    .catch((cause: unknown) => {
      throw createImportError('import_unsupported', 'ZIP central directory is invalid', { cause });
    });
  return entries?.some(({ filename }) => WORD_DOCUMENT_ENTRY_PATTERN.test(filename ?? '')) ? 'docx' : 'zip';
}

async function detectExtension(file: StoredFile, fileName: string): Promise<string | undefined> {
  const namedExtension = splitFileName(fileName).extension;
  const sample = String.fromCharCode(
    ...(await file.files.readBytes(file.path, { offset: 0, length: SAMPLE_SIZE_BYTES })),
  );
  // Text is tested first because short signatures also begin ordinary words ("BMW", "GIFT").
  const isText = BYTE_ORDER_MARK_PATTERN.test(sample) || !BINARY_BYTE_PATTERN.test(sample);
  if (isText && !PRINTABLE_SIGNATURE_PATTERN.test(sample)) {
    return FILE_FORMATS.get(namedExtension)?.kind === 'text' ? namedExtension : 'txt';
  }
  if (sample.startsWith('caff')) return 'caf';
  // file-type inflates these with `DecompressionStream`, which Hermes and Expo lack.
  if (sample.startsWith('PK\x03\x04')) return detectZipExtension(file);
  if (sample.startsWith('\x1f\x8b')) return 'gz';
  const detectedType = await fileTypeFromTokenizer(createTokenizer(file));
  // Every pre-2007 Office format has the same container signature.
  return detectedType?.ext === 'cfb' && namedExtension === 'doc' ? 'doc' : detectedType?.ext;
}

async function measureDurationMs(file: StoredFile, { extension }: FileFormat): Promise<number> {
  if (extension === 'aac') return measureAdtsDurationMs(file);
  if (extension === 'amr') return measureAmrDurationMs(file);
  if (extension === 'caf') return measureCafDurationMs(file);
  if (extension === 'mp3') return measureMp3DurationMs(file);

  // A file name selects the parser: the library's MIME lookup fails under Metro's module interop.
  const tokenizer = createTokenizer(file, `audio.${PARSER_EXTENSIONS[extension] ?? extension}`);
  const { format } = await parseFromTokenizer(tokenizer, { duration: true, skipCovers: true });
  if (format.hasVideo) throw createImportError('import_video', `${extension} container has a video track`);
  if (!format.duration && extension === 'webm') return measureWebmDurationMs(file);
  const isSingleTrackMp4 = extension === 'm4a' && format.trackInfo.length === 1;
  return Math.max(
    (format.duration ?? 0) * SECOND_MS,
    isSingleTrackMp4 ? await measureMp4FragmentsMs(file) : 0,
  );
}

/** Identifies `file` by its content. `durationMs` is 0 for anything but audio. */
export async function inspectFile(
  file: StoredFile,
  fileName: string,
): Promise<FileFormat & { durationMs: number }> {
  const extension = await detectExtension(file, fileName);
  const format = FILE_FORMATS.get(extension ?? '');
  if (!format)
    throw createImportError('import_unsupported', `detected extension ${extension} is not supported`);
  if (format.kind !== 'audio') return { ...format, durationMs: 0 };

  try {
    const durationMs = Math.round(await measureDurationMs(file, format));
    if (!Number.isSafeInteger(durationMs) || durationMs <= 0)
      throw new RangeError(`durationMs is ${durationMs}`);
    return { ...format, durationMs };
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw createImportError('import_corrupt_audio', `${format.extension} file has no valid duration`, {
      cause,
    });
  }
}
