import type { Client, Note } from '@cuemark/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { canAddFollowUp, describeSchedule } from '../../clients';
import { LoadingState, Screen, UnavailableScreen } from '../../components';
import { useClientBrief } from '../../hooks/useClientBrief';
import { useClock } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useWorkspaceById } from '../../hooks/useWorkspace';
import type { ScreenProps } from '../../types';
import { type MessageParts, readRecap } from '../../visits';
import { MessageComposer } from './MessageComposer';

/** A memo holds the user's own thoughts about the client. */
const isConversation = (note: Note | undefined) => note?.scenario !== 'memo';

function ComposerLoader({ client }: { client: Client }) {
  const { database, noteResults } = useServices();
  const { now } = useClock();
  const workspace = useWorkspaceById(client.orgId);
  const { businessCard, displayName } = useProfile();
  const { notes, promises, feedback, nextSteps, isLoading } = useClientBrief(client, []);
  const lastNote = notes.find((note) => note.outputsVersion > 0 && isConversation(note));
  const { data: recap = [], isFetching } = useQuery({
    queryKey: ['recap', lastNote?.id, feedback],
    queryFn: async () => (lastNote ? readRecap(database, noteResults, lastNote, feedback) : []),
    staleTime: 0,
  });
  // Set once, so that sync cannot change an open message.
  const [parts, setParts] = useState<MessageParts>();
  if (!parts && !isLoading && !isFetching) {
    setParts({
      client,
      workspace,
      senderName: businessCard.name || displayName,
      recap,
      promises: {
        user: promises.user.filter(({ note }) => isConversation(note)),
        client: promises.client.filter(({ note }) => isConversation(note)),
      },
      appointments: nextSteps.filter(
        (item) => item.kind === 'appointment' && describeSchedule(item, now)?.isOverdue === false,
      ),
    });
  }
  if (!canAddFollowUp(workspace, client)) return <UnavailableScreen noun="client" />;
  return parts ? (
    <MessageComposer parts={parts} />
  ) : (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

export function SendFollowUpScreen({ route }: ScreenProps<'SendFollowUp'>) {
  const client = useRecord('clients', route.params.clientId);
  return client ? <ComposerLoader key={client.id} client={client} /> : <UnavailableScreen noun="client" />;
}
