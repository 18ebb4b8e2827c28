import { canDeleteClient, CLIENT_RETENTION_DAYS } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { deleteClient } from '../../clients';
import { RecordHeader } from '../../components';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useReleaseAndLeave } from './AssignmentSection';
import type { ClientSectionProps } from './types';

const RELEASE_REASON = 'Only a manager can delete a client that has changed hands or that others worked on.';

/** For a client that the user may not delete, Delete offers the release instead. */
export function ClientHeader({ client, workspace }: ClientSectionProps) {
  const { id: clientId, orgId } = client;
  const navigation = useNavigation();
  const { database } = useServices();
  const [releaseClients] = useReleaseAndLeave(orgId ?? '');
  const relatedRecords = [
    ...useRecordsBy('followUps', 'clientId', clientId),
    ...useRecordsBy('clientComments', 'clientId', clientId),
    ...useRecordsBy('notes', 'clientId', clientId),
  ];
  const canDelete = orgId === null || canDeleteClient(client, relatedRecords);
  return (
    <RecordHeader
      noun="client"
      title={client.name}
      record={client}
      workspace={workspace}
      deletionConsequence="Follow-ups are deleted too. Linked notes are kept."
      undoMessage={
        client.assigneeId ? `A manager can restore the client for ${CLIENT_RETENTION_DAYS} days.` : undefined
      }
      onEdit={() => navigation.navigate('ClientForm', { clientId })}
      onDelete={() => deleteClient(database, clientId)}
      onDeleteBlocked={canDelete ? undefined : () => releaseClients([client], RELEASE_REASON)}
    />
  );
}
