import { useState } from 'react';
import { ActionSheet, PagedGroup, SettingsItem } from '../../components';
import type { ImportChoices, ImportPlan, PlannedRow, RecordTarget, RowAction } from '../../recordFiles';
import { describeChanges, describeRecord } from './describeImport';
import { NoticeGroup } from './NoticeGroup';

interface RowGroupsProps {
  plan: ImportPlan;
  target: RecordTarget;
  noun: string;
  rowActions: ImportChoices['rowActions'];
  onChange: (rowActions: ImportChoices['rowActions']) => void;
}

/** What becomes of each row. A row opens the choice to skip it, or to import it although it matches. */
export function RowGroups({ plan, target, noun, rowActions, onChange }: RowGroupsProps) {
  const [selection, setSelection] = useState({ rowNumber: 0, name: '', isNew: false, isOpen: false });
  const selectedAction = rowActions?.[selection.rowNumber];
  const hasMatch = !selection.isNew || selectedAction === 'add';
  const createAction = (action: RowAction | undefined, label: string, description?: string) => ({
    label,
    description,
    selected: action === selectedAction,
    onPress: () => onChange({ ...rowActions, [selection.rowNumber]: action }),
  });
  const describeRow = ({ record }: PlannedRow) => describeRecord(record, target.workspace.currency);

  function renderGroup<Row extends PlannedRow>(
    title: string,
    rows: Row[],
    getDescription: (row: Row) => string,
  ) {
    if (rows.length === 0) return null;
    return (
      <PagedGroup
        title={`${title} (${rows.length})`}
        items={rows}
        renderItem={(row) => (
          <SettingsItem
            key={row.rowNumber}
            title={row.record.name}
            description={getDescription(row)}
            onPress={() =>
              setSelection({
                rowNumber: row.rowNumber,
                name: row.record.name,
                isNew: rows === plan.newRows,
                isOpen: true,
              })
            }
          />
        )}
      />
    );
  }

  return (
    <>
      {renderGroup('New', plan.newRows, describeRow)}
      {renderGroup('Updated', plan.updatedRows, (row) => describeChanges(row, target))}
      <NoticeGroup title="Can't be imported" notices={plan.rejectedRows} />
      {renderGroup('Duplicates', plan.duplicateRows, ({ reason }) => reason)}
      {renderGroup('Unchanged', plan.unchangedRows, describeRow)}
      {renderGroup('Skipped', plan.skippedRows, describeRow)}
      <ActionSheet
        visible={selection.isOpen}
        title={selection.name}
        onClose={() => setSelection({ ...selection, isOpen: false })}
        actions={[
          createAction(
            undefined,
            'Import',
            hasMatch ? `Updates the matching ${noun}, if there is one` : undefined,
          ),
          ...(hasMatch ? [createAction('add', 'Import anyway', `Adds a separate ${noun}`)] : []),
          createAction('skip', 'Skip this row'),
        ]}
      />
    </>
  );
}
