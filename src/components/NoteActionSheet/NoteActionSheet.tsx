import { getNoteTitle, type Note } from '@cuemark/domain';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { isOwnNote, trashNote, updateNote } from '../../notes';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { useConfirm } from '../ConfirmDialog';
import { ShareSheet } from '../ShareSheet';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';

interface NoteActionSheetProps {
  note: Note;
  visible: boolean;
  onClose: () => void;
  /** Listed between Share and Delete. */
  leadingActions?: readonly SheetAction[];
  onDeleted?: () => void;
}

export function NoteActionSheet({
  note,
  leadingActions = [],
  onDeleted,
  ...sheetProps
}: NoteActionSheetProps) {
  const { database, dependencies } = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [isSharing, setIsSharing] = useState(false);
  const [restoreNote] = useAsyncAction((noteId: string) => updateNote(database, noteId, { deletedAt: null }));
  const [deleteNote] = useAsyncAction(async () => {
    const audience = note.orgId === null ? '' : ' Your organisation will no longer see it.';
    const message = `It moves to Trash, where you can restore it for 30 days.${audience}`;
    if (!(await confirm({ title: 'Delete this note?', message, confirmLabel: 'Delete', destructive: true })))
      return;
    await trashNote(database, note, dependencies.clock.now());
    showToast('Moved to Trash', { label: 'Undo', onPress: () => restoreNote(note.id) });
    onDeleted?.();
  });

  const actions: SheetAction[] = [
    { label: 'Share', icon: Share, onPress: () => setIsSharing(true) },
    ...leadingActions,
  ];
  if (isOwnNote(database, note))
    actions.push({ label: 'Delete', icon: Trash, destructive: true, onPress: deleteNote });

  return (
    <>
      <ActionSheet {...sheetProps} title={getNoteTitle(note)} actions={actions} />
      <ShareSheet note={note} visible={isSharing} onClose={() => setIsSharing(false)} />
    </>
  );
}
