import type { Note } from '@cuemark/domain';
import type { ClipRange } from '../../exporting';
import { BottomSheet } from '../BottomSheet';
import { ClipForm } from './ClipForm';

interface ClipSheetProps {
  note: Note;
  /** The range that the sheet opens with. */
  range: ClipRange;
  visible: boolean;
  onClose: () => void;
}

export function ClipSheet({ note, range, ...sheetProps }: ClipSheetProps) {
  return (
    <BottomSheet {...sheetProps} title="Share a clip">
      <ClipForm note={note} initialRange={range} />
    </BottomSheet>
  );
}
