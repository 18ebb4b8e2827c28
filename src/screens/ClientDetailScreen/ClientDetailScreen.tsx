import { useEffect } from 'react';
import { deleteClient } from '../../clients';
import { Screen } from '../../components';
import { MatchSection } from '../../components/MatchSection';
import { MediaBars, useHasActiveMedia } from '../../components/MediaBars';
import { RecordHeader } from '../../components/RecordHeader';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { AssignmentSection, ReleaseWarningBanner } from './AssignmentSection';
import { ClientActions } from './ClientActions';
import { ClientDetails, ClientRequirements } from './ClientFields';
import { ClientOverview } from './ClientOverview';
import { ClientSuggestions } from './ClientSuggestions';
import { FollowUpSection } from './FollowUpSection';
import { LinkedNotes } from './LinkedNotes';

export function ClientDetailScreen({ route, navigation }: ScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const { database, sync } = useServices();
  const client = useRecord('clients', clientId);
  const workspace = useWorkspaceById(client?.orgId ?? null);
  const hasActiveMedia = useHasActiveMedia();
  const { orgId } = workspace;
  useEffect(() => sync.watchFollowUps({ id: clientId, orgId }), [sync, orgId, clientId]);
  if (!client) return <UnavailableScreen noun="client" />;

  const sectionProps = { client, workspace };
  return (
    <Screen
      key={clientId}
      scroll
      header={
        <RecordHeader
          noun="client"
          record={client}
          workspace={workspace}
          deletionConsequence="Follow-ups are deleted too. Linked notes are kept."
          onEdit={() => navigation.navigate('ClientForm', { clientId })}
          onDelete={() => deleteClient(database, clientId)}
        />
      }
      footer={hasActiveMedia && <MediaBars />}
      footerPadded={false}
    >
      <ClientOverview {...sectionProps} />
      {orgId && <ReleaseWarningBanner {...sectionProps} />}
      <ClientActions {...sectionProps} />
      <ClientSuggestions {...sectionProps} />
      <ClientRequirements {...sectionProps} />
      <MatchSection record={client} workspace={workspace} />
      <FollowUpSection {...sectionProps} />
      <LinkedNotes {...sectionProps} />
      <ClientDetails {...sectionProps} />
      {orgId && <AssignmentSection client={client} orgId={orgId} />}
    </Screen>
  );
}
