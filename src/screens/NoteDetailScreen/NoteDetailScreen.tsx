import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import { useDeferredValue, useEffect, useState } from 'react';
import {
  ActiveRecordingBar,
  ConflictBanner,
  Header,
  NoteActionSheet,
  NotePlayer,
  NoteSuggestions,
  ReportSheet,
  Screen,
} from '../../components';
import { useNoteAnalysis } from '../../hooks/useNoteAnalysis';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../types';
import { formatDateTime } from '../../utils/format';
import { NoteTabView } from './NoteTabView';
import { RegenerationBanner } from './RegenerationBanner';
import { UnavailableNote } from './UnavailableNote';
import { useAnalysisActions } from './useAnalysisActions';
import { useRegeneration } from './useRegeneration';

function NoteContent({ note }: { note: Note }) {
  const navigation = useNavigation();
  const analysis = useNoteAnalysis(note);
  const [regenerateAnalysis, isRegenerating] = useRegeneration(note.id);
  const [reportedId, setReportedId] = useState<string | null>(null);
  const analysisActions = useAnalysisActions(analysis, regenerateAnalysis, () => setReportedId(note.id));
  const organization = useRecord('organizations', note.orgId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { isEditable } = analysis;
  // Suggestions scan the whole transcript, so they wait until it is shown, and appear below it.
  const areResultsShown = useDeferredValue(analysis.segments.length > 0);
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
      <NoteTabView analysis={analysis} />
      {areResultsShown && <NoteSuggestions note={note} />}
      <ConflictBanner recordId={note.id} inset />
      <RegenerationBanner
        analysis={analysis}
        isRegenerating={isRegenerating}
        onRegenerate={regenerateAnalysis}
      />
      <ActiveRecordingBar />
      <NoteActionSheet
        note={note}
        leadingActions={analysisActions}
        visible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        onDeleted={() => navigation.goBack()}
      />
      <ReportSheet kind="note" recordId={reportedId} onClose={() => setReportedId(null)} />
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
