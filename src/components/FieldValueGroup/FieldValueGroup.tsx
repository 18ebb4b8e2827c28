import type { FieldScope, FieldValues } from '@cuemark/domain';
import type { ReactNode } from 'react';
import { formatFieldValue } from '../../clients';
import { useActiveFields } from '../../hooks/useWorkspaceRecords';
import type { Workspace } from '../../workspaces';
import { DetailItem } from '../DetailItem';
import { SettingsGroup } from '../SettingsGroup';

interface FieldValueGroupProps {
  workspace: Workspace;
  scope: FieldScope;
  values: FieldValues;
  renderTrailing?: (key: string) => ReactNode;
}

/** The template and custom fields that have a value. */
export function FieldValueGroup({ workspace, scope, values, renderTrailing }: FieldValueGroupProps) {
  const rows = useActiveFields(workspace, scope).flatMap(({ key, label, type }) => {
    const value = values[key];
    return value
      ? [
          <DetailItem
            key={key}
            label={label}
            value={formatFieldValue(type, value)}
            trailing={renderTrailing?.(key)}
          />,
        ]
      : [];
  });
  return rows.length > 0 ? <SettingsGroup title="Details">{rows}</SettingsGroup> : null;
}
