import { type CaptureFormat, createNote, LOCAL_OWNER_ID } from '@cuemark/domain';
import { getMediaPath, isRecordLost, RECORDINGS_DIRECTORY } from '../storage';
import type { Clock, FileStore } from '../types';
import { logError } from '../utils/logError';
import { isAdtsStream } from './adtsCodec';
import {
  CODECS,
  getDraftCopyPath,
  getDraftDirectory,
  listChunks,
  RECORDING_DRAFTS,
  type RecordingDraft,
  type RecordingStorage,
} from './recordingDraft';

async function readDraftCopy(files: FileStore, id: string): Promise<RecordingDraft | undefined> {
  const path = getDraftCopyPath({ id });
  try {
    return (await files.getSize(path))
      ? (JSON.parse(await files.readText(path)) as RecordingDraft)
      : undefined;
  } catch (error) {
    logError(`Reading ${path}`, error);
    return undefined;
  }
}

/** The draft of chunks whose capture file is unknown. */
async function inferDraft(files: FileStore, id: string): Promise<RecordingDraft> {
  const chunks = await listChunks(files, { id });
  let format: CaptureFormat = 'wav';
  for (const { path } of chunks.slice(0, 2)) if (isAdtsStream(await files.readBytes(path))) format = 'adts';
  const segmentIndex = (chunks.at(-1)?.segmentIndex ?? 0) + 1;
  return { id, format, segmentIndex, capturePath: `${getDraftDirectory({ id })}/absent` };
}

/** An assembled file is later evidence of the format than any draft. */
async function findAssembledFormat(files: FileStore, id: string): Promise<CaptureFormat | null> {
  for (const [format, codec] of Object.entries(CODECS))
    if (await files.getSize(getMediaPath(id, codec))) return format as CaptureFormat;
  return null;
}

async function findNewestDraft({ database, files }: RecordingStorage, id: string): Promise<RecordingDraft> {
  const row = database.getLocalTable(RECORDING_DRAFTS).get(id);
  const copy = await readDraftCopy(files, id);
  const isCopyNewer = copy && copy.segmentIndex > (row?.segmentIndex ?? -1);
  const draft = (isCopyNewer ? copy : row) ?? (await inferDraft(files, id));
  return { ...draft, format: (await findAssembledFormat(files, id)) ?? draft.format };
}

/** The notes that are unfinished, or have a draft in the database or on disk. */
export async function listDraftIds({ database, files }: RecordingStorage): Promise<Set<string>> {
  const entries = await files.listDirectory(RECORDINGS_DIRECTORY);
  return new Set([
    ...database
      .getLocalTable(RECORDING_DRAFTS)
      .getAll()
      .map(({ id }) => id),
    ...database
      .getTable('notes')
      .findBy('status', 'recording')
      .filter(({ ownerId }) => ownerId === database.ownerId)
      .map(({ id }) => id),
    ...entries.filter(({ isDirectory }) => isDirectory).map(({ name }) => name),
  ]);
}

/**
 * Returns the newest version of a draft, and creates its note again if a damaged database lost that. Null for a
 * lost note that can have synced, which is left to the download.
 */
export async function restoreDraft(
  storage: RecordingStorage & { clock: Clock },
  id: string,
): Promise<RecordingDraft | null> {
  const { database, files, clock } = storage;
  const directory = getDraftDirectory({ id });
  const [lostEntry] = isRecordLost(database, id) ? await files.listDirectory(directory) : [];
  if (lostEntry && database.ownerId !== LOCAL_OWNER_ID && (await findAssembledFormat(files, id))) return null;
  const draft = await findNewestDraft(storage, id);
  const lostNote =
    lostEntry &&
    createNote({
      id,
      ownerId: database.ownerId,
      scenario: 'meeting',
      source: 'mic',
      status: 'recording',
      createdAt: (await files.getModifiedAt(`${directory}/${lostEntry.name}`)) ?? clock.now(),
      timeZone: clock.getTimeZone(),
    });
  await database.runTransaction((transaction) => {
    if (lostNote) transaction.create('notes', lostNote);
    transaction.setLocal(RECORDING_DRAFTS, draft);
  });
  return draft;
}
