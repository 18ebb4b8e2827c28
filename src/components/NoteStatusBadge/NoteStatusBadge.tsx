import type { Note, NoteStatus } from '@cuemark/domain';
import { useNoteStatus } from '../../hooks/useNoteStatus';
import type { Tone } from '../../theme';
import { Badge } from '../Badge';

const BADGES: Record<NoteStatus, { label: string; tone: Tone }> = {
  recording: { label: 'Recording', tone: 'error' },
  local: { label: 'Local', tone: 'neutral' },
  queued: { label: 'Queued', tone: 'warning' },
  uploading: { label: 'Uploading', tone: 'accent' },
  processing: { label: 'Processing', tone: 'accent' },
  processed: { label: 'Processed', tone: 'success' },
  failed: { label: 'Failed', tone: 'error' },
};

export function NoteStatusBadge({ note }: { note: Note }) {
  return <Badge {...BADGES[useNoteStatus(note)]} />;
}
