import Bookmark from 'lucide-react-native/icons/bookmark';
import { IconButton, useAsyncAction, useToast, useUiAdapters } from '../../components';
import { useServices } from '../../hooks/useServices';
import { addMarker } from '../../recording';
import { formatOffset } from '../../utils/format';
import { LabeledControl } from './LabeledControl';

/** Stores the marker at once. Its row in the notepad takes the optional text. */
export function MarkerControl({ noteId, disabled }: { noteId: string; disabled: boolean }) {
  const { recorder, database } = useServices();
  const uiAdapters = useUiAdapters();
  const { showToast } = useToast();
  const [markMoment] = useAsyncAction(async () => {
    const atMs = recorder.store.getState().positionMs;
    await addMarker(database, noteId, { kind: 'text', atMs, text: '' });
    uiAdapters.triggerHaptic('success');
    showToast(`Marked at ${formatOffset(atMs)}`);
  });

  return (
    <LabeledControl caption="Marker">
      <IconButton
        icon={Bookmark}
        label="Add marker"
        variant="tinted"
        size={56}
        disabled={disabled}
        onPress={markMoment}
      />
    </LabeledControl>
  );
}
