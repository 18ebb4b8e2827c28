import { TEMPLATES } from '@cuemark/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import pluralize from 'pluralize';
import { useState } from 'react';
import { Banner, EmptyState, Header, Screen, useAsyncAction, useFilePicker } from '../../components';
import { type CsvTable, getCsvTarget, parseCsvTable, readPickedCsv } from '../../csv';
import { useServices } from '../../hooks/useServices';
import { useWorkspace } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { ImportReview } from './ImportReview';

/** Android's document providers report a CSV file under any of these. */
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

type Selection =
  | { kind: 'none' }
  | { kind: 'failed'; message: string }
  | { kind: 'parsed'; fileName: string; table: CsvTable };

export function CsvImportScreen({ route, navigation }: ScreenProps<'CsvImport'>) {
  const { scope } = route.params;
  const { database, files } = useServices();
  const workspace = useWorkspace();
  const { pickDocuments } = useFilePicker();
  const [selection, setSelection] = useState<Selection>({ kind: 'none' });
  const [chooseFile] = useAsyncAction(async () => {
    const [file] = await pickDocuments({ mimeTypes: CSV_MIME_TYPES, allowsMultiple: false });
    if (!file) return;
    try {
      const table = await parseCsvTable(
        await readPickedCsv(files, file),
        getCsvTarget(database, workspace, scope).columns,
      );
      setSelection({ kind: 'parsed', fileName: file.fileName, table });
    } catch (error) {
      setSelection({
        kind: 'failed',
        message: getErrorMessage(error, 'Choose it again, or try another file.'),
      });
    }
  });

  const noun = scope === 'client' ? 'client' : TEMPLATES[workspace.templateId].productNoun.singular;
  const title = `Import ${pluralize(noun)}`;
  if (selection.kind === 'parsed') {
    const header = (
      <Header title={title} caption={selection.fileName} onBack={() => setSelection({ kind: 'none' })} />
    );
    return (
      <ImportReview header={header} table={selection.table} workspace={workspace} scope={scope} noun={noun} />
    );
  }
  return (
    <Screen
      header={
        <Header
          title={title}
          caption={workspace.orgId ? workspace.name : undefined}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {selection.kind === 'failed' && (
        <Banner tone="error" title="This file couldn't be read" message={selection.message} />
      )}
      <EmptyState
        icon={FileSpreadsheet}
        title="Bring in a spreadsheet"
        message={`Choose a CSV file with a row of headings and one ${noun} per row. You can check everything before it's added.`}
        action={{ label: 'Choose CSV file', onPress: chooseFile }}
      />
    </Screen>
  );
}
