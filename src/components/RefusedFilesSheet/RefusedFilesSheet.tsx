import { useIsFocused } from '@react-navigation/native';
import pluralize from 'pluralize';
import { getFailureMessage, type ImportFailure } from '../../importing';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface RefusedFilesSheetProps {
  failures: readonly ImportFailure[];
  operation: 'imported' | 'attached';
  onClose: () => void;
}

export function RefusedFilesSheet({ failures, operation, onClose }: RefusedFilesSheetProps) {
  const isFocused = useIsFocused();
  if (failures.length === 0) return null;
  return (
    <BottomSheet
      visible={isFocused}
      title={`${pluralize('file', failures.length, true)} not ${operation}`}
      onClose={onClose}
      footer={<Button label="OK" onPress={onClose} />}
    >
      {failures.map((failure, index) => (
        <Stack key={index} gap="xxs">
          <Text variant="rowTitle" numberOfLines={2}>
            {failure.fileName}
          </Text>
          <Text variant="supporting" color="error">
            {getFailureMessage(failure)}
          </Text>
        </Stack>
      ))}
    </BottomSheet>
  );
}
