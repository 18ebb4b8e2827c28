import { getPrivateScope } from '@cuemark/domain';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { ActionSheet, Button, type SheetAction, useAsyncAction, useFilePicker } from '../../components';
import { useServices } from '../../hooks/useServices';
import { runPickerRequest } from '../../importing';
import type { PickedFile } from '../../types';

interface PhotoButtonProps {
  hasPhoto: boolean;
  /** Null removes the photo. */
  onChange: (pickedFile: PickedFile | null) => void;
}

export function PhotoButton({ hasPhoto, onChange }: PhotoButtonProps) {
  const { database } = useServices();
  const { pickPhotos, capturePhoto } = useFilePicker();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [replacePhoto, isReplacing] = useAsyncAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    const [pickedFile] = await runPickerRequest(
      database,
      { scope: getPrivateScope(database.ownerId) },
      pickFiles,
    );
    if (pickedFile) onChange(pickedFile);
  });

  const actions: SheetAction[] = [
    {
      label: 'Choose from photos',
      icon: Images,
      onPress: () => replacePhoto(() => pickPhotos({ allowsMultiple: false })),
    },
    { label: 'Take a photo', icon: Camera, onPress: () => replacePhoto(capturePhoto) },
  ];
  if (hasPhoto)
    actions.push({ label: 'Remove photo', icon: Trash2, destructive: true, onPress: () => onChange(null) });

  return (
    <>
      <Button
        variant="tinted"
        icon={Camera}
        label={hasPhoto ? 'Change photo' : 'Add photo'}
        busy={isReplacing}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        visible={isSheetVisible}
        title="Photo"
        actions={actions}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
