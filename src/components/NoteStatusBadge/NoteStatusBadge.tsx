import type { Note, NoteStatus } from '@cuemark/domain';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ComponentProps } from 'react';
import { useHasNoSpeech } from '../../hooks/useHasNoSpeech';
import { useNoteStatus } from '../../hooks/useNoteStatus';
import { Badge } from '../Badge';

const BADGES: Record<NoteStatus, ComponentProps<typeof Badge>> = {
  recording: { label: 'Recording', tone: 'error' },
  local: { label: 'Local', quiet: true },
  queued: { label: 'Queued', tone: 'warning' },
  uploading: { label: 'Uploading', tone: 'accent' },
  processing: { label: 'Processing', tone: 'accent' },
  processed: { label: 'Processed', icon: Sparkles, quiet: true },
  failed: { label: 'Failed', tone: 'error' },
};

export function NoteStatusBadge({ note }: { note: Note }) {
  const status = useNoteStatus(note);
  return useHasNoSpeech(note) ? <Badge quiet label="No speech" /> : <Badge {...BADGES[status]} />;
}
