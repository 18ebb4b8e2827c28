import { hasMinimumRole, type Membership, type Role, ROLE_LABELS, roleSchema } from '@cuemark/domain';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useController, useForm } from 'react-hook-form';
import { FormSelectField, FormSheet, SettingsGroup, SettingsItem } from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useServices } from '../../hooks/useServices';
import { getMemberName } from '../../organizations';
import { getUnitOptions } from './getUnitOptions';

const ROLE_PERMISSIONS: Record<Role, string> = {
  member: 'Their own clients and the pool',
  manager: 'Also the members and clients of their unit',
  admin: 'Everything in the organisation',
};

interface MemberSheetProps {
  view: OrganizationView;
  /** The sheet is open while this is set. */
  member: Membership | null;
  onRemove: () => void;
  onClose: () => void;
}

export function MemberSheet({ view, member, onRemove, onClose }: MemberSheetProps) {
  const { organizationApi } = useServices();
  const { userId: memberId, role, unitId } = member ?? view.actor;
  const form = useForm({ values: { memberId, role, unitId } });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  return (
    <FormSheet
      visible={member !== null}
      title={member ? getMemberName(member) : ''}
      form={form}
      onSave={(values) =>
        organizationApi.applyChange(view.organization.id, { kind: 'update_member', ...values })
      }
      onClose={onClose}
    >
      <SettingsGroup title="Role">
        {roleSchema.options
          .filter((option) => hasMinimumRole(view.actor, option))
          .map((option) => (
            <SettingsItem
              key={option}
              title={ROLE_LABELS[option]}
              description={ROLE_PERMISSIONS[option]}
              selected={option === roleField.value}
              onPress={() => roleField.onChange(option)}
            />
          ))}
      </SettingsGroup>
      <FormSelectField control={form.control} name="unitId" label="Unit" options={getUnitOptions(view)} />
      {memberId !== view.actor.userId && (
        <SettingsGroup>
          <SettingsItem icon={UserMinus} title="Remove from organisation" destructive onPress={onRemove} />
        </SettingsGroup>
      )}
    </FormSheet>
  );
}
