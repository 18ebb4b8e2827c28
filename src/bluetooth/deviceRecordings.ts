import { deriveId, offsetMsSchema, timestampSchema } from '@cuemark/domain';
import { z } from 'zod';
import { concatBytes } from '../utils/concatBytes';
import { createBluetoothError, isFileError } from './bluetoothErrors';
import type { TransferFailure } from './deviceState';
import type { FileTransferClient } from './FileTransferClient';

const RECORDINGS_DIRECTORY = '/recordings';
const MAX_METADATA_SIZE_BYTES = 4096;
const MAX_DATE_MS = Date.UTC(9999, 0);
/** Excludes the `._NAME.json` files that macOS leaves on a mounted card. */
const METADATA_NAME_PATTERN = /^[^.].*\.json$/i;

const metadataSchema = z.object({
  fileName: z.string().regex(/^[^/]+$/),
  startedAt: z
    .union([z.number(), z.iso.datetime({ offset: true }).transform(Date.parse)])
    .pipe(timestampSchema.max(MAX_DATE_MS)),
  durationMs: offsetMsSchema,
  crc32: z
    .string()
    .regex(/^[0-9a-f]{8}$/i)
    .transform((digits) => parseInt(digits, 16)),
});

export interface DeviceRecording extends z.output<typeof metadataSchema> {
  /** Follows from the content, so that a file listed twice, or under two names, is one note. */
  noteId: string;
  path: string;
  metadataPath: string;
  /** Null when the audio file is missing. */
  sizeBytes: number | null;
}

export function parseMetadata(content: Uint8Array): z.output<typeof metadataSchema> {
  try {
    return metadataSchema.parse(JSON.parse(new TextDecoder().decode(content)));
  } catch (cause) {
    throw createBluetoothError(
      'device_metadata_invalid',
      'Metadata is not UTF-8 JSON of the documented schema',
      { cause },
    );
  }
}

/** Finished recordings, oldest first. Audio without a metadata file is still being recorded. */
export async function listRecordings(client: FileTransferClient) {
  const sizeByName = await client.listFiles(RECORDINGS_DIRECTORY);
  const recordings: DeviceRecording[] = [];
  const failures: TransferFailure[] = [];
  for (const [name, sizeBytes] of sizeByName) {
    if (!METADATA_NAME_PATTERN.test(name)) continue;
    const metadataPath = `${RECORDINGS_DIRECTORY}/${name}`;
    const chunks: Uint8Array[] = [];
    try {
      // An oversized file is not read, and so fails to parse.
      if (sizeBytes <= MAX_METADATA_SIZE_BYTES) {
        await client.readFile({ path: metadataPath, sizeBytes }, 0, (chunk) => chunks.push(chunk));
      }
      const metadata = parseMetadata(concatBytes(chunks));
      recordings.push({
        ...metadata,
        noteId: deriveId('deviceRecording', metadata.startedAt, metadata.durationMs, metadata.crc32),
        path: `${RECORDINGS_DIRECTORY}/${metadata.fileName}`,
        metadataPath,
        sizeBytes: sizeByName.get(metadata.fileName) ?? null,
      });
    } catch (error) {
      if (!isFileError(error)) throw error;
      failures.push({ fileName: name, error });
    }
  }
  return { recordings: recordings.sort((left, right) => left.startedAt - right.startedAt), failures };
}
