import { getRemainingCapacity, type Membership } from '@cuemark/domain';
import pluralize from 'pluralize';
import { useCallback, useState } from 'react';
import { type OrganizationView, useClientCounter } from '../../hooks/useOrganization';
import { formatUnitPath, getMemberName, searchMembers, type SelectedClient } from '../../organizations';
import { PickerSheet } from '../PickerSheet';
import { SettingsItem } from '../SettingsItem';
import { useToast } from '../ToastHost';
import { useAssignClients } from '../useAssignClients';
import { useAsyncAction } from '../useAsyncAction';

interface AssignSheetProps {
  visible: boolean;
  view: OrganizationView;
  clients: readonly SelectedClient[];
  onClose: () => void;
  /** Called once `clients` is outdated: after the assignment, or when one of them had changed hands. */
  onSettled?: () => void;
}

/** Assigns `clients` to a member of the user's subtree who has the capacity for all of them. */
export function AssignSheet({ visible, view, clients, onClose, onSettled }: AssignSheetProps) {
  const { organization, units, managedMembers } = view;
  const closeSettledSheet = () => {
    onClose();
    onSettled?.();
  };
  const requestAssignment = useAssignClients(organization.id, closeSettledSheet);
  const { showToast } = useToast();
  const countClients = useClientCounter(organization.id);
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const findMembers = useCallback((query: string) => searchMembers(managedMembers, query), [managedMembers]);
  const countLabel = pluralize('client', clients.length, true);
  const [assignClients, isAssigning] = useAsyncAction(async (member: Membership) => {
    setAssigneeId(member.userId);
    await requestAssignment(clients, member.userId);
    showToast(`${countLabel} assigned to ${getMemberName(member)}`);
    closeSettledSheet();
  });

  function renderMember(member: Membership) {
    const clientCount = countClients(member.userId);
    const addedCount = clients.filter((client) => client.assigneeId !== member.userId).length;
    const isOverLimit = addedCount > getRemainingCapacity(clientCount, organization);
    return (
      <SettingsItem
        title={getMemberName(member)}
        description={isOverLimit ? 'Would exceed the claim limit' : formatUnitPath(units, member.unitId)}
        value={`${clientCount} of ${organization.poolClaimLimit}`}
        disabled={isOverLimit || addedCount === 0}
        busy={isAssigning && assigneeId === member.userId}
        onPress={() => assignClients(member)}
      />
    );
  }

  return (
    <PickerSheet
      visible={visible}
      title={`Assign ${countLabel} to`}
      searchLabel="Search members"
      emptyMessage="Your units have no members yet."
      findItems={findMembers}
      renderItem={renderMember}
      onClose={onClose}
    />
  );
}
