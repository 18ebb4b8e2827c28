import { MAX_MARKER_LENGTH } from '@cuemark/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { useEffect, useState } from 'react';
import { BottomSheet, Button, IconButton, TextField, useAsyncAction, useUiAdapters } from '../../components';
import { useServices } from '../../hooks/useServices';
import { addMarker } from '../../recording';
import { formatOffset } from '../../utils/format';
import { LabeledControl } from './LabeledControl';

/** The marker takes the time of the tap, however long its text takes to type. */
export function MarkerControl({ noteId, disabled }: { noteId: string; disabled: boolean }) {
  const { recorder, database } = useServices();
  const uiAdapters = useUiAdapters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [{ atMs, text }, setDraft] = useState({ atMs: 0, text: '' });
  const hasUnsavedText = isSheetVisible && text.trim() !== '';
  const [saveMarker, isSaving] = useAsyncAction(async () => {
    await addMarker(database, noteId, { kind: 'text', atMs, text: text.trim() });
    uiAdapters.triggerHaptic('success');
    setIsSheetVisible(false);
  });

  // A recording that ends by itself unmounts this control, so text that is still being typed is saved first.
  useEffect(() => {
    if (!hasUnsavedText) return;
    return recorder.store.subscribe((state, previousState) => {
      if (state.status === 'saving' && previousState.status !== 'saving') saveMarker();
    });
  }, [recorder, hasUnsavedText, saveMarker]);

  function openSheet() {
    setDraft({ atMs: recorder.store.getState().positionMs, text: '' });
    setIsSheetVisible(true);
  }

  return (
    <LabeledControl caption="Marker">
      <IconButton
        icon={Bookmark}
        label="Add marker"
        variant="tinted"
        size={56}
        disabled={disabled}
        onPress={openSheet}
      />
      <BottomSheet
        visible={isSheetVisible}
        title={`Marker at ${formatOffset(atMs)}`}
        dirty={hasUnsavedText}
        onClose={() => setIsSheetVisible(false)}
        footer={<Button label="Save marker" busy={isSaving} onPress={saveMarker} />}
      >
        <TextField
          label="Marker text"
          hint="Optional. Leave it empty to mark just the moment."
          value={text}
          onChangeText={(value) => setDraft({ atMs, text: value })}
          onSubmitEditing={() => saveMarker()}
          maxLength={MAX_MARKER_LENGTH}
          returnKeyType="done"
          autoFocus
        />
      </BottomSheet>
    </LabeledControl>
  );
}
