import { useState } from 'react';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../types';
import { CardEditor } from './CardEditor';
import { CardViewer } from './CardViewer';

export function BusinessCardScreen({ navigation }: ScreenProps<'BusinessCard'>) {
  const { photoAttachmentId, ...details } = useProfile().businessCard;
  const { uri: photoUri } = useMediaUri(
    photoAttachmentId ? { collection: 'attachments', recordId: photoAttachmentId } : null,
  );
  const hasCard = details.name !== '';
  const [isEditing, setIsEditing] = useState(!hasCard);
  const closeEditor = () => setIsEditing(false);

  return isEditing ? (
    <CardEditor
      details={details}
      photoUri={photoUri}
      onSaved={closeEditor}
      onCancel={hasCard ? closeEditor : undefined}
    />
  ) : (
    <CardViewer
      details={details}
      photoUri={photoUri}
      onEdit={() => setIsEditing(true)}
      onBack={navigation.goBack}
    />
  );
}
