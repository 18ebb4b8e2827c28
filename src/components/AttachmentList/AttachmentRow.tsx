import { type Attachment, getMissingTextReason } from '@cuemark/domain';
import { View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { formatFileSize } from '../../utils/format';
import { AttachmentThumbnail } from '../AttachmentThumbnail';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useStyles } from './AttachmentList.styles';
import { AttachmentTimestamp } from './AttachmentTimestamp';

export function AttachmentRow({ attachment, onPress }: { attachment: Attachment; onPress: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { fileName, extension, sizeBytes } = attachment;
  const missingTextReason = getMissingTextReason(attachment);
  return (
    <View style={styles.item}>
      <Touchable
        onPress={onPress}
        style={isLargeText ? styles.fullWidth : styles.link}
        contentStyle={styles.row}
      >
        <AttachmentThumbnail attachment={attachment} size={36} />
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={isLargeText ? 2 : 1}>
            {fileName}
          </Text>
          <Text variant="supporting" color="textSecondary">
            {`${extension.toUpperCase()} · ${formatFileSize(sizeBytes)}`}
          </Text>
          {missingTextReason && (
            <Text variant="supporting" color="warning">
              {missingTextReason}
            </Text>
          )}
        </View>
      </Touchable>
      <AttachmentTimestamp attachment={attachment} />
    </View>
  );
}
