import { type Membership, TEMPLATES } from '@cuemark/domain';
import { useState } from 'react';
import { Card, Dialog, SelectField, Text, useAsyncAction, useToast } from '../../components';
import { type OrganizationView, useClientCounter } from '../../hooks/useOrganization';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useProducts } from '../../hooks/useWorkspaceRecords';
import { describeHandover, getMemberName } from '../../organizations';

interface RemoveMemberDialogProps {
  view: OrganizationView;
  /** The dialog is open while this is set. */
  member: Membership | null;
  onClose: () => void;
}

export function RemoveMemberDialog({
  view: { organization, managedMembers },
  member,
  onClose,
}: RemoveMemberDialogProps) {
  const { organizationApi } = useServices();
  const { showToast } = useToast();
  const countClients = useClientCounter(organization.id);
  const products = useProducts(organization.id);
  const notes = useRecordsBy('notes', 'orgId', organization.id);
  const [successorId, setSuccessorId] = useState<string | null>(null);
  const memberId = member?.userId ?? '';
  const memberName = member ? getMemberName(member) : '';
  const candidates = managedMembers.filter(({ userId }) => userId !== memberId);
  const successor = candidates.find(({ userId }) => userId === successorId);
  const previewLines = describeHandover({
    clientCount: countClients(memberId),
    productCount: products.filter(({ ownerId }) => ownerId === memberId).length,
    noteCount: notes.filter(({ ownerId, deletedAt }) => ownerId === memberId && deletedAt === null).length,
    productNoun: TEMPLATES[organization.templateId].productNoun.singular,
    successor: successor
      ? { name: getMemberName(successor), clientCount: countClients(successor.userId) }
      : null,
    rules: organization,
  });

  function closeDialog() {
    setSuccessorId(null);
    onClose();
  }
  const [removeMember, isRemoving] = useAsyncAction(async () => {
    await organizationApi.applyChange(organization.id, { kind: 'remove_member', memberId, successorId });
    closeDialog();
    showToast(`${memberName} was removed`);
  });

  return (
    <Dialog
      visible={member !== null}
      title={`Remove ${memberName}?`}
      message="Their access ends at once, and the invitation code is replaced. Their follow-ups and shared notes are kept."
      onClose={closeDialog}
      actions={[
        { label: 'Remove member', variant: 'destructive', busy: isRemoving, onPress: removeMember },
        { label: 'Cancel', variant: 'outlined', onPress: closeDialog },
      ]}
    >
      {previewLines.length > 0 && (
        <>
          <SelectField
            label="Hand over to"
            placeholder="Nobody"
            options={candidates.map((candidate) => ({
              value: candidate.userId,
              label: getMemberName(candidate),
            }))}
            value={successorId}
            onChange={setSuccessorId}
            clearable
          />
          <Card tone="accent">
            <Text aria-live="polite">{previewLines.join('\n')}</Text>
          </Card>
        </>
      )}
    </Dialog>
  );
}
