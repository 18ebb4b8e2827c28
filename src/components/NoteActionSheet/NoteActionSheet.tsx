import { getNoteTitle, type Note } from '@cuemark/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Captions from 'lucide-react-native/icons/captions';
import FileText from 'lucide-react-native/icons/file-text';
import Trash from 'lucide-react-native/icons/trash';
import { useServices } from '../../hooks/useServices';
import { isOwnNote, trashNote, updateNote } from '../../notes';
import { ActionSheet, type SheetAction } from '../ActionSheet';
import { useConfirm } from '../ConfirmDialog';
import { useToast } from '../ToastHost';
import { useAsyncAction } from '../useAsyncAction';

interface NoteActionSheetProps {
  note: Note;
  visible: boolean;
  onClose: () => void;
  /** Listed before the share actions. */
  leadingActions?: readonly SheetAction[];
  onDeleted?: () => void;
}

export function NoteActionSheet({
  note,
  leadingActions = [],
  onDeleted,
  ...sheetProps
}: NoteActionSheetProps) {
  const { database, dependencies, noteSharing } = useServices();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const [shareMarkdown] = useAsyncAction(noteSharing.shareMarkdown);
  const [shareSrt] = useAsyncAction(noteSharing.shareSrt);
  const [shareAudio] = useAsyncAction(noteSharing.shareAudio);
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

  const { audio } = note;
  const actions: SheetAction[] = [
    ...leadingActions,
    { label: 'Share as Markdown', icon: FileText, onPress: () => shareMarkdown(note) },
  ];
  if (note.transcriptVersion > 0)
    actions.push({ label: 'Share transcript as SRT', icon: Captions, onPress: () => shareSrt(note) });
  if (audio) actions.push({ label: 'Share audio', icon: AudioLines, onPress: () => shareAudio(note, audio) });
  if (isOwnNote(database, note))
    actions.push({ label: 'Delete', icon: Trash, destructive: true, onPress: deleteNote });

  return <ActionSheet {...sheetProps} title={getNoteTitle(note)} actions={actions} />;
}
