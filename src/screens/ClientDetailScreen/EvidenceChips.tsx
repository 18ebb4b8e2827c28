import type { SuggestionDecision } from '@cuemark/domain';
import { TimestampChip } from '../../components';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

function EvidenceChip({ decision: { noteId, startMs } }: { decision: SuggestionDecision }) {
  const { player } = useServices();
  const note = useRecord('notes', noteId);
  if (!note || note.deletedAt !== null) return null;
  return <TimestampChip offsetMs={startMs} onPress={(offsetMs) => player.playAt(noteId, offsetMs)} />;
}

/** Plays the moments at which an accepted value was said. */
export function EvidenceChips({ decisions }: { decisions: readonly SuggestionDecision[] }) {
  return decisions.map((decision) => <EvidenceChip key={decision.id} decision={decision} />);
}
