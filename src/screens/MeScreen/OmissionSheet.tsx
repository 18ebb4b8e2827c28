import pluralize from 'pluralize';
import type { Omission } from '../../account';
import { BottomSheet, Button, Stack, Text } from '../../components';

const MAX_ROW_COUNT = 100;

interface OmissionSheetProps {
  isVisible: boolean;
  summary: string;
  omissions: readonly Omission[];
  onClose: () => void;
}

export function OmissionSheet({ isVisible, summary, omissions, onClose }: OmissionSheetProps) {
  return (
    <BottomSheet
      visible={isVisible}
      title={`${pluralize('item', omissions.length, true)} left out`}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      <Text color="textSecondary">{summary}</Text>
      {omissions.slice(0, MAX_ROW_COUNT).map(({ title, reason }, index) => (
        <Stack key={index} gap="xxs">
          <Text variant="rowTitle" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="supporting" color="textSecondary">
            {reason}
          </Text>
        </Stack>
      ))}
      {omissions.length > MAX_ROW_COUNT && (
        <Text variant="supporting" color="textTertiary">
          And {omissions.length - MAX_ROW_COUNT} more
        </Text>
      )}
    </BottomSheet>
  );
}
