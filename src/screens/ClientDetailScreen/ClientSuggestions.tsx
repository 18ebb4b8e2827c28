import type { Client, Note } from '@cuemark/domain';
import { SuggestionList } from '../../components';
import { useSuggestions } from '../../hooks/useSuggestions';
import { formatDate } from '../../utils/format';
import type { ClientSectionProps } from './types';
import { useLinkedNotes } from './useLinkedNotes';

/** Older notes offer their suggestions on Note detail only. */
const MAX_NOTE_COUNT = 2;

function NoteSuggestionGroup({ note, client }: { note: Note; client: Client }) {
  const pending = useSuggestions(note, client);
  if (pending.suggestions.length === 0) return null;
  return (
    <SuggestionList
      paged
      title={`Suggestions from ${formatDate(note.createdAt)}`}
      {...pending}
      client={client}
    />
  );
}

export function ClientSuggestions({ client }: ClientSectionProps) {
  return useLinkedNotes(client)
    .filter(({ transcriptVersion }) => transcriptVersion > 0)
    .slice(0, MAX_NOTE_COUNT)
    .map((note) => <NoteSuggestionGroup key={note.id} note={note} client={client} />);
}
