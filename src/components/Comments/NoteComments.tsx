import type { Note } from '@cuemark/domain';
import { useState } from 'react';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { formatOffset } from '../../utils/format';
import { CommentGroup } from './CommentGroup';
import { CommentSheet } from './CommentSheet';

interface NoteCommentSheetProps {
  note: Note;
  /** Null for a note without audio. */
  atMs: number | null;
  visible: boolean;
  onClose: () => void;
}

export function NoteCommentSheet({
  note: { id: noteId, orgId },
  atMs,
  ...sheetProps
}: NoteCommentSheetProps) {
  if (orgId === null) return null;
  return (
    <CommentSheet
      {...sheetProps}
      title={atMs === null ? 'New comment' : `Comment at ${formatOffset(atMs)}`}
      hint="Everyone in the organisation can read it."
      target={{ orgId, noteId, atMs }}
    />
  );
}

/** Renders nothing for a private note. */
export function NoteComments({ note }: { note: Note }) {
  const { player } = useServices();
  const comments = useRecordsBy('noteComments', 'noteId', note.id);
  const [sheetState, setSheetState] = useState<{ visible: boolean; atMs: number | null }>({
    visible: false,
    atMs: null,
  });
  if (note.orgId === null) return null;
  return (
    <>
      <CommentGroup
        subjectId={note.id}
        comments={comments}
        emptyMessage={
          note.audio
            ? 'Play to a moment and comment on it for your colleagues.'
            : 'Ask or tell your colleagues about this note.'
        }
        onAdd={() =>
          setSheetState({ visible: true, atMs: note.audio && Math.floor(player.getPosition(note.id)) })
        }
      />
      <NoteCommentSheet
        note={note}
        {...sheetState}
        onClose={() => setSheetState({ ...sheetState, visible: false })}
      />
    </>
  );
}
