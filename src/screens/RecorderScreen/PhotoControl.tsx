import type { Note } from '@cuemark/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActionSheet, Button, useAsyncAction, useFilePicker } from '../../components';
import { useServices } from '../../hooks/useServices';
import { pickAttachments } from '../../importing';
import type { PickedFile } from '../../types';
import { formatOffset } from '../../utils/format';

export function PhotoControl({ note }: { note: Note }) {
  const services = useServices();
  const { capturePhoto, pickPhotos } = useFilePicker();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [atMs, setAtMs] = useState(0);
  const [addPhotos] = useAsyncAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    const scope = { userId: note.ownerId, orgId: note.orgId };
    await pickAttachments(services, { noteId: note.id, scope, atMs }, pickFiles);
  });

  function openSheet() {
    setAtMs(services.recorder.store.getState().positionMs);
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button icon={Camera} label="Add photo" variant="tinted" size="small" onPress={openSheet} />
      <ActionSheet
        visible={isSheetVisible}
        title={`Photo at ${formatOffset(atMs)}`}
        onClose={() => setIsSheetVisible(false)}
        actions={[
          { label: 'Take photo', icon: Camera, onPress: () => addPhotos(capturePhoto) },
          {
            label: 'Choose from library',
            icon: Images,
            onPress: () => addPhotos(() => pickPhotos({ allowsMultiple: true })),
          },
        ]}
      />
    </>
  );
}
