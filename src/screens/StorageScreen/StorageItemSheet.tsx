import { useNavigation } from '@react-navigation/native';
import { BottomSheet, Button, SettingsGroup, SettingsItem, Stack } from '../../components';
import type { StorageItem } from '../../storageUsage';
import { formatFileSize } from '../../utils/format';

const ONLY_COPY_FOOTNOTE =
  'This phone holds the only copy of this recording. To free its space, delete the note and remove it from the trash.';

interface StorageItemSheetProps {
  item: StorageItem | null;
  onRemoveAudio: (item: StorageItem) => void;
  onClose: () => void;
}

export function StorageItemSheet({ item, onRemoveAudio, onClose }: StorageItemSheetProps) {
  const navigation = useNavigation();

  function openItem({ kind, id, isTrashed }: StorageItem) {
    onClose();
    if (isTrashed) navigation.navigate('Trash');
    else if (kind === 'note') navigation.navigate('NoteDetail', { noteId: id });
    else navigation.navigate('ProductDetail', { productId: id });
  }

  return (
    <BottomSheet visible={item !== null} title={item?.title ?? ''} onClose={onClose}>
      {item && (
        <>
          <SettingsGroup
            footnote={item.audioBytes > 0 && !item.isAudioRemovable ? ONLY_COPY_FOOTNOTE : undefined}
          >
            {item.audioBytes > 0 && (
              <SettingsItem title="Recording" value={formatFileSize(item.audioBytes)} />
            )}
            {item.attachmentBytes > 0 && (
              <SettingsItem title="Photos and documents" value={formatFileSize(item.attachmentBytes)} />
            )}
          </SettingsGroup>
          <Stack gap="sm">
            {item.isAudioRemovable && (
              <Button label="Remove audio from this phone" onPress={() => onRemoveAudio(item)} />
            )}
            <Button
              variant="outlined"
              label={`Open ${item.isTrashed ? 'trash' : item.kind}`}
              onPress={() => openItem(item)}
            />
          </Stack>
        </>
      )}
    </BottomSheet>
  );
}
