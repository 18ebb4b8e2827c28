import { getMarkerLabel, type Note } from '@cuemark/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { MarkerSheet, SettingsGroup, SettingsItem, Text, useMarkerEditor } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { isDraftMarker } from '../../recording';
import { formatOffset } from '../../utils/format';
import { useSaveBeforeStop } from './useSaveBeforeStop';

/** The typed lines, markers and photos of the active recording, newest first. */
export function MarkerList({ note }: { note: Note }) {
  const attachments = useRecordsBy('attachments', 'noteId', note.id);
  const editor = useMarkerEditor(note.id);
  useSaveBeforeStop(editor.hasUnsavedText, editor.saveMarker);
  const markers = note.markers.filter((marker) => !isDraftMarker(marker));
  const items = [
    ...markers.map((marker) => ({
      id: marker.id,
      atMs: marker.atMs,
      title: getMarkerLabel(marker),
      ...(marker.kind === 'text'
        ? {
            icon: marker.text ? PenLine : Bookmark,
            description: marker.text ? undefined : 'Tap to add text',
            onPress: () => editor.openMarker(marker),
          }
        : { icon: PhoneCall }),
    })),
    ...attachments.flatMap(({ id, atMs }) =>
      atMs === null ? [] : { id, atMs, title: 'Photo', icon: Camera },
    ),
  ].sort((left, right) => right.atMs - left.atMs);

  return (
    <>
      {items.length > 0 && (
        <SettingsGroup>
          {items.map(({ id, atMs, ...itemProps }) => (
            <SettingsItem key={id} {...itemProps} chevron={false}>
              <Text variant="mono" color="textSecondary">
                {formatOffset(atMs)}
              </Text>
            </SettingsItem>
          ))}
        </SettingsGroup>
      )}
      <MarkerSheet editor={editor} />
    </>
  );
}
