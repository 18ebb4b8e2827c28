import { type Organization, poolRulesFormSchema, RELEASE_WARNING_DAYS } from '@cuemark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { FormSheet, FormTextField, SettingsGroup, SettingsSwitch } from '../../components';
import { useServices } from '../../hooks/useServices';

interface PoolRulesSheetProps {
  organization: Organization;
  visible: boolean;
  onClose: () => void;
}

export function PoolRulesSheet({ organization, ...sheetProps }: PoolRulesSheetProps) {
  const { id, poolReleaseDays, poolClaimLimit, keepWonClients } = organization;
  const { organizationApi } = useServices();
  const form = useForm({
    resolver: zodResolver(poolRulesFormSchema),
    values: {
      poolReleaseDays: String(poolReleaseDays),
      poolClaimLimit: String(poolClaimLimit),
      keepWonClients,
    },
  });
  const { control } = form;
  const { field: keepWonField } = useController({ control, name: 'keepWonClients' });
  return (
    <FormSheet
      {...sheetProps}
      title="Pool rules"
      form={form}
      onSave={(rules) => organizationApi.applyChange(id, { kind: 'update_pool_rules', rules })}
    >
      <FormTextField
        control={control}
        name="poolReleaseDays"
        label="Days without a follow-up"
        hint={`A client then returns to the pool. The assignee is warned ${RELEASE_WARNING_DAYS} days before.`}
        keyboardType="number-pad"
        required
      />
      <FormTextField
        control={control}
        name="poolClaimLimit"
        label="Claim limit"
        hint="The most clients that one member can hold. Lowering it takes none away."
        keyboardType="number-pad"
        required
      />
      <SettingsGroup>
        <SettingsSwitch
          title="Keep won clients"
          description="They stay with their assignee."
          value={keepWonField.value}
          onChange={keepWonField.onChange}
        />
      </SettingsGroup>
    </FormSheet>
  );
}
