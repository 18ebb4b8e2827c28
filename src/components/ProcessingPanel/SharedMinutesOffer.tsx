import type { Note } from '@cuemark/domain';
import Building from 'lucide-react-native/icons/building';
import { usePayingOrganization } from '../../hooks/usePayingOrganization';
import { Button } from '../Button';
import { useNoteMove } from '../useNoteMove';

/** Renders nothing unless `note` is private, and an organisation would pay for it once it is shared. */
export function SharedMinutesOffer({ note, requiredMinutes }: { note: Note; requiredMinutes: number }) {
  const { organization } = usePayingOrganization(note, requiredMinutes);
  const [moveNote, isMoving] = useNoteMove(note);
  if (!organization) return null;
  return (
    <Button
      label="Share to use team minutes"
      icon={Building}
      variant="tinted"
      busy={isMoving}
      onPress={() => moveNote(organization)}
    />
  );
}
