import AudioLines from 'lucide-react-native/icons/audio-lines';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { ListRow, NotePreview, Text, Thumbnail } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { formatNoteDetails } from '../../notes';
import type { StorageItem } from '../../storageUsage';
import { formatFileSize } from '../../utils/format';

function describeItem({ kind, audioBytes, isAudioRemovable, isTrashed }: StorageItem) {
  if (kind === 'product') return { icon: Package, status: 'Product files' };
  const prefix = isTrashed ? 'In the trash · ' : '';
  if (audioBytes === 0) return { icon: Paperclip, status: `${prefix}Attachments` };
  return {
    icon: AudioLines,
    status: prefix + (isAudioRemovable ? 'Also in your account' : 'Only on this phone'),
  };
}

export function StorageRow({ item, onPress }: { item: StorageItem; onPress: () => void }) {
  const note = useRecord('notes', item.kind === 'note' ? item.id : null);
  const { icon, status } = describeItem(item);
  return (
    <ListRow
      title={item.title}
      subtitle={note && formatNoteDetails(note)}
      leading={<Thumbnail icon={icon} shape="square" size={44} />}
      trailing={
        <Text variant="mono" color="textSecondary">
          {formatFileSize(item.totalBytes)}
        </Text>
      }
      onPress={onPress}
    >
      {note && <NotePreview note={note} />}
      <Text variant="caption" color="textTertiary">
        {status}
      </Text>
    </ListRow>
  );
}
