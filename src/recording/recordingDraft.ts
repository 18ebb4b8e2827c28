import type { CaptureFormat } from '@cuemark/domain';
import {
  type LocalDatabase,
  type LocalTableDefinition,
  RECORDINGS_DIRECTORY,
  type WriteTransaction,
} from '../storage';
import type { AudioCapture, FileStore } from '../types';
import { logError } from '../utils/logError';
import { adtsCodec } from './adtsCodec';
import type { AudioCodec } from './audioCodec';
import { wavCodec } from './wavCodec';

/** What recovery needs to finish a recording. Stored before capture starts, removed after all clean-up. */
export interface RecordingDraft {
  /** The note's id. */
  id: string;
  format: CaptureFormat;
  /** Earlier segments exist only as chunks. */
  segmentIndex: number;
  /** The current segment's file in `captureFiles`. */
  capturePath: string;
}

export const RECORDING_DRAFTS: LocalTableDefinition<RecordingDraft> = { name: 'recordingDrafts' };

export const CODECS: Record<CaptureFormat, AudioCodec> = { adts: adtsCodec, wav: wavCodec };

export interface RecordingStorage {
  database: LocalDatabase;
  files: FileStore;
  captureFiles: AudioCapture['files'];
}

interface ChunkFile {
  path: string;
  sizeBytes: number;
  segmentIndex: number;
  /** Offset of the chunk's first byte in its segment's audio payload. */
  payloadOffset: number;
}

type DraftKey = Pick<RecordingDraft, 'id'>;

export const getDraftDirectory = ({ id }: DraftKey) => `${RECORDINGS_DIRECTORY}/${id}`;
export const getDraftCopyPath = (draft: DraftKey) => `${getDraftDirectory(draft)}/draft.json`;

/** Also writes a copy beside the chunks, which leads to the capture file when the database is damaged. */
export async function storeDraft(
  { database, files }: RecordingStorage,
  draft: RecordingDraft,
  stageChanges?: (transaction: WriteTransaction) => void,
): Promise<void> {
  await database.runTransaction((transaction) => {
    stageChanges?.(transaction);
    transaction.setLocal(RECORDING_DRAFTS, draft);
  });
  await files
    .writeFile(getDraftCopyPath(draft), JSON.stringify(draft))
    .catch((error: unknown) => logError('Copying a draft', error));
}

export function getChunkPath(draft: RecordingDraft, payloadOffset: number): string {
  return `${getDraftDirectory(draft)}/${draft.segmentIndex}-${payloadOffset}.chunk`;
}

/** The chunks of every segment, in playback order. */
export async function listChunks(files: FileStore, draft: DraftKey): Promise<ChunkFile[]> {
  const directory = getDraftDirectory(draft);
  return (await files.listDirectory(directory))
    .flatMap(({ name, sizeBytes }) => {
      const match = /^(\d+)-(\d+)\.chunk$/.exec(name);
      if (!match) return [];
      const path = `${directory}/${name}`;
      return { path, sizeBytes, segmentIndex: Number(match[1]), payloadOffset: Number(match[2]) };
    })
    .sort(
      (left, right) => left.segmentIndex - right.segmentIndex || left.payloadOffset - right.payloadOffset,
    );
}
