import { ClientBadges, Stack, Text } from '../../components';
import type { ClientSectionProps } from './types';
import { useClientRisk } from './useClientRisk';

/** The header truncates a longer name on most phones. */
const MAX_HEADER_NAME_LENGTH = 20;

export function ClientOverview({ client, workspace }: ClientSectionProps) {
  const { priority } = useClientRisk({ client, workspace });
  return (
    <Stack gap="xs">
      {client.name.length > MAX_HEADER_NAME_LENGTH && (
        <Text variant="headline" selectable>
          {client.name}
        </Text>
      )}
      {client.company ? <Text color="textSecondary">{client.company}</Text> : null}
      <ClientBadges client={client} priority={priority} />
    </Stack>
  );
}
