import { AppError, SECOND_MS } from '@cuemark/domain';
import { fileTypeFromTokenizer } from 'file-type/core';
import { parseFromTokenizer } from 'music-metadata';
import { ZipReader } from '../archive';
import {
  measureCafDurationMs,
  measureMp4FragmentsMs,
  measureWebmDurationMs,
  readAiffCompressionType,
} from './containerDurations';
import { createTokenizer } from './createTokenizer';
import { FILE_FORMATS, type FileFormat, splitFileName, VIDEO_FORMATS } from './fileFormats';
import { measureAdtsDurationMs, measureAmrDurationMs, measureMp3DurationMs } from './frameDurations';
import { createImportError } from './importErrors';
import type { StoredFile } from './storedFile';

const SAMPLE_SIZE_BYTES = 4096;
/** Binary data bytes and byte order marks, as the WHATWG MIME Sniffing standard defines them. */
const BINARY_BYTE_PATTERN = /[\x00-\x08\x0b\x0e-\x1a\x1c-\x1f]/;
const BYTE_ORDER_MARK_PATTERN = /^(\xfe\xff|\xff\xfe|\xef\xbb\xbf)/;
/** Formats whose first bytes can all be printable. */
const PRINTABLE_SIGNATURE_PATTERN = /^(\xef\xbb\xbf)?(%PDF-|\{\\rtf|#!AMR)/;
const OFFICE_ENTRY_PATTERNS = {
  docx: /^word\/document\d*\.xml$/,
  pptx: /^ppt\/presentation\.xml$/,
  xlsx: /^xl\/workbook\.xml$/,
};
/** The header of an IMA4 AIFF counts packets, which music-metadata takes for frames. */
const IMA4_PACKET_FRAME_COUNT = 64;
const DURATION_SCANNERS: Record<string, (file: StoredFile) => Promise<number>> = {
  aac: measureAdtsDurationMs,
  amr: measureAmrDurationMs,
  caf: measureCafDurationMs,
  mp3: measureMp3DurationMs,
};
/** Extensions that music-metadata knows under another name. */
const PARSER_EXTENSIONS: Record<string, string> = { '3gp': 'm4a', aiff: 'aif', webm: 'mka' };

async function detectZipExtension({ files, path }: StoredFile): Promise<string> {
  const entries = await new ZipReader(files, path).listEntries().catch((cause: unknown) => {
    throw createImportError('import_damaged', 'ZIP central directory is invalid', { cause });
  });
  const [extension = 'zip'] =
    Object.entries(OFFICE_ENTRY_PATTERNS).find(([, pattern]) =>
      entries.some(({ name }) => pattern.test(name)),
    ) ?? [];
  return extension;
}

/** Content without a signature is text, unless its name promises a format that has one. */
function resolveUnsignedExtension(namedExtension: string, isText: boolean): string | undefined {
  const namedKind = FILE_FORMATS.get(namedExtension)?.kind;
  if (namedKind === 'text') return namedExtension;
  // Word opens text under these names, so programs export it that way.
  if (!namedKind || (isText && ['doc', 'rtf'].includes(namedExtension))) return isText ? 'txt' : undefined;
  throw createImportError('import_damaged', `The content lacks the signature of extension ${namedExtension}`);
}

async function detectExtension(file: StoredFile, fileName: string): Promise<string | undefined> {
  const namedExtension = splitFileName(fileName).extension;
  const sample = String.fromCharCode(
    ...(await file.files.readBytes(file.path, { offset: 0, length: SAMPLE_SIZE_BYTES })),
  );
  // Text is tested first because short signatures also begin ordinary words ("BMW", "GIFT").
  const isText = BYTE_ORDER_MARK_PATTERN.test(sample) || !BINARY_BYTE_PATTERN.test(sample);
  if (isText && !PRINTABLE_SIGNATURE_PATTERN.test(sample))
    return resolveUnsignedExtension(namedExtension, true);
  if (sample.startsWith('caff')) return 'caf';
  // file-type inflates these with `DecompressionStream`, which Hermes and Expo lack.
  if (sample.startsWith('PK\x03\x04')) return detectZipExtension(file);
  if (sample.startsWith('\x1f\x8b')) return 'gz';
  const detectedType = await fileTypeFromTokenizer(createTokenizer(file));
  if (!detectedType) return resolveUnsignedExtension(namedExtension, false);
  if (detectedType.ext !== 'cfb') return detectedType.ext;
  // Every pre-2007 Office format, and every encrypted later one, has this container.
  if (namedExtension in OFFICE_ENTRY_PATTERNS)
    throw createImportError('import_protected', `${namedExtension} file is a compound file`);
  return namedExtension === 'doc' ? 'doc' : 'cfb';
}

async function measureAudioDurationMs(file: StoredFile, extension: string): Promise<number> {
  const scanDurationMs = DURATION_SCANNERS[extension];
  if (scanDurationMs) return scanDurationMs(file);

  // A file name selects the parser: the library's MIME lookup fails under Metro's module interop.
  const tokenizer = createTokenizer(file, `audio.${PARSER_EXTENSIONS[extension] ?? extension}`);
  const { duration = 0, trackInfo } = (
    await parseFromTokenizer(tokenizer, { duration: true, skipCovers: true })
  ).format;
  if (!duration && extension === 'webm') return measureWebmDurationMs(file);
  const isIma4 = extension === 'aiff' && (await readAiffCompressionType(file)) === 'ima4';
  const isSingleTrackMp4 = extension === 'm4a' && trackInfo.length === 1;
  return Math.max(
    duration * (isIma4 ? IMA4_PACKET_FRAME_COUNT : 1) * SECOND_MS,
    isSingleTrackMp4 ? await measureMp4FragmentsMs(file) : 0,
  );
}

/** Null for a file without a video track. music-metadata misreads QuickTime and fragmented videos. */
async function measureSoundtrackMs({ files, path }: StoredFile): Promise<number | null> {
  const input = (await import('./openDemuxer')).openDemuxer(files, path);
  try {
    if ((await input.getVideoTracks()).length === 0) return null;
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw createImportError('import_silent_video', 'The container has no audio track');
    return (await track.computeDuration()) * SECOND_MS;
  } finally {
    input.dispose();
  }
}

/** Identifies `file` by its content. `durationMs` is 0 for anything but audio. */
export async function inspectFile(
  file: StoredFile,
  fileName: string,
): Promise<FileFormat & { durationMs: number }> {
  const extension = (await detectExtension(file, fileName)) ?? '';
  const format = FILE_FORMATS.get(extension);
  if (!format)
    throw createImportError('import_unsupported', `detected extension "${extension}" is not supported`);
  if (format.kind !== 'audio') return { ...format, durationMs: 0 };

  try {
    const videoFormat = VIDEO_FORMATS.get(extension);
    const soundtrackMs = videoFormat ? await measureSoundtrackMs(file) : null;
    const durationMs = Math.round(soundtrackMs ?? (await measureAudioDurationMs(file, format.extension)));
    if (!Number.isSafeInteger(durationMs) || durationMs <= 0)
      throw new RangeError(`durationMs is ${durationMs}`);
    return { ...format, ...(soundtrackMs !== null && videoFormat), durationMs };
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw createImportError('import_damaged', `${format.extension} file has no valid duration`, { cause });
  }
}
