import { getMarkerLabel, type Note } from '@cuemark/domain';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Camera from 'lucide-react-native/icons/camera';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { SettingsGroup, SettingsItem, Text } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { formatOffset } from '../../utils/format';

/** The markers and photos of the active recording, newest first. */
export function MarkerList({ note }: { note: Note }) {
  const attachments = useRecordsBy('attachments', 'noteId', note.id);
  const items = [
    ...note.markers.map((marker) => ({
      ...marker,
      title: getMarkerLabel(marker),
      icon: marker.kind === 'text' ? Bookmark : PhoneCall,
    })),
    ...attachments.flatMap(({ id, atMs }) =>
      atMs === null ? [] : { id, atMs, title: 'Photo', icon: Camera },
    ),
  ].sort((left, right) => right.atMs - left.atMs);
  if (items.length === 0) return null;

  return (
    <SettingsGroup title="Moments">
      {items.map(({ id, icon, title, atMs }) => (
        <SettingsItem
          key={id}
          icon={icon}
          title={title}
          trailing={
            <Text variant="mono" color="textSecondary">
              {formatOffset(atMs)}
            </Text>
          }
        />
      ))}
    </SettingsGroup>
  );
}
