import {
  createId,
  createWorkspaceRecord,
  deriveId,
  type FieldDef,
  type FieldDefFormValues,
  type FieldScope,
  getCustomFields,
  toStoredKey,
} from '@cuemark/domain';
import type { Workspace } from '../workspaces';

/** Adding a deleted field again, under its first or its last label and with its type, shows its kept values. */
export function createFieldDef(
  workspace: Workspace,
  scope: FieldScope,
  values: FieldDefFormValues,
  fieldDefs: readonly FieldDef[],
  now: number,
): FieldDef {
  const id = createId();
  const deriveKey = ({ label, type }: FieldDefFormValues) => deriveId('fieldKey', toStoredKey(label), type);
  const siblingFields = getCustomFields(fieldDefs, workspace, scope);
  const [deletedField] = getCustomFields(fieldDefs, workspace, scope, { isDeleted: true })
    .filter((field) => [deriveKey(field), field.key].includes(deriveKey(values)))
    .sort((left, right) => right.updatedAt - left.updatedAt);
  const key = deletedField?.key ?? deriveKey(values);
  return {
    ...(deletedField ?? createWorkspaceRecord(id, workspace, now)),
    ...values,
    scope,
    templateId: workspace.templateId,
    // A renamed field still holds the key of its first label.
    key: siblingFields.some((field) => field.key === key) ? id : key,
    order: Math.max(-1, ...siblingFields.map(({ order }) => order)) + 1,
    isDeleted: false,
  };
}

/** Release 1.0 still shows a deleted definition, so it must not require a value. */
export function markFieldDefDeleted(fieldDef: FieldDef): FieldDef {
  return { ...fieldDef, isDeleted: true, required: false };
}

/** Returns the definitions whose `order` changes. */
export function moveFieldDef(fields: readonly FieldDef[], fromIndex: number, toIndex: number): FieldDef[] {
  const orderedFields = [...fields];
  orderedFields.splice(toIndex, 0, ...orderedFields.splice(fromIndex, 1));
  return orderedFields.flatMap((field, order) => (field.order === order ? [] : [{ ...field, order }]));
}
