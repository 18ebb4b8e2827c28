import { useDeferredValue, useEffect } from 'react';
import {
  ClientComments,
  ConflictBanner,
  Deferred,
  MatchSection,
  MediaBars,
  ProductHistory,
  Screen,
  UnavailableScreen,
  useHasActiveMedia,
} from '../../components';
import { useClientBrief } from '../../hooks/useClientBrief';
import { useMatches } from '../../hooks/useMatches';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { AssignmentSection, ReleaseWarningBanner } from './AssignmentSection';
import { BriefSection } from './BriefSection';
import { ClientActions } from './ClientActions';
import { ClientDetails, ClientRequirements } from './ClientFields';
import { ClientHeader } from './ClientHeader';
import { ClientOverview } from './ClientOverview';
import { ClientSuggestions } from './ClientSuggestions';
import { DealSection } from './DealSection';
import { FollowUpSection } from './FollowUpSection';
import { LinkedNotes } from './LinkedNotes';
import { MergeSection } from './MergeSection';
import { NextSteps } from './NextSteps';
import type { ClientSectionProps } from './types';

function ClientSections(sectionProps: ClientSectionProps) {
  const { client, workspace } = sectionProps;
  const { orgId } = workspace;
  const matches = useMatches(client, 'matches');
  const brief = useClientBrief(client, matches);
  return (
    <>
      {orgId && <ReleaseWarningBanner {...sectionProps} />}
      <NextSteps {...sectionProps} brief={brief} />
      <ClientActions {...sectionProps} />
      <BriefSection {...sectionProps} brief={brief} />
      <Deferred>
        <ClientSuggestions {...sectionProps} />
        <DealSection {...sectionProps} />
        <ClientComments client={client} />
        <FollowUpSection {...sectionProps} />
        <LinkedNotes {...sectionProps} />
        <MatchSection record={client} workspace={workspace} matches={matches} />
        <ProductHistory record={client} workspace={workspace} />
        <ClientRequirements {...sectionProps} />
        <ClientDetails {...sectionProps} />
        {orgId && <AssignmentSection client={client} orgId={orgId} />}
        <MergeSection {...sectionProps} />
      </Deferred>
    </>
  );
}

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>) {
  const { clientId } = route.params;
  const { sync } = useServices();
  const client = useRecord('clients', clientId);
  // After a save, the top of the screen is painted before the sections are updated.
  const deferredClient = useDeferredValue(client);
  const workspace = useWorkspaceById(client?.orgId ?? null);
  const hasActiveMedia = useHasActiveMedia();
  const { orgId } = workspace;
  useEffect(() => sync.watchClientChildren({ id: clientId, orgId }), [sync, orgId, clientId]);
  if (!client) return <UnavailableScreen noun="client" />;

  return (
    <Screen
      key={clientId}
      scroll
      header={<ClientHeader client={client} workspace={workspace} />}
      footer={hasActiveMedia && <MediaBars />}
      footerPadded={false}
    >
      <ConflictBanner recordId={clientId} />
      <ClientOverview client={client} workspace={workspace} />
      <ClientSections
        client={deferredClient?.id === clientId ? deferredClient : client}
        workspace={workspace}
      />
    </Screen>
  );
}
