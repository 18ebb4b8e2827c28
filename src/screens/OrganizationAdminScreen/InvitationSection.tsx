import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import {
  Button,
  QueryStatusItem,
  SelectField,
  SettingsGroup,
  SettingsItem,
  Stack,
  Text,
  useAsyncAction,
  useConfirm,
  useToast,
} from '../../components';
import type { OrganizationView } from '../../hooks/useOrganization';
import { useOrganizationQuery } from '../../hooks/useOrganizationQueries';
import { useServices } from '../../hooks/useServices';
import { getUnitOptions } from './getUnitOptions';
import { useStyles } from './OrganizationAdminScreen.styles';

function InviteCode({ inviteCode, organizationName }: { inviteCode: string; organizationName: string }) {
  const styles = useStyles();
  const { system, sharing } = useServices().dependencies;
  const { showToast } = useToast();
  const [copyCode] = useAsyncAction(() => system.copyText(inviteCode).then(() => showToast('Code copied')));
  const [shareLink] = useAsyncAction(() =>
    sharing.shareText(
      `Join ${organizationName} on Cuemark with the code ${inviteCode}: ${system.createAppLink(`join/${inviteCode}`)}`,
    ),
  );
  return (
    <Stack role="group" aria-label="Invitation code" style={styles.invitation}>
      <Text variant="figure" align="center" selectable style={styles.inviteCode}>
        {inviteCode}
      </Text>
      <Stack direction="row" gap="sm" align="stretch">
        <Button
          label="Copy"
          aria-label="Copy code"
          icon={Copy}
          variant="tinted"
          onPress={copyCode}
          style={styles.fill}
        />
        <Button label="Share" aria-label="Share link" icon={Share} onPress={shareLink} style={styles.fill} />
      </Stack>
    </Stack>
  );
}

export function InvitationSection({ view }: { view: OrganizationView }) {
  const {
    organization: { id, name },
    actor,
    units,
  } = view;
  const styles = useStyles();
  const unitOptions = getUnitOptions(view);
  const [selectedUnitId, setSelectedUnitId] = useState(actor.unitId);
  const unitId = unitOptions.some(({ value }) => value === selectedUnitId) ? selectedUnitId : actor.unitId;
  const unitName = units.find((unit) => unit.id === unitId)?.name ?? name;
  const { organizationApi } = useServices();
  const confirm = useConfirm();
  const query = useOrganizationQuery(['inviteCode', id, unitId], (api) => api.readInviteCode(id, unitId));
  const [rotateCode, isRotating] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Replace the code?',
      message: 'The current code and its link stop working. Members keep their access.',
      confirmLabel: 'Replace',
    });
    if (!isConfirmed) return;
    await organizationApi.applyChange(id, { kind: 'rotate_invite_code', unitId });
    await query.refetch();
  });
  return (
    <SettingsGroup title="Invitation" footnote={`Anyone with this code can join as a member of ${unitName}.`}>
      {unitOptions.length > 1 && (
        <Stack style={styles.invitation}>
          <SelectField label="Invite to" options={unitOptions} value={unitId} onChange={setSelectedUnitId} />
        </Stack>
      )}
      {query.isSuccess ? (
        <InviteCode inviteCode={query.data} organizationName={name} />
      ) : (
        <QueryStatusItem query={query} />
      )}
      <SettingsItem icon={RefreshCw} title="Replace the code" busy={isRotating} onPress={rotateCode} />
    </SettingsGroup>
  );
}
