import type { Note, Scenario } from '@cuemark/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Handshake from 'lucide-react-native/icons/handshake';
import ImageIcon from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import Users from 'lucide-react-native/icons/users';
import { useRecordsBy } from '../../hooks/useRecords';
import { Thumbnail } from '../Thumbnail';
import type { IconComponent } from '../types';

const SCENARIO_ICONS: Record<Scenario, IconComponent> = {
  lecture: GraduationCap,
  meeting: Users,
  visit: Handshake,
  memo: Mic,
  imported: AudioLines,
};

interface NoteThumbnailProps {
  note: Note;
  shape?: 'tile' | 'square';
  size?: number;
}

export function NoteThumbnail({ note, ...thumbnailProps }: NoteThumbnailProps) {
  const [firstAttachment] = useRecordsBy('attachments', 'noteId', note.id);
  if (note.audio || note.status === 'recording') {
    return <Thumbnail {...thumbnailProps} icon={SCENARIO_ICONS[note.scenario]} tone="accent" />;
  }
  const fileIcon = firstAttachment?.kind === 'image' ? ImageIcon : FileText;
  return <Thumbnail {...thumbnailProps} icon={note.source === 'import' ? fileIcon : PenLine} />;
}
