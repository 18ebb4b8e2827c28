import {
  createId,
  createWorkspaceRecord,
  deriveId,
  type FieldDef,
  type FieldDefFormValues,
  type FieldScope,
  toStoredKey,
} from '@cuemark/domain';
import type { Workspace } from '../workspaces';

/** The key derives from the label and type, so adding a deleted field again shows its kept values. */
export function createFieldDef(
  workspace: Workspace,
  scope: FieldScope,
  values: FieldDefFormValues,
  siblingFields: readonly FieldDef[],
  now: number,
): FieldDef {
  const id = createId();
  const key = deriveId('fieldKey', toStoredKey(values.label), values.type);
  return {
    ...createWorkspaceRecord(id, workspace, now),
    ...values,
    scope,
    templateId: workspace.templateId,
    // A renamed field still holds the key of its first label.
    key: siblingFields.some((field) => field.key === key) ? id : key,
    order: Math.max(-1, ...siblingFields.map(({ order }) => order)) + 1,
  };
}

/** Returns the definitions whose `order` changes. */
export function moveFieldDef(fields: readonly FieldDef[], fromIndex: number, toIndex: number): FieldDef[] {
  const orderedFields = [...fields];
  orderedFields.splice(toIndex, 0, ...orderedFields.splice(fromIndex, 1));
  return orderedFields.flatMap((field, order) => (field.order === order ? [] : [{ ...field, order }]));
}
