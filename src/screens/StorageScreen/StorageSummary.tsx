import { View } from 'react-native';
import { Button, Card, SectionHeading, Stack, Text } from '../../components';
import { sumAudioBytes, type StorageItem, type StorageUsage } from '../../storageUsage';
import { useTheme } from '../../theme';
import { formatFileSize } from '../../utils/format';
import { BackupBanner } from './BackupBanner';
import { DamagedFilesItem } from './DamagedFilesItem';
import { useStyles } from './StorageScreen.styles';
import { useNonMediaBytes } from './useNonMediaBytes';

const CATEGORIES = [
  { field: 'audioBytes', label: 'Recordings', color: 'accent' },
  { field: 'attachmentBytes', label: 'Photos and documents', color: 'speaker2' },
  { field: 'otherBytes', label: 'Text and other data', color: 'outline' },
] as const;

const UNMEASURED_LABELS = { loading: 'Measuring…', failed: 'Unavailable' };

interface StorageSummaryProps {
  usage: StorageUsage;
  busy: boolean;
  onRemoveAudio: (items: StorageItem[]) => void;
}

export function StorageSummary({ usage, busy, onRemoveAudio }: StorageSummaryProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const removableItems = usage.items.filter((item) => item.isAudioRemovable);
  const nonMediaBytes = useNonMediaBytes();
  const isComplete = typeof nonMediaBytes === 'number';
  const totalBytes = usage.mediaBytes + (isComplete ? nonMediaBytes : 0);
  const sizes = { ...usage, otherBytes: totalBytes - usage.audioBytes - usage.attachmentBytes };

  return (
    <View style={styles.summary}>
      <Card>
        <Stack gap="none">
          <Text variant="figure">{formatFileSize(totalBytes)}</Text>
          <Text variant="supporting" color="textSecondary">
            {isComplete ? 'used on this phone' : 'counted so far'} · {formatFileSize(usage.availableBytes)}{' '}
            free
          </Text>
        </Stack>
        <View aria-hidden style={styles.bar}>
          {CATEGORIES.filter(({ field }) => sizes[field] > 0).map(({ field, color }) => (
            <View
              key={field}
              style={[styles.segment, { flexGrow: sizes[field], backgroundColor: colors[color] }]}
            />
          ))}
        </View>
        <Stack gap="sm">
          {CATEGORIES.map(({ field, label, color }) => (
            <Stack key={field} direction="row" gap="sm">
              <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
              <Text variant="supporting" style={styles.fill}>
                {label}
              </Text>
              <Text variant="mono" color="textSecondary">
                {field === 'otherBytes' && !isComplete
                  ? UNMEASURED_LABELS[nonMediaBytes]
                  : formatFileSize(sizes[field])}
              </Text>
            </Stack>
          ))}
        </Stack>
        {removableItems.length > 0 && (
          <Button
            variant="tinted"
            label={`Free up ${formatFileSize(sumAudioBytes(removableItems))}`}
            busy={busy}
            onPress={() => onRemoveAudio(removableItems)}
          />
        )}
        {usage.audioBytes > 0 && (
          <Text variant="supporting" color="textTertiary">
            Only audio that is backed up to your account can be removed here.
          </Text>
        )}
      </Card>
      <BackupBanner />
      <DamagedFilesItem />
      {usage.items.length > 0 && <SectionHeading title="Largest first" />}
    </View>
  );
}
