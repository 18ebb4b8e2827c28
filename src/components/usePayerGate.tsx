import type { Note } from '@cuemark/domain';
import { useState } from 'react';
import { useEntitlementGate } from '../hooks/useEntitlementGate';
import { usePayingOrganization } from '../hooks/usePayingOrganization';
import { useRecord } from '../hooks/useRecords';
import { useServices } from '../hooks/useServices';
import { describeNoteMove } from '../organizations';
import { Dialog } from './Dialog';

type PayerChoice = 'organization' | 'user' | null;

interface PayerRequest {
  title: string;
  message: string;
  resolve: (choice: PayerChoice) => void;
}

interface SharingAction {
  label: string;
  onShare: (orgId: string) => Promise<void> | void;
}

/** Like `useEntitlementGate`, but before the Paywall it offers to share a private note with an organisation that pays. */
export function usePayerGate(
  note: Pick<Note, 'id' | 'orgId' | 'clientId'>,
  requiredMinutes: number,
  { label, onShare }: SharingAction,
) {
  const services = useServices();
  const requireEntitlement = useEntitlementGate();
  const client = useRecord('clients', note.clientId);
  const { organization, canUserPay } = usePayingOrganization(note, requiredMinutes);
  const [request, setRequest] = useState<PayerRequest>();

  async function requirePayer() {
    if (organization && !canUserPay) {
      const title = 'Use team minutes?';
      const message = `${organization.name} pays for this note if you share it. ${describeNoteMove(organization, client)}`;
      const choice = await new Promise<PayerChoice>((resolve) => setRequest({ title, message, resolve }));
      setRequest(undefined);
      if (choice === null) return null;
      if (choice === 'organization') {
        await onShare(organization.id);
        return services;
      }
    }
    return requireEntitlement({ feature: 'ai', requiredMinutes, orgId: note.orgId });
  }

  const dialog = (
    <Dialog
      visible={request !== undefined}
      title={request?.title ?? ''}
      message={request?.message}
      onClose={() => request?.resolve(null)}
      actions={[
        { label, onPress: () => request?.resolve('organization') },
        { label: 'Keep private, see plans', variant: 'tinted', onPress: () => request?.resolve('user') },
        { label: 'Cancel', variant: 'outlined', onPress: () => request?.resolve(null) },
      ]}
    />
  );
  return { requirePayer, dialog };
}
