import AudioLines from 'lucide-react-native/icons/audio-lines';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { ListRow, NotePreview, Text, Thumbnail } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { formatNoteDetails } from '../../notes';
import type { StorageItem } from '../../storageUsage';
import { formatFileSize } from '../../utils/format';

function getIcon({ kind, audioBytes }: StorageItem) {
  if (kind === 'product') return Package;
  return audioBytes === 0 ? Paperclip : AudioLines;
}

function describeBackup({ unsentBytes, totalBytes }: StorageItem): string {
  if (unsentBytes === 0) return 'Also in your account';
  return unsentBytes === totalBytes
    ? 'Only on this phone'
    : `${formatFileSize(unsentBytes)} only on this phone`;
}

export function StorageRow({ item, onPress }: { item: StorageItem; onPress: () => void }) {
  const note = useRecord('notes', item.kind === 'note' ? item.id : null);
  return (
    <ListRow
      title={item.title}
      subtitle={note && formatNoteDetails(note)}
      leading={<Thumbnail icon={getIcon(item)} shape="square" size={44} />}
      trailing={
        <Text variant="mono" color="textSecondary">
          {formatFileSize(item.totalBytes)}
        </Text>
      }
      onPress={onPress}
    >
      {note && <NotePreview note={note} />}
      <Text variant="caption" color="textTertiary">
        {item.isTrashed && 'In the trash · '}
        {describeBackup(item)}
      </Text>
    </ListRow>
  );
}
