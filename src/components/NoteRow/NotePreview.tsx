import type { Note } from '@cuemark/domain';
import { useRecord } from '../../hooks/useRecords';
import { useTranscript } from '../../hooks/useTranscript';
import { getBodyPreview } from '../../notes';
import { useIsLargeText } from '../../theme';
import { Text } from '../Text';

const PREVIEW_SEGMENT_COUNT = 3;

/** The note's client, and the start of its text, markers or transcript. Null when it has none of them. */
export function NotePreview({ note }: { note: Note }) {
  const isLargeText = useIsLargeText();
  const client = useRecord('clients', note.clientId);
  const { segments } = useTranscript(note);
  const content =
    getBodyPreview(note.body) ||
    note.markers.find(({ kind, text }) => kind === 'text' && text)?.text ||
    segments
      .slice(0, PREVIEW_SEGMENT_COUNT)
      .map(({ text }) => text)
      .join(' ');
  const preview = [client?.name, content].filter(Boolean).join(' · ');
  return preview ? (
    <Text variant="supporting" color="textTertiary" numberOfLines={isLargeText ? 2 : 1}>
      {preview}
    </Text>
  ) : null;
}
