import pluralize from 'pluralize';
import { useEffect } from 'react';
import { Card, ProgressBar, RefusedFilesSheet, Text, useToast } from '../../components';
import { useObservable } from '../../hooks/useObservable';
import { useServices } from '../../hooks/useServices';
import { useStyles } from './NotesScreen.styles';

/** Progress during an import, then its result and the refused files. */
export function ImportStatus() {
  const styles = useStyles();
  const { importer } = useServices();
  const { progress, failures } = useObservable(importer.store, (state) => state);
  const { showToast } = useToast();

  useEffect(
    () =>
      importer.store.subscribe((state, previousState) => {
        if (previousState.progress && !state.progress && state.importedCount > 0)
          showToast(`Imported ${pluralize('file', state.importedCount, true)}`);
      }),
    [importer, showToast],
  );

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
  return <RefusedFilesSheet failures={failures} operation="imported" onClose={importer.dismissFailures} />;
}
