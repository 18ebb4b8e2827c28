import {
  type Client,
  CLIENT_FIELD_LABELS,
  CUSTOM_FIELD_PREFIX,
  formatBudget,
  TEMPLATES,
} from '@cuemark/domain';
import { DetailItem, FieldValueGroup, SettingsGroup } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { getFieldEvidence } from '../../suggestions';
import { EvidenceChips } from './EvidenceChips';
import type { ClientSectionProps } from './types';

const FIELD_LABELS = { ...CLIENT_FIELD_LABELS, budget: 'Budget' };

export function FieldEvidence({ client, fieldKey }: { client: Client; fieldKey: string }) {
  const decisions = useRecordsBy('suggestionDecisions', 'clientId', client.id);
  return <EvidenceChips decisions={getFieldEvidence(client, decisions, fieldKey)} />;
}

interface StandardFieldGroupProps {
  title?: string;
  client: Client;
  entries: [fieldKey: keyof typeof FIELD_LABELS, value: string | null][];
}

function StandardFieldGroup({ title, client, entries }: StandardFieldGroupProps) {
  const rows = entries.flatMap(([fieldKey, value]) =>
    value
      ? [
          <DetailItem
            key={fieldKey}
            label={FIELD_LABELS[fieldKey]}
            value={value}
            trailing={<FieldEvidence client={client} fieldKey={fieldKey} />}
          />,
        ]
      : [],
  );
  return rows.length > 0 ? <SettingsGroup title={title}>{rows}</SettingsGroup> : null;
}

export function ClientRequirements({ client, workspace }: ClientSectionProps) {
  return (
    <StandardFieldGroup
      title="Looking for"
      client={client}
      entries={[
        ['budget', formatBudget(client, workspace.currency)],
        [
          'preferredAreas',
          TEMPLATES[workspace.templateId].usesAreas ? client.preferredAreas.join(', ') : null,
        ],
        ['needs', client.needs],
      ]}
    />
  );
}

export function ClientDetails({ client, workspace }: ClientSectionProps) {
  return (
    <>
      <FieldValueGroup
        workspace={workspace}
        scope="client"
        values={client.customFields}
        renderTrailing={(key) => <FieldEvidence client={client} fieldKey={CUSTOM_FIELD_PREFIX + key} />}
      />
      <StandardFieldGroup
        title="Contact"
        client={client}
        entries={[
          ['phone', client.phone],
          ['otherPhones', client.otherPhones.join('\n')],
          ['email', client.email],
          ['otherEmails', client.otherEmails.join('\n')],
        ]}
      />
      <StandardFieldGroup client={client} entries={[['notes', client.notes]]} />
    </>
  );
}
