import { findPayer, type Note } from '@cuemark/domain';
import Building from 'lucide-react-native/icons/building';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useServerTime } from '../../hooks/useServerTime';
import { useWorkspace } from '../../hooks/useWorkspace';
import { Button } from '../Button';
import { useNoteMove } from '../useNoteMove';

/** Renders nothing unless `note` is private, and the selected organisation would pay for it once it is shared. */
export function SharedMinutesOffer({ note, requiredMinutes }: { note: Note; requiredMinutes: number }) {
  const { orgId, name } = useWorkspace();
  const payer = findPayer(useEntitlements(orgId).payers, { feature: 'ai', requiredMinutes }, useServerTime());
  const [moveNote, isMoving] = useNoteMove(note);
  if (note.orgId !== null || orgId === null || payer?.orgId !== orgId) return null;
  return (
    <Button
      label="Share to use team minutes"
      icon={Building}
      variant="tinted"
      busy={isMoving}
      onPress={() => moveNote({ id: orgId, name })}
    />
  );
}
