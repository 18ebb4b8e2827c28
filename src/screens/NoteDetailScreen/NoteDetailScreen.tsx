import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useState } from 'react';
import { Header, Screen } from '../../components';
import { NoteActionSheet } from '../../components/NoteActionSheet';
import { NoteSuggestions } from '../../components/NoteSuggestions';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { isOwnNote } from '../../notes';
import type { ScreenProps } from '../../types';
import { formatDateTime } from '../../utils/format';
import { NotePlayer } from './NotePlayer';
import { NoteTabView } from './NoteTabView';
import { UnavailableNote } from './UnavailableNote';

function NoteContent({ note }: { note: Note }) {
  const navigation = useNavigation();
  const { database } = useServices();
  const organization = useRecord('organizations', note.orgId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const isEditable = isOwnNote(database, note);
  const caption = [
    formatDateTime(note.createdAt),
    !isEditable && 'Read-only',
    note.orgId ? organization?.name : 'Private',
  ];
  const editAction = {
    icon: Pencil,
    label: 'Edit note',
    onPress: () => navigation.navigate('NoteEditor', { noteId: note.id }),
  };
  const menuAction = { icon: EllipsisVertical, label: 'More actions', onPress: () => setIsMenuVisible(true) };

  return (
    <Screen
      header={
        <Header
          title={getNoteTitle(note)}
          caption={caption.filter(Boolean).join(' · ')}
          onBack={() => navigation.goBack()}
          actions={isEditable ? [editAction, menuAction] : [menuAction]}
        />
      }
      footer={note.audio && <NotePlayer note={note} />}
      footerPadded={false}
    >
      <NoteSuggestions note={note} />
      <NoteTabView note={note} />
      <NoteActionSheet
        note={note}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeleted={() => navigation.goBack()}
      />
    </Screen>
  );
}

export function NoteDetailScreen({ route, navigation }: ScreenProps<'NoteDetail'>) {
  const { noteId, startMs } = route.params;
  const { player } = useServices();
  const note = useRecord('notes', noteId);
  const isAvailable = note?.deletedAt === null && note.status !== 'recording';

  useEffect(() => {
    if (startMs === undefined || !isAvailable) return;
    player.playAt(noteId, startMs);
    // Consumed, so that it applies once and the same offset can be requested again.
    navigation.setParams({ startMs: undefined });
  }, [player, navigation, noteId, startMs, isAvailable]);

  return isAvailable ? <NoteContent key={noteId} note={note} /> : <UnavailableNote note={note} />;
}
