import { FIELD_TYPE_LABELS, type FieldScope, getCustomFields, TEMPLATES } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import { canEditWorkspaceSettings, moveFieldDef } from '../../clients';
import { IconButton, SettingsGroup, SettingsItem, useAsyncAction } from '../../components';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { capitalize } from '../../utils/capitalize';
import type { Workspace } from '../../workspaces';

interface FieldListProps {
  workspace: Workspace;
  scope: FieldScope;
  noun: string;
}

export function FieldList({ workspace, scope, noun }: FieldListProps) {
  const { workspaceSettings } = useServices();
  const navigation = useNavigation();
  const fields = getCustomFields(useRecords('fieldDefs'), workspace, scope);
  const isEditable = canEditWorkspaceSettings(workspace);
  const templateLabels = TEMPLATES[workspace.templateId].fields[scope].map(({ label }) => label);
  const [moveField] = useAsyncAction((fromIndex: number, toIndex: number) =>
    workspaceSettings.saveFieldDefs(workspace, moveFieldDef(fields, fromIndex, toIndex)),
  );

  return (
    <SettingsGroup title={`${capitalize(noun)} fields`}>
      <SettingsItem title="From the template" description={templateLabels.join(', ')} />
      {fields.map(({ id, label, type, required }, index) => (
        <SettingsItem
          key={id}
          title={label}
          description={FIELD_TYPE_LABELS[type] + (required ? ' · Required' : '')}
          onPress={isEditable ? () => navigation.navigate('FieldForm', { scope, fieldDefId: id }) : undefined}
          trailing={
            isEditable &&
            fields.length > 1 && (
              <>
                <IconButton
                  icon={ArrowUp}
                  label={`Move ${label} up`}
                  color="textSecondary"
                  disabled={index === 0}
                  onPress={() => moveField(index, index - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={`Move ${label} down`}
                  color="textSecondary"
                  disabled={index === fields.length - 1}
                  onPress={() => moveField(index, index + 1)}
                />
              </>
            )
          }
        />
      ))}
      {isEditable && (
        <SettingsItem
          icon={Plus}
          title={`Add ${noun} field`}
          onPress={() => navigation.navigate('FieldForm', { scope })}
        />
      )}
    </SettingsGroup>
  );
}
