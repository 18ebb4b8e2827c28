import Bookmark from 'lucide-react-native/icons/bookmark';
import { useEffect } from 'react';
import { IconButton, MarkerSheet, useMarkerEditor } from '../../components';
import { useServices } from '../../hooks/useServices';
import { LabeledControl } from './LabeledControl';

/** The marker takes the time of the tap, however long its text takes to type. */
export function MarkerControl({ noteId, disabled }: { noteId: string; disabled: boolean }) {
  const { recorder } = useServices();
  const editor = useMarkerEditor(noteId);
  const { hasUnsavedText, saveMarker } = editor;

  // A recording that ends by itself unmounts this control, so text that is still being typed is saved first.
  useEffect(() => {
    if (!hasUnsavedText) return;
    return recorder.store.subscribe((state, previousState) => {
      if (state.status === 'saving' && previousState.status !== 'saving') saveMarker();
    });
  }, [recorder, hasUnsavedText, saveMarker]);

  return (
    <LabeledControl caption="Marker">
      <IconButton
        icon={Bookmark}
        label="Add marker"
        variant="tinted"
        size={56}
        disabled={disabled}
        onPress={() => editor.openNewMarker(recorder.store.getState().positionMs)}
      />
      <MarkerSheet editor={editor} />
    </LabeledControl>
  );
}
