import type { Note } from '@cuemark/domain';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useServices } from '../../hooks/useServices';
import { isOwnNote } from '../../notes';
import { IconButton } from '../IconButton';
import { MarkerSheet, useMarkerEditor } from '../MarkerSheet';

/** Adds a marker at the playback position of the tap. */
export function MarkerButton({ note }: { note: Note }) {
  const { database, player } = useServices();
  const editor = useMarkerEditor(note.id);
  if (!isOwnNote(database, note)) return null;
  return (
    <>
      <IconButton
        icon={BookmarkPlus}
        label="Add marker"
        color="textSecondary"
        onPress={() => editor.openNewMarker(player.getPosition(note.id))}
      />
      <MarkerSheet editor={editor} />
    </>
  );
}
