import type { Note } from '@cuemark/domain';
import { useState } from 'react';
import { useEntitlementGate } from '../../hooks/useEntitlementGate';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { describeNoteMove, moveNoteToOrganization } from '../../organizations';
import { Dialog } from '../Dialog';
import { usePayingOrganization } from './usePayingOrganization';

type PayerChoice = 'organization' | 'user' | null;

interface PayerRequest {
  title: string;
  message: string;
  resolve: (choice: PayerChoice) => void;
}

/** Like `useEntitlementGate`, but before the Paywall it offers to share a private note with an organisation that pays. */
export function usePayerGate(note: Note, requiredMinutes: number) {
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
        await moveNoteToOrganization(services, note, organization.id);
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
        { label: 'Share and process', onPress: () => request?.resolve('organization') },
        { label: 'Keep private, see plans', variant: 'tinted', onPress: () => request?.resolve('user') },
        { label: 'Cancel', variant: 'outlined', onPress: () => request?.resolve(null) },
      ]}
    />
  );
  return { requirePayer, dialog };
}
