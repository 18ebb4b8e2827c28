import { type Attachment, getMarkerLabel, type Marker, type TranscriptSegment } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { memo } from 'react';
import { View } from 'react-native';
import {
  AttachmentThumbnail,
  Icon,
  IconButton,
  Stack,
  Text,
  TimestampChip,
  Touchable,
} from '../../components';
import type { TimelineSegment } from '../../notes';
import { getSpeakerColorToken } from '../../theme';
import { formatOffset } from '../../utils/format';
import { useStyles } from './Transcript.styles';

interface RowProps {
  onPlay: (startMs: number) => void;
}

/** Undefined for a read-only transcript. */
export interface SegmentEditHandlers {
  onEditSegment?: (segment: TranscriptSegment) => void;
  onEditSpeaker?: (speaker: string) => void;
}

interface SegmentRowProps extends RowProps, SegmentEditHandlers {
  row: TimelineSegment;
  isActive: boolean;
  isPlayed: boolean;
}

function EditButton(buttonProps: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <View style={styles.editButton}>
      <IconButton {...buttonProps} icon={Pencil} size={30} color="textTertiary" />
    </View>
  );
}

export const SegmentRow = memo(function SegmentRow({
  row,
  isActive,
  isPlayed,
  onPlay,
  onEditSegment,
  onEditSpeaker,
}: SegmentRowProps) {
  const styles = useStyles();
  const { speaker, startMs, text } = row.segment;
  return (
    <View aria-current={isActive} style={[styles.segment, isActive && styles.activeSegment]}>
      <Stack direction="row" gap="sm">
        <TimestampChip offsetMs={startMs} onPress={onPlay} />
        <Touchable
          aria-label={`Rename or merge ${speaker}`}
          onPress={onEditSpeaker && (() => onEditSpeaker(speaker))}
          style={styles.speaker}
          contentStyle={styles.speakerContent}
        >
          <Text variant="label" color={getSpeakerColorToken(row.speakerIndex)} numberOfLines={1}>
            {speaker}
          </Text>
        </Touchable>
        {onEditSegment && (
          <EditButton
            label={`Correct the line at ${formatOffset(startMs)}`}
            onPress={() => onEditSegment(row.segment)}
          />
        )}
      </Stack>
      <Text selectable variant="prose" color={isPlayed ? 'textSecondary' : 'textPrimary'}>
        {text}
      </Text>
    </View>
  );
});

export function MarkerRow({
  marker,
  onPlay,
  onEdit,
}: RowProps & { marker: Marker; onEdit?: (marker: Marker) => void }) {
  const styles = useStyles();
  const isInterruption = marker.kind === 'interruption';
  return (
    <View style={styles.event}>
      <Icon icon={isInterruption ? PhoneCall : Bookmark} size={16} color="warning" solid={!isInterruption} />
      <Text style={styles.eventLabel}>{getMarkerLabel(marker)}</Text>
      <TimestampChip offsetMs={marker.atMs} onPress={onPlay} />
      {onEdit && (
        <EditButton label={`Edit the ${formatOffset(marker.atMs)} marker`} onPress={() => onEdit(marker)} />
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
  const navigation = useNavigation();
  return (
    <View style={styles.event}>
      <Touchable
        aria-label={`Open ${attachment.fileName}`}
        onPress={() => navigation.navigate('Attachment', { attachmentId: attachment.id })}
      >
        <AttachmentThumbnail attachment={attachment} size={72} />
      </Touchable>
      <Text style={styles.eventLabel}>Photo</Text>
      <TimestampChip offsetMs={startMs} onPress={onPlay} />
    </View>
  );
}
