import {
  createId,
  type Marker,
  MAX_MARKER_COUNT,
  MAX_MARKER_LENGTH,
  SECOND_MS,
  splitAtLength,
} from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';
import { createRecordingError } from './recordingErrors';

/** One call can be detected twice: when capture stops and when the capture file restarts. */
const INTERRUPTION_MERGE_WINDOW_MS = 2 * SECOND_MS;
/** Starts the ids of the markers that hold the notepad's line until it is submitted. */
const DRAFT_ID_PREFIX = 'draft-';

export const isDraftMarker = ({ id }: Marker) => id.startsWith(DRAFT_ID_PREFIX);

function getOtherMarkers(database: LocalDatabase, noteId: string, excludedId?: string): Marker[] {
  return (database.getTable('notes').get(noteId)?.markers ?? []).filter(({ id }) => id !== excludedId);
}

function insertMarkers(
  transaction: WriteTransaction,
  noteId: string,
  markers: readonly Marker[],
  addedMarkers: readonly Omit<Marker, 'id'>[],
  isDraft = false,
): void {
  if (markers.length + addedMarkers.length > MAX_MARKER_COUNT) {
    throw createRecordingError('too_many_markers', `Note ${noteId} already has ${markers.length} markers`);
  }
  const newMarkers = addedMarkers.map((marker, index) => ({
    ...marker,
    id: isDraft ? DRAFT_ID_PREFIX + index : createId(),
    atMs: Math.round(marker.atMs),
  }));
  transaction.update('notes', noteId, {
    markers: [...markers, ...newMarkers].sort((left, right) => left.atMs - right.atMs),
  });
}

/** Replaces the line's draft. A line of the notepad is a marker, or several when it exceeds a marker's length. */
export function saveTypedLine(
  database: LocalDatabase,
  noteId: string,
  { atMs, text }: Pick<Marker, 'atMs' | 'text'>,
  { isDraft = false } = {},
): Promise<void> {
  const parts = splitAtLength(text.trim(), MAX_MARKER_LENGTH).map((part) => ({
    kind: 'text' as const,
    atMs,
    text: part,
  }));
  return database.runTransaction((transaction) => {
    const markers = getOtherMarkers(database, noteId).filter((marker) => !isDraftMarker(marker));
    insertMarkers(transaction, noteId, markers, parts, isDraft);
  });
}

/** An edit replaces the marker `replacedId` under a new id, so that sync keeps both of two concurrent edits. */
export function addMarker(
  database: LocalDatabase,
  noteId: string,
  marker: Omit<Marker, 'id'>,
  replacedId?: string,
): Promise<void> {
  return database.runTransaction((transaction) =>
    insertMarkers(transaction, noteId, getOtherMarkers(database, noteId, replacedId), [marker]),
  );
}

export function removeMarker(database: LocalDatabase, noteId: string, markerId: string): Promise<void> {
  return database.runTransaction((transaction) =>
    transaction.update('notes', noteId, { markers: getOtherMarkers(database, noteId, markerId) }),
  );
}

export function addInterruptionMarker(database: LocalDatabase, noteId: string, atMs: number) {
  const isDuplicate = (marker: Marker) =>
    marker.kind === 'interruption' && Math.abs(marker.atMs - atMs) < INTERRUPTION_MERGE_WINDOW_MS;
  return database.runTransaction((transaction) => {
    const markers = getOtherMarkers(database, noteId);
    if (!markers.some(isDuplicate))
      insertMarkers(transaction, noteId, markers, [
        { kind: 'interruption', atMs, text: 'Recording interrupted' },
      ]);
  });
}
