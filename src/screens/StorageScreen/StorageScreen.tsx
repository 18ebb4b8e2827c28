import AudioLines from 'lucide-react-native/icons/audio-lines';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Package from 'lucide-react-native/icons/package';
import Paperclip from 'lucide-react-native/icons/paperclip';
import pluralize from 'pluralize';
import { useState } from 'react';
import {
  ErrorState,
  Header,
  ListRow,
  LoadingState,
  MinorEmptyState,
  Screen,
  Text,
  Thumbnail,
  useAsyncAction,
  useConfirm,
  useToast,
  VirtualList,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { useStorageUsage } from '../../hooks/useStorageUsage';
import { removeUploadedAudio, sumAudioBytes, type StorageItem } from '../../storageUsage';
import type { ScreenProps } from '../../types';
import { formatFileSize } from '../../utils/format';
import { StorageItemSheet } from './StorageItemSheet';
import { StorageSummary } from './StorageSummary';

function describeItem({ kind, audioBytes, isAudioRemovable, isTrashed }: StorageItem) {
  if (kind === 'product') return { icon: Package, subtitle: 'Product files' };
  const prefix = isTrashed ? 'In the trash · ' : '';
  if (audioBytes === 0) return { icon: Paperclip, subtitle: `${prefix}Attachments` };
  return {
    icon: AudioLines,
    subtitle: prefix + (isAudioRemovable ? 'Also in your account' : 'Only on this phone'),
  };
}

export function StorageScreen({ navigation }: ScreenProps<'Storage'>) {
  const services = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { data: usage, status, refetch } = useStorageUsage();
  const refreshUsage = () => void refetch();
  const [selectedItem, setSelectedItem] = useState<StorageItem | null>(null);

  const [removeAudio, isRemoving] = useAsyncAction(async (items: StorageItem[]) => {
    const isConfirmed = await confirm({
      title: `Free up ${formatFileSize(sumAudioBytes(items))}?`,
      message: `The audio of ${pluralize('note', items.length, true)} leaves this phone and stays in your account. It downloads again when you play it, which needs a connection.`,
      confirmLabel: 'Remove from this phone',
    });
    if (!isConfirmed) return;
    setSelectedItem(null);
    const noteIds = items.map((item) => item.id);
    if (noteIds.includes(services.player.store.getState().noteId ?? '')) services.player.stop();
    const freedBytes = await removeUploadedAudio(services, noteIds).finally(refreshUsage);
    showToast(`Freed ${formatFileSize(freedBytes)}`);
  });

  function renderItem({ item }: { item: StorageItem }) {
    const { icon, subtitle } = describeItem(item);
    return (
      <ListRow
        title={item.title}
        subtitle={subtitle}
        leading={<Thumbnail icon={icon} shape="square" size={44} />}
        trailing={
          <Text variant="mono" color="textSecondary">
            {formatFileSize(item.totalBytes)}
          </Text>
        }
        onPress={() => setSelectedItem(item)}
      />
    );
  }

  return (
    <Screen header={<Header title="Storage" onBack={navigation.goBack} />}>
      {status === 'pending' && <LoadingState label="Measuring…" />}
      {status === 'error' && <ErrorState message="Storage couldn't be measured." onRetry={refreshUsage} />}
      {status === 'success' && (
        <VirtualList
          data={usage.items}
          keyExtractor={(item) => item.id}
          renderItem={renderItem}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={<StorageSummary usage={usage} busy={isRemoving} onRemoveAudio={removeAudio} />}
          ListEmptyComponent={
            <MinorEmptyState
              icon={HardDrive}
              message="Recordings and files kept on this phone will be listed here, largest first."
            />
          }
        />
      )}
      <StorageItemSheet
        item={selectedItem}
        onRemoveAudio={(item) => removeAudio([item])}
        onClose={() => setSelectedItem(null)}
      />
    </Screen>
  );
}
