import {
  defineErrors,
  type Marker,
  MAX_MARKER_COUNT,
  MAX_MARKER_LENGTH,
  type Note,
  type TranscriptSegment,
} from '@cuemark/domain';
import type { LocalDatabase, WriteTransaction } from '../storage';
import { truncateText } from '../utils/truncateText';

// A highlight is a marker that quotes a segment, so it is listed, searched and exported as markers are.
const ID_PREFIX = 'highlight-';

const createHighlightError = defineErrors({
  too_many_highlights: `A note can have ${MAX_MARKER_COUNT} markers and highlights. Remove one first.`,
});

export const isHighlight = ({ id }: Marker) => id.startsWith(ID_PREFIX);

export const isHighlighted = (markers: Note['markers'], segment: TranscriptSegment) =>
  markers.some(({ id }) => id === ID_PREFIX + segment.id);

/** Returns the note as staged. */
export function writeHighlight(
  transaction: WriteTransaction,
  note: Note,
  segment: TranscriptSegment,
  shouldHighlight: boolean,
): Note {
  const id = ID_PREFIX + segment.id;
  const markers = note.markers.filter((marker) => marker.id !== id);
  if (shouldHighlight)
    markers.push({
      id,
      kind: 'text',
      atMs: segment.startMs,
      text: truncateText(segment.text, MAX_MARKER_LENGTH),
    });
  if (markers.length > MAX_MARKER_COUNT)
    throw createHighlightError(
      'too_many_highlights',
      `noteId ${note.id} would have ${markers.length} markers`,
    );
  transaction.update('notes', note.id, { markers: markers.sort((left, right) => left.atMs - right.atMs) });
  return { ...note, markers };
}

export function toggleHighlight(
  database: LocalDatabase,
  noteId: string,
  segment: TranscriptSegment,
): Promise<void> {
  return database.runTransaction((transaction) => {
    const note = database.getTable('notes').get(noteId);
    if (note) writeHighlight(transaction, note, segment, !isHighlighted(note.markers, segment));
  });
}
