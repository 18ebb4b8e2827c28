import { useState } from 'react';
import { useProfile } from '../../hooks/useProfile';
import { useProfilePhotoUri } from '../../hooks/useProfilePhotoUri';
import type { ScreenProps } from '../../types';
import { CardEditor } from './CardEditor';
import { CardViewer } from './CardViewer';

export function BusinessCardScreen({ navigation }: ScreenProps<'BusinessCard'>) {
  const details = useProfile().businessCard;
  const photoUri = useProfilePhotoUri();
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
