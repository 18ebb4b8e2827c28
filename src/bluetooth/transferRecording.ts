import {
  createMediaError,
  createNote,
  deriveId,
  MAX_MEDIA_SIZE_BYTES,
  MAX_NAME_LENGTH,
  type MediaFile,
} from '@cuemark/domain';
import { FILE_FORMATS, splitFileName } from '../importing/fileFormats';
import { MIN_AVAILABLE_BYTES } from '../recording/recordingLimits';
import { getMediaPath, type LocalDatabase, type LocalTableDefinition, NEW_RECORDINGS } from '../storage';
import { computeFileCrc32 } from '../utils/computeFileCrc32';
import { truncateText } from '../utils/truncateText';
import { createBluetoothError } from './bluetoothErrors';
import type { DeviceRecording } from './deviceRecordings';
import { type DeviceDependencies, PAIRED_DEVICES, type PairedDevice } from './deviceState';
import type { FileTransferClient } from './FileTransferClient';

/** Outlives the note, so that a deleted note does not return from a device that refused to delete its file. */
const TRANSFERRED_RECORDINGS: LocalTableDefinition<{ id: string; sizeBytes: number }> = {
  name: 'transferredRecordings',
};

interface TransferContext extends Pick<DeviceDependencies, 'database' | 'files' | 'clock'> {
  client: FileTransferClient;
  device: PairedDevice;
}

function saveNote({ database, clock, device }: TransferContext, recording: DeviceRecording, file: MediaFile) {
  const note = createNote({
    id: recording.noteId,
    ownerId: database.ownerId,
    scenario: device.kind === 'card' ? 'meeting' : 'memo',
    source: device.kind,
    deviceName: truncateText(device.name, MAX_NAME_LENGTH),
    createdAt: recording.startedAt,
    updatedAt: clock.now(),
    timeZone: clock.getTimeZone(),
    durationMs: recording.durationMs,
    audio: { ...file, chunkCount: 1 },
  });
  return database.runTransaction((transaction) => {
    // The note can have synced from another phone that copied the same file.
    if (!database.getTable('notes').get(note.id)) {
      transaction.create('notes', note);
      transaction.setLocal(NEW_RECORDINGS, { id: note.id });
    }
    transaction.setLocal(TRANSFERRED_RECORDINGS, { id: note.id, sizeBytes: file.sizeBytes });
    if (database.getLocalTable(PAIRED_DEVICES).get(device.id)) {
      transaction.setLocal(PAIRED_DEVICES, { ...device, lastTransfer: { noteId: note.id, at: clock.now() } });
    }
  });
}

/** Holds a device's partial downloads. A peripheral id can contain characters that a path cannot. */
export function getTransferDirectory(deviceId: string): string {
  return `transfers/${deriveId(deviceId)}`;
}

export function isTransferred(database: LocalDatabase, recording: DeviceRecording): boolean {
  return database.getLocalTable(TRANSFERRED_RECORDINGS).get(recording.noteId) !== undefined;
}

/** Downloads from the offset that an earlier attempt reached, verifies the file on disk, and stores the note. */
export async function transferRecording(
  context: TransferContext,
  recording: DeviceRecording,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { client, files } = context;
  const { noteId, path, sizeBytes } = recording;
  const format = FILE_FORMATS.get(splitFileName(recording.fileName).extension);
  if (!sizeBytes) throw createBluetoothError('device_file_unreadable', `${path} is missing or empty`);
  if (format?.kind !== 'audio')
    throw createBluetoothError('device_format_unsupported', `${path} has no audio extension`);
  if (sizeBytes > MAX_MEDIA_SIZE_BYTES)
    throw createMediaError('file_too_large', `${path} has sizeBytes ${sizeBytes}`);

  const partialPath = `${getTransferDirectory(context.device.id)}/${noteId}-${sizeBytes}.part`;
  let offset = (await files.getSize(partialPath)) ?? 0;
  // The reserve keeps a transfer from ending or preventing a recording on the phone.
  if (sizeBytes - offset + MIN_AVAILABLE_BYTES > (await files.getAvailableBytes())) {
    throw createBluetoothError('device_storage_full', `${path} needs ${sizeBytes - offset} more bytes`);
  }
  onProgress(offset / sizeBytes);
  await client.readFile({ path, sizeBytes }, offset, async (chunk) => {
    await files.appendFile(partialPath, chunk);
    offset += chunk.length;
    onProgress(offset / sizeBytes);
  });

  const crc32 = await computeFileCrc32(files, partialPath, sizeBytes);
  if (crc32 !== recording.crc32) {
    await files.removePath(partialPath);
    const message = `${path} has crc32 ${crc32}, expected ${recording.crc32}`;
    throw createBluetoothError('device_checksum_mismatch', message);
  }
  const mediaPath = getMediaPath(noteId, format);
  await files.removePath(mediaPath);
  await files.moveFile(partialPath, mediaPath);
  await saveNote(context, recording, { extension: format.extension, mime: format.mime, sizeBytes });
}

/** Does nothing unless the recording is verified and stored. */
export async function deleteFromDevice({ client, database }: TransferContext, recording: DeviceRecording) {
  const transferred = database.getLocalTable(TRANSFERRED_RECORDINGS).get(recording.noteId);
  if (!transferred) return;
  // A different size means that the device reused the name for a new recording.
  if (recording.sizeBytes === transferred.sizeBytes && !(await client.deleteFile(recording.path))) return;
  await client.deleteFile(recording.metadataPath);
}
