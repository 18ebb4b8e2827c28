import type { MediaFile } from '@cuemark/domain';
import type { LocalDatabase, LocalTableDefinition } from './localDatabase';

/** Holds only the files of `getMediaPath`. One that no record names is adopted as a new note. */
export const MEDIA_DIRECTORY = 'media';
/** Holds a directory of chunks for each note whose audio is not assembled and verified yet. */
export const RECORDINGS_DIRECTORY = 'recordings';
/** Holds an empty file for each download of a teammate's file, which outlasts damage to the database. */
export const TEAMMATE_MARKERS_DIRECTORY = 'teammateMedia';

export const getTeammateMarkerPath = (recordId: string) => `${TEAMMATE_MARKERS_DIRECTORY}/${recordId}`;

/** Removed notes and attachments whose files may still exist. This tells a removed record from a lost one. */
export const PENDING_FILE_REMOVALS: LocalTableDefinition<{ id: string }> = { name: 'pendingFileRemovals' };

/** Notes whose audio this device has recorded, imported or received, until automatic processing has checked them. */
export const NEW_RECORDINGS: LocalTableDefinition<{ id: string }> = { name: 'newRecordings' };

/** Path of a note's audio or of an attachment, inside the account's directory. */
export function getMediaPath(recordId: string, { extension }: Pick<MediaFile, 'extension'>): string {
  return `${MEDIA_DIRECTORY}/${recordId}.${extension}`;
}

export function findMediaRecord(database: LocalDatabase, recordId: string) {
  return database.getTable('notes').get(recordId) ?? database.getTable('attachments').get(recordId);
}

/** Conclusive for a record whose files still exist after this call. */
export function isRecordLost(database: LocalDatabase, recordId: string): boolean {
  return !findMediaRecord(database, recordId) && !database.getLocalTable(PENDING_FILE_REMOVALS).get(recordId);
}
