import { useState } from 'react';
import { MAX_CARD_FIELD_LENGTHS } from '../../businessCard';
import { BottomSheet, Button, TextField, useAsyncAction } from '../../components';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { updateProfile } from '../../workspaces';

export function DisplayNameSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { database, dependencies } = useServices();
  const { displayName } = useProfile();
  const [draft, setDraft] = useState<string | null>(null);
  const name = draft ?? displayName;

  function closeSheet() {
    setDraft(null);
    onClose();
  }

  const [saveName, isSaving] = useAsyncAction(async () => {
    await updateProfile(database, dependencies.clock, { displayName: name.trim() });
    closeSheet();
  });

  return (
    <BottomSheet
      visible={visible}
      title="Your name"
      dirty={name !== displayName}
      onClose={closeSheet}
      footer={<Button label="Save" busy={isSaving} onPress={saveName} />}
    >
      <TextField
        label="Name"
        hint="Colleagues in your organisations see this name."
        value={name}
        onChangeText={setDraft}
        onSubmitEditing={saveName}
        maxLength={MAX_CARD_FIELD_LENGTHS.name}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </BottomSheet>
  );
}
