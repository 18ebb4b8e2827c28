import {
  CLIENT_FIELD_LABELS,
  createFieldDefFormSchema,
  FIELD_TYPE_LABELS,
  type FieldDefFormValues,
  type FieldDef,
  hasFieldOptions,
  PRODUCT_FIELD_LABELS,
  TEMPLATES,
} from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useForm, useWatch } from 'react-hook-form';
import { createFieldDef, markFieldDefDeleted } from '../../clients';
import {
  FormChipField,
  FormTagField,
  FormTextField,
  RecordFormScreen,
  SettingsGroup,
  SettingsItem,
  SettingsSwitch,
  UnavailableScreen,
  useAsyncAction,
  useConfirm,
} from '../../components';
import { useFormSnapshot } from '../../hooks/useFormSnapshot';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';

export function FieldFormScreen({ route, navigation }: ScreenProps<'FieldForm'>) {
  const { scope, fieldDefId } = route.params;
  const { workspaceSettings, dependencies } = useServices();
  const confirm = useConfirm();
  const fieldDefs = useRecords('fieldDefs');
  const { record: fieldDef, workspace, fields } = useFormSnapshot('fieldDefs', fieldDefId, scope);
  const usedLabels = [
    ...Object.values(scope === 'client' ? CLIENT_FIELD_LABELS : PRODUCT_FIELD_LABELS),
    ...fields.map((field) => field.label),
  ].filter((usedLabel) => usedLabel !== fieldDef?.label);
  const { label = '', type = 'text', options = [], required = false } = fieldDef ?? {};
  const form = useForm({
    resolver: zodResolver(createFieldDefFormSchema(usedLabels)),
    defaultValues: { label, type, options, required },
  });
  const { control } = form;
  const selectedType = useWatch({ control, name: 'type' });
  const { field: requiredField } = useController({ control, name: 'required' });

  const [confirmDeletion] = useAsyncAction(async (deletedField: FieldDef) => {
    const isConfirmed = await confirm({
      title: `Delete "${label}"?`,
      message: 'Values that were already entered are hidden, not erased.',
      confirmLabel: 'Delete field',
      destructive: true,
    });
    if (!isConfirmed) return;
    form.reset();
    await workspaceSettings.saveFieldDefs(workspace, [markFieldDefDeleted(deletedField)]);
    navigation.goBack();
  });
  if (fieldDefId && !fieldDef) return <UnavailableScreen noun="field" />;

  function saveField(values: FieldDefFormValues) {
    return workspaceSettings.saveFieldDefs(workspace, [
      fieldDef
        ? { ...fieldDef, ...values }
        : createFieldDef(workspace, scope, values, fieldDefs, dependencies.clock.now()),
    ]);
  }

  const noun = scope === 'client' ? 'client' : TEMPLATES[workspace.templateId].productNoun.singular;
  return (
    <RecordFormScreen title={`${fieldDef ? 'Edit' : 'New'} ${noun} field`} form={form} onSave={saveField}>
      <FormTextField control={control} name="label" label="Field name" required autoFocus={!fieldDef} />
      <FormChipField
        control={control}
        name="type"
        label="Type"
        optionLabels={FIELD_TYPE_LABELS}
        disabled={Boolean(fieldDef)}
        hint="The type can't be changed once the field is saved."
      />
      {hasFieldOptions(selectedType) && (
        <FormTagField control={control} name="options" label="Options" required placeholder="Add an option" />
      )}
      <SettingsGroup>
        <SettingsSwitch
          title="Required"
          description={`A ${noun} can't be saved without it.`}
          value={requiredField.value}
          onChange={requiredField.onChange}
        />
        {fieldDef && (
          <SettingsItem
            icon={Trash}
            title="Delete field"
            destructive
            onPress={() => confirmDeletion(fieldDef)}
          />
        )}
      </SettingsGroup>
    </RecordFormScreen>
  );
}
