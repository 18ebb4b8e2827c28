import { getNoteTitle, type Note } from '@cuemark/domain';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import pluralize from 'pluralize';
import { useMemo } from 'react';
import {
  Button,
  Header,
  IconButton,
  ListRow,
  MinorEmptyState,
  NotePreview,
  NoteThumbnail,
  Screen,
  Text,
  useAsyncAction,
  useConfirm,
  useToast,
  VirtualList,
} from '../../components';
import { useClock } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import {
  formatNoteDetails,
  getRemainingTrashDays,
  listTrashedNotes,
  removeTrashedNotes,
  updateNote,
} from '../../notes';
import type { ScreenProps } from '../../types';

function formatRemainingTime(note: Note, now: number): string {
  const dayCount = getRemainingTrashDays(note, now);
  return dayCount > 0 ? `${pluralize('day', dayCount, true)} left` : 'Will be deleted soon';
}

function describeDeletion(notes: readonly Note[]) {
  const consequence = "Audio, transcripts and attachments are deleted too. This can't be undone.";
  const [note] = notes;
  return note && notes.length === 1
    ? {
        title: `Delete “${getNoteTitle(note)}” forever?`,
        message: `${formatNoteDetails(note)}\n${consequence}`,
      }
    : { title: `Delete ${notes.length} notes forever?`, message: consequence };
}

export function TrashScreen({ navigation }: ScreenProps<'Trash'>) {
  const { database } = useServices();
  const { now } = useClock();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const allNotes = useRecords('notes');
  const notes = useMemo(() => listTrashedNotes(allNotes, database.ownerId), [allNotes, database]);

  const [restoreNote] = useAsyncAction(async (note: Note) => {
    await updateNote(database, note.id, { deletedAt: null });
    showToast('Note restored');
  });
  const [deleteForever] = useAsyncAction(async (targetNotes: readonly Note[]) => {
    const isConfirmed = await confirm({
      ...describeDeletion(targetNotes),
      confirmLabel: 'Delete forever',
      destructive: true,
    });
    if (isConfirmed)
      await removeTrashedNotes(
        database,
        targetNotes.map(({ id }) => id),
      );
  });

  function renderNote({ item: note }: { item: Note }) {
    const title = getNoteTitle(note);
    return (
      <ListRow
        title={title}
        subtitle={formatNoteDetails(note)}
        leading={<NoteThumbnail note={note} shape="square" size={40} />}
        trailing={
          <>
            <IconButton
              icon={Undo}
              label={`Restore ${title}`}
              variant="tinted"
              onPress={() => restoreNote(note)}
            />
            <IconButton
              icon={Trash}
              label={`Delete ${title} forever`}
              color="error"
              onPress={() => deleteForever([note])}
            />
          </>
        }
      >
        <NotePreview note={note} />
        <Text variant="caption" color="textTertiary">
          {formatRemainingTime(note, now)}
        </Text>
      </ListRow>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="Trash"
          caption="Kept for 30 days"
          onBack={() => navigation.goBack()}
          trailing={
            notes.length > 0 && (
              <Button label="Empty Trash" variant="text" size="small" onPress={() => deleteForever(notes)} />
            )
          }
        />
      }
    >
      {notes.length > 0 ? (
        <VirtualList data={notes} renderItem={renderNote} keyExtractor={(note) => note.id} />
      ) : (
        <MinorEmptyState
          icon={Trash}
          title="Trash is empty"
          message="Notes that you delete can be restored from here."
        />
      )}
    </Screen>
  );
}
