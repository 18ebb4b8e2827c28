import { getNoteTitle, type UnreadComment } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import pluralize from 'pluralize';
import { useEffect, useState } from 'react';
import { useMemberName } from '../../hooks/useMemberName';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { markCommentsRead } from '../../organizations';
import { formatDateTime, formatOffset } from '../../utils/format';
import { Banner } from '../Banner';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { Thumbnail } from '../Thumbnail';
import { useAsyncAction } from '../useAsyncAction';

/** A client's row starts listeners. */
const MAX_ROW_COUNT = 20;

function UnreadRow({ entry, onOpen }: { entry: UnreadComment; onOpen: () => void }) {
  const { id, subjectId } = entry;
  const navigation = useNavigation();
  const { database, sync } = useServices();
  const client = useRecord('clients', subjectId);
  const note = useRecord('notes', subjectId);
  const noteComment = useRecord('noteComments', id);
  const comment = useRecord('clientComments', id) ?? noteComment;
  const authorName = useMemberName(comment?.orgId ?? null, comment?.authorId ?? null) ?? 'A colleague';
  const atMs = noteComment?.atMs ?? undefined;
  const clientOrgId = client?.orgId ?? null;
  useEffect(
    () => sync.watchClientChildren({ id: subjectId, orgId: clientOrgId }),
    [sync, subjectId, clientOrgId],
  );
  const details = [
    comment?.mentionedIds.includes(database.ownerId) ? `${authorName} mentioned you` : authorName,
    atMs === undefined ? formatDateTime(entry.createdAt) : `at ${formatOffset(atMs)}`,
  ];

  function openSubject() {
    onOpen();
    if (client) navigation.navigate('ClientDetail', { clientId: subjectId });
    else navigation.navigate('NoteDetail', { noteId: subjectId, startMs: atMs });
  }

  return (
    <ListRow
      title={note ? getNoteTitle(note) : (client?.name ?? '')}
      subtitle={details.join(' · ')}
      leading={<Thumbnail name={authorName} shape="circle" />}
      onPress={openSubject}
    >
      <Text>{comment?.text ?? "The comment loads when you're online."}</Text>
    </ListRow>
  );
}

function UnreadList({ allEntries }: { allEntries: readonly UnreadComment[] }) {
  const { database } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // A client can have changed hands since, and a note can have been deleted.
  const subjectIds = new Set(
    [...useRecords('clients'), ...useRecords('notes').filter(({ deletedAt }) => deletedAt === null)].map(
      ({ id }) => id,
    ),
  );
  const entries = allEntries
    .filter(({ subjectId }) => subjectIds.has(subjectId))
    .sort((left, right) => right.createdAt - left.createdAt);
  const [markAsRead] = useAsyncAction((readEntries: readonly UnreadComment[]) => {
    setIsSheetVisible(false);
    return markCommentsRead(database, readEntries);
  });
  return (
    <>
      {entries.length > 0 && (
        <Banner
          icon={MessageSquare}
          title={pluralize('unread comment', entries.length, true)}
          action={{ label: 'Read', 'aria-label': 'Read comments', onPress: () => setIsSheetVisible(true) }}
        />
      )}
      <BottomSheet
        visible={isSheetVisible}
        title="Unread comments"
        padded={false}
        footer={<Button label="Mark all as read" variant="tinted" onPress={() => markAsRead(allEntries)} />}
        onClose={() => setIsSheetVisible(false)}
      >
        {entries.slice(0, MAX_ROW_COUNT).map((entry) => (
          <UnreadRow key={entry.id} entry={entry} onOpen={() => markAsRead([entry])} />
        ))}
      </BottomSheet>
    </>
  );
}

/** A banner that opens the user's unread comments from every organisation. Renders nothing without any. */
export function UnreadComments() {
  const entries = useRecords('unreadComments');
  return entries.length > 0 && <UnreadList allEntries={entries} />;
}
