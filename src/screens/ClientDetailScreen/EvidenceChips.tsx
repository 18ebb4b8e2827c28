import type { SuggestionDecision } from '@cuemark/domain';
import { NoteTimestampChip } from '../../components';
import { useRecord } from '../../hooks/useRecords';

function EvidenceChip({ decision: { noteId, startMs } }: { decision: SuggestionDecision }) {
  const note = useRecord('notes', noteId);
  if (!note || note.deletedAt !== null) return null;
  return <NoteTimestampChip noteId={noteId} startMs={startMs} />;
}

/** Plays the moments at which an accepted value was said. */
export function EvidenceChips({ decisions }: { decisions: readonly SuggestionDecision[] }) {
  return decisions.map((decision) => <EvidenceChip key={decision.id} decision={decision} />);
}
