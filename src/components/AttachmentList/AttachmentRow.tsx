import { type Attachment, getMissingTextReason } from '@cuemark/domain';
import { View } from 'react-native';
import { formatFileSize, formatOffset } from '../../utils/format';
import { AttachmentThumbnail } from '../AttachmentThumbnail';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './AttachmentList.styles';

export function AttachmentRow({ attachment, onPress }: { attachment: Attachment; onPress: () => void }) {
  const styles = useStyles();
  const { fileName, extension, sizeBytes, atMs } = attachment;
  const missingTextReason = getMissingTextReason(attachment);
  const details = [
    extension.toUpperCase(),
    formatFileSize(sizeBytes),
    atMs !== null && `at ${formatOffset(atMs)}`,
  ];
  return (
    <Touchable onPress={onPress} contentStyle={styles.row}>
      <AttachmentThumbnail attachment={attachment} size={36} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1}>
          {fileName}
        </Text>
        <Text variant="supporting" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {missingTextReason && (
          <Text variant="supporting" color="warning">
            {missingTextReason}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
