import { CLIENT_RETENTION_DAYS, type DeletedClient } from '@cuemark/domain';
import pluralize from 'pluralize';
import {
  Button,
  PagedGroup,
  QueryStatusItem,
  SettingsItem,
  useAsyncAction,
  useToast,
} from '../../components';
import { useMemberName } from '../../hooks/useMemberName';
import { useOrganizationQuery } from '../../hooks/useOrganizationQueries';
import { useServices } from '../../hooks/useServices';
import { formatDate } from '../../utils/format';

interface DeletedClientRowProps {
  orgId: string;
  client: DeletedClient;
  onRestore: () => Promise<void>;
}

function DeletedClientRow({ orgId, client, onRestore }: DeletedClientRowProps) {
  const actorName = useMemberName(orgId, client.actorId) ?? 'you';
  const [restoreClient, isRestoring] = useAsyncAction(onRestore);
  return (
    <SettingsItem
      title={client.name}
      description={`Deleted ${formatDate(client.deletedAt)} by ${actorName}`}
      trailing={
        <Button
          label="Restore"
          aria-label={`Restore ${client.name}`}
          variant="tinted"
          size="small"
          busy={isRestoring}
          onPress={restoreClient}
        />
      }
    />
  );
}

export function DeletedClients({ orgId }: { orgId: string }) {
  const { organizationApi } = useServices();
  const { showToast } = useToast();
  const query = useOrganizationQuery(['deletedClients', orgId], (api) => api.listDeletedClients(orgId));
  const clients = query.data ?? [];

  async function restoreClients(clientIds: string[]) {
    const restoredCount = await organizationApi.restoreClients(orgId, clientIds);
    showToast(`${pluralize('client', restoredCount, true)} restored to the pool`);
    await query.refetch();
  }
  const [restoreAll, isRestoringAll] = useAsyncAction(() => restoreClients(clients.map(({ id }) => id)));

  return (
    <PagedGroup
      title="Deleted clients"
      action={
        clients.length > 1
          ? { label: `Restore all ${clients.length}`, busy: isRestoringAll, onPress: restoreAll }
          : undefined
      }
      footnote={`For ${CLIENT_RETENTION_DAYS} days, a deleted client can return to the pool with their follow-ups, comments and history.`}
      items={clients}
      renderItem={(client) => (
        <DeletedClientRow
          key={client.id}
          orgId={orgId}
          client={client}
          onRestore={() => restoreClients([client.id])}
        />
      )}
    >
      {!query.data && <QueryStatusItem query={query} />}
      {query.data?.length === 0 && <SettingsItem title="No deleted clients" />}
    </PagedGroup>
  );
}
