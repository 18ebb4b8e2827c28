import { type Client, formatMoney } from '@cuemark/domain';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { useState } from 'react';
import { canEditRecord, describeClose } from '../../clients';
import { DealSheet, SettingsGroup, SettingsItem } from '../../components';
import { useRiskContext } from '../../hooks/useRiskContext';
import type { ClientSectionProps } from './types';

export function DealSection({ client, workspace }: ClientSectionProps) {
  const [editedClient, setEditedClient] = useState<Client | null>(null);
  const closeText = describeClose(client, useRiskContext(workspace).today);
  const isEditable = canEditRecord(workspace, client);
  const isBlank = !client.dealValue && !closeText;
  if (isBlank && !isEditable) return null;
  return (
    <>
      <SettingsGroup>
        <SettingsItem
          icon={SquareKanban}
          title={
            client.dealValue ? `Deal worth ${formatMoney(client.dealValue, workspace.currency)}` : 'Deal'
          }
          description={isBlank ? 'Set its stage, value and date' : closeText}
          onPress={isEditable ? () => setEditedClient(client) : undefined}
        />
      </SettingsGroup>
      <DealSheet client={editedClient} workspace={workspace} onClose={() => setEditedClient(null)} />
    </>
  );
}
