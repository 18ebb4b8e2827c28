import { type Attachment, getMarkerLabel, type Marker } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { View } from 'react-native';
import { isHighlight } from '../../analysis';
import { AttachmentThumbnail, Icon, IconButton, Text, TimestampChip, Touchable } from '../../components';
import { useIsLargeText } from '../../theme';
import { formatOffset } from '../../utils/format';
import { FindableText } from './FindableText';
import { useStyles } from './Transcript.styles';

interface RowProps {
  onPlay: (startMs: number) => void;
}

export function MarkerRow({
  marker,
  onPlay,
  onEdit,
}: RowProps & { marker: Marker; onEdit?: (marker: Marker) => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const textIcon = isHighlight(marker) ? Highlighter : Bookmark;
  const icon = marker.kind === 'interruption' ? PhoneCall : textIcon;
  return (
    <View style={styles.event}>
      {!isLargeText && <Icon icon={icon} size={16} color="warning" solid={icon === Bookmark} />}
      <View style={isLargeText ? styles.fullWidth : styles.fill}>
        <FindableText line={{ text: getMarkerLabel(marker), startMs: marker.atMs }} />
      </View>
      <TimestampChip offsetMs={marker.atMs} onPress={onPlay} />
      {onEdit && (
        <View style={styles.editButton}>
          <IconButton
            icon={Pencil}
            label={`Edit the ${formatOffset(marker.atMs)} marker`}
            size={30}
            color="textTertiary"
            onPress={() => onEdit(marker)}
          />
        </View>
      )}
    </View>
  );
}

export function PhotoRow({
  attachment,
  startMs,
  onPlay,
}: RowProps & { attachment: Attachment; startMs: number }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useNavigation();
  return (
    <View style={styles.event}>
      <Touchable
        aria-label={`Open ${attachment.fileName}`}
        onPress={() => navigation.navigate('Attachment', { attachmentId: attachment.id })}
      >
        <AttachmentThumbnail attachment={attachment} size={72} />
      </Touchable>
      {!isLargeText && <Text style={styles.fill}>Photo</Text>}
      <TimestampChip offsetMs={startMs} onPress={onPlay} />
    </View>
  );
}
