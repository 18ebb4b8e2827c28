import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useState } from 'react';
import {
  ErrorState,
  Header,
  LoadingState,
  MinorEmptyState,
  Screen,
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
import { StorageRow } from './StorageRow';
import { StorageSummary } from './StorageSummary';

export function StorageScreen({ navigation }: ScreenProps<'Storage'>) {
  const services = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const { data: usage, status, refetch } = useStorageUsage();
  const refreshUsage = () => void refetch();
  const [selectedItem, setSelectedItem] = useState<StorageItem | null>(null);

  const [removeAudio, isRemoving] = useAsyncAction(async (items: StorageItem[]) => {
    const subject = items.length === 1 ? `“${items[0]?.title}”` : `${items.length} notes`;
    const isConfirmed = await confirm({
      title: `Free up ${formatFileSize(sumAudioBytes(items))}?`,
      message: `The audio of ${subject} leaves this phone and stays in your account. It downloads again when you play it, which needs a connection.`,
      confirmLabel: 'Remove from this phone',
    });
    if (!isConfirmed) return;
    setSelectedItem(null);
    const noteIds = items.map((item) => item.id);
    if (noteIds.includes(services.player.store.getState().noteId ?? '')) services.player.stop();
    const freedBytes = await removeUploadedAudio(services, noteIds).finally(refreshUsage);
    showToast(`Freed ${formatFileSize(freedBytes)}`);
  });

  return (
    <Screen header={<Header title="Storage" onBack={navigation.goBack} />}>
      {status === 'pending' && <LoadingState label="Measuring…" />}
      {status === 'error' && <ErrorState message="Storage couldn't be measured." onRetry={refreshUsage} />}
      {status === 'success' && (
        <VirtualList
          data={usage.items}
          keyExtractor={(item) => item.id}
          renderItem={({ item }) => <StorageRow item={item} onPress={() => setSelectedItem(item)} />}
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
