import type { TeamComment } from '@cuemark/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useMemberName } from '../../hooks/useMemberName';
import { useRecord, useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { markCommentsRead, removeComment } from '../../organizations';
import { formatDateTime } from '../../utils/format';
import { NoteTimestampChip } from '../AiItems';
import { useConfirm } from '../ConfirmDialog';
import { DetailItem } from '../DetailItem';
import { IconButton } from '../IconButton';
import { PagedGroup } from '../PagedGroup';
import { SettingsItem } from '../SettingsItem';
import { useAsyncAction } from '../useAsyncAction';

function CommentRow({ comment }: { comment: TeamComment }) {
  const { database } = useServices();
  const confirm = useConfirm();
  const authorName = useMemberName(comment.orgId, comment.authorId);
  const isUnread = useRecord('unreadComments', comment.id) !== undefined;
  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this comment?',
      message: 'It disappears for everyone.',
      confirmLabel: 'Delete comment',
      destructive: true,
    });
    if (isConfirmed) await removeComment(database, comment);
  });
  return (
    <DetailItem
      label={[isUnread && 'New', authorName ?? 'You', formatDateTime(comment.createdAt)]
        .filter(Boolean)
        .join(' · ')}
      value={comment.text}
      trailing={
        <>
          {'atMs' in comment && comment.atMs !== null && (
            <NoteTimestampChip noteId={comment.noteId} startMs={comment.atMs} />
          )}
          {authorName === null && (
            <IconButton
              icon={Trash}
              label="Remove comment"
              size={32}
              color="textTertiary"
              onPress={confirmDeletion}
            />
          )}
        </>
      }
    />
  );
}

interface CommentGroupProps {
  subjectId: string;
  comments: readonly TeamComment[];
  emptyMessage: string;
  onAdd: () => void;
}

/** Newest first. The group can be off screen, so showing it does not mark its comments as read. */
export function CommentGroup({ subjectId, comments, emptyMessage, onAdd }: CommentGroupProps) {
  const { database } = useServices();
  const unreadComments = useRecordsBy('unreadComments', 'subjectId', subjectId);
  const [markAsRead] = useAsyncAction(() => markCommentsRead(database, unreadComments));

  function startComment() {
    markAsRead();
    onAdd();
  }

  return (
    <PagedGroup
      title="Comments"
      action={{ label: 'Add comment', onPress: startComment }}
      footnote={comments.length === 0 ? emptyMessage : undefined}
      items={[...comments].sort((left, right) => right.createdAt - left.createdAt)}
      renderItem={(comment) => <CommentRow key={comment.id} comment={comment} />}
    >
      {unreadComments.length > 0 && (
        <SettingsItem title="Mark as read" chevron={false} onPress={markAsRead} />
      )}
    </PagedGroup>
  );
}
