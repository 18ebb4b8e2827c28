import { useIsFocused } from '@react-navigation/native';
import pluralize from 'pluralize';
import { BottomSheet, Button, Card, ProgressBar, Stack, Text } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { useStyles } from './NotesScreen.styles';

/** Progress during an import, then the files that were refused and why. */
export function ImportStatus() {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const { importer } = useServices();
  const { progress, failures } = useObservable(importer.store, (state) => state);

  if (progress) {
    const { fileName, fileIndex, fileCount } = progress;
    return (
      <Card style={styles.importProgress}>
        <Text variant="label" numberOfLines={1}>
          {fileCount > 1
            ? `Importing ${fileIndex + 1} of ${fileCount}: ${fileName}`
            : `Importing ${fileName}`}
        </Text>
        <ProgressBar label="Import progress" progress={fileIndex > 0 ? fileIndex / fileCount : undefined} />
      </Card>
    );
  }
  if (failures.length === 0) return null;
  return (
    <BottomSheet
      visible={isFocused}
      title={`${pluralize('file', failures.length, true)} not imported`}
      onClose={importer.dismissFailures}
      footer={<Button label="OK" onPress={importer.dismissFailures} />}
    >
      {failures.map(({ fileName, error }, index) => (
        <Stack key={index} gap="xxs">
          <Text variant="rowTitle" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="supporting" color="error">
            {getErrorMessage(error, "This file couldn't be saved. Check your free space and try again.")}
          </Text>
        </Stack>
      ))}
    </BottomSheet>
  );
}
