import { MAX_TAG_COUNT, MAX_TAG_LENGTH, type Note } from '@cuemark/domain';
import { useState } from 'react';
import { BottomSheet, Button, TagField, useAsyncAction } from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useServices } from '../../hooks/useServices';
import { listTags, updateNote } from '../../notes';

interface TagSheetProps {
  note: Note;
  visible: boolean;
  onClose: () => void;
}

export function TagSheet({ note, visible, onClose }: TagSheetProps) {
  const { database } = useServices();
  const [editedTags, setEditedTags] = useState<string[] | null>(null);
  const reader = useDatabaseReader();
  const suggestions = visible ? listTags(reader.getTable('notes').getAll()) : [];
  const tags = editedTags ?? note.tags;
  const hasTooManyTags = tags.length > MAX_TAG_COUNT;

  function closeSheet() {
    setEditedTags(null);
    onClose();
  }

  const [saveTags, isSaving] = useAsyncAction(async () => {
    await updateNote(database, note.id, { tags });
    closeSheet();
  });

  return (
    <BottomSheet
      visible={visible}
      title="Edit tags"
      dirty={editedTags !== null}
      onClose={closeSheet}
      footer={<Button label="Save tags" busy={isSaving} disabled={hasTooManyTags} onPress={saveTags} />}
    >
      <TagField
        label="Tags"
        placeholder="Add a tag"
        value={tags}
        onChange={setEditedTags}
        suggestions={suggestions}
        maxLength={MAX_TAG_LENGTH}
        error={hasTooManyTags ? `A note can have up to ${MAX_TAG_COUNT} tags.` : undefined}
      />
    </BottomSheet>
  );
}
