import type { FieldScope } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import pluralize from 'pluralize';
import { type ReactNode, useState } from 'react';
import { Button, ProgressBar, Screen, Stack, useAsyncAction, useToast } from '../../components';
import {
  applyImportPlan,
  type CsvTable,
  getCsvTarget,
  inferColumnMapping,
  type ValueFormats,
} from '../../csv';
import { useServices } from '../../hooks/useServices';
import type { Workspace } from '../../workspaces';
import { ColumnMappingFields } from './ColumnMappingFields';
import { FormatFields } from './FormatFields';
import { ImportPreview } from './ImportPreview';
import { useImportPlan } from './useImportPlan';

interface ImportReviewProps {
  header: ReactNode;
  table: CsvTable;
  workspace: Workspace;
  scope: FieldScope;
  noun: string;
}

export function ImportReview({ header, table, workspace, scope, noun }: ImportReviewProps) {
  const { database } = useServices();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [target, setTarget] = useState(() => getCsvTarget(database, workspace, scope));
  const [mapping, setMapping] = useState(() => inferColumnMapping(table.headings, target.columns));
  const [formats, setFormats] = useState<Partial<ValueFormats>>({});
  const [writeProgress, setWriteProgress] = useState(0);
  const { plan, isUpToDate, progress } = useImportPlan(table, target, mapping, formats);
  const recordCount = plan?.records.length ?? 0;

  const [importRecords, isImporting] = useAsyncAction(async () => {
    if (!plan) return;
    try {
      await applyImportPlan(database, scope, plan, setWriteProgress);
    } catch (error) {
      // Plans again, without the rows that were written before the failure.
      setTarget(getCsvTarget(database, workspace, scope));
      throw error;
    }
    showToast(`${pluralize(noun, recordCount, true)} imported`);
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <Screen
      scroll
      header={header}
      footer={
        <Stack gap="sm">
          {!isUpToDate && <ProgressBar label="Checking rows" progress={progress} />}
          {isImporting && <ProgressBar label="Importing" progress={writeProgress} />}
          <Button
            label={plan ? `Import ${pluralize(noun, recordCount, true)}` : 'Checking rows'}
            busy={isImporting}
            disabled={!isUpToDate || recordCount === 0}
            onPress={importRecords}
          />
        </Stack>
      }
    >
      {plan && <FormatFields plan={plan} formats={formats} onChange={setFormats} />}
      {plan && (
        <ImportPreview plan={plan} currency={workspace.currency} hasNameColumn={mapping.includes('name')} />
      )}
      <ColumnMappingFields table={table} columns={target.columns} mapping={mapping} onChange={setMapping} />
    </Screen>
  );
}
