import { getNoteTitle, type Note } from '@cuemark/domain';
import Contact from 'lucide-react-native/icons/contact';
import { useDeferredValue, useMemo } from 'react';
import { useServices } from '../../hooks/useServices';
import { useTranscript } from '../../hooks/useTranscript';
import { useNoteWorkspace } from '../../hooks/useWorkspace';
import { useClients } from '../../hooks/useWorkspaceRecords';
import { isOwnNote, setNoteClient } from '../../notes';
import { findNamedClient } from '../../visits';
import { Banner } from '../Banner';
import { useAsyncAction } from '../useAsyncAction';
import { useDismissal } from '../useDismissal';

/** About an hour of speech. It bounds the work for the longest recordings. */
const MAX_TEXT_LENGTH = 50_000;

function NamedClientBanner({ note, onClose }: { note: Note; onClose: () => void }) {
  const { database } = useServices();
  const clients = useClients(useNoteWorkspace(note).orgId);
  const { segments } = useTranscript(note);
  const texts = [
    getNoteTitle(note),
    ...Object.values(note.speakerNames).map((name) => `${name},`),
    note.body,
    ...segments.map((segment) => segment.text),
  ];
  const text = useDeferredValue(texts.join('\n').slice(0, MAX_TEXT_LENGTH), '');
  const client = useMemo(
    () => (text && clients.length > 0 ? findNamedClient(text, clients) : undefined),
    [text, clients],
  );
  const [linkClient] = useAsyncAction((clientId: string) => setNoteClient(database, note.id, clientId));
  if (!client) return null;
  return (
    <Banner
      inset={false}
      icon={Contact}
      title={`Is this note about ${client.name}?`}
      action={{ label: 'Link client', onPress: () => linkClient(client.id) }}
      onClose={onClose}
    />
  );
}

/** Offers to link a note without a client to the one that it names. */
export function ClientLinkOffer({ note }: { note: Note }) {
  const { database } = useServices();
  const [isDismissed, dismissBanner] = useDismissal(`clientLink-${note.id}`);
  if (note.clientId !== null || isDismissed || !isOwnNote(database, note)) return null;
  return <NamedClientBanner note={note} onClose={dismissBanner} />;
}
