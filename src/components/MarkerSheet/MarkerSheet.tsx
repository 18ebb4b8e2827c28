import { MAX_MARKER_LENGTH } from '@cuemark/domain';
import Trash from 'lucide-react-native/icons/trash';
import { formatOffset } from '../../utils/format';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { TextField } from '../TextField';
import type { MarkerEditor } from './useMarkerEditor';

export function MarkerSheet({ editor }: { editor: MarkerEditor }) {
  const { id: markerId, atMs } = editor.marker;
  return (
    <BottomSheet
      visible={editor.isVisible}
      title={`Marker at ${formatOffset(atMs)}`}
      dirty={editor.hasUnsavedText}
      onClose={editor.closeSheet}
      footer={<Button label="Save marker" busy={editor.isSaving} onPress={editor.saveMarker} />}
    >
      <TextField
        label="Marker text"
        hint="Optional. Leave it empty to mark just the moment."
        value={editor.text}
        onChangeText={editor.setText}
        onSubmitEditing={() => editor.saveMarker()}
        maxLength={MAX_MARKER_LENGTH}
        returnKeyType="done"
        autoFocus={!markerId}
      />
      {markerId && (
        <Button
          label="Delete marker"
          icon={Trash}
          variant="text"
          onPress={() => editor.deleteMarker(markerId)}
        />
      )}
    </BottomSheet>
  );
}
