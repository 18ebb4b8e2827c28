import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import {
  ActiveRecordingBar,
  ConflictBanner,
  Deferred,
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
import { FindControls, FindField } from './FindBar';
import { NoteTabBar } from './NoteTabBar';
import { NoteTabView } from './NoteTabView';
import { RegenerationBanner } from './RegenerationBanner';
import { UnavailableNote } from './UnavailableNote';
import { useAnalysisActions } from './useAnalysisActions';
import { FindContext, useFind } from './useFind';
import { useRegeneration } from './useRegeneration';
import { useSelectedTab } from './useSelectedTab';

function NoteContent({ note, startMs }: { note: Note; startMs?: number }) {
  const navigation = useNavigation();
  const analysis = useNoteAnalysis(note);
  const [regenerateAnalysis, isRegenerating] = useRegeneration(note.id);
  const [reportedId, setReportedId] = useState<string | null>(null);
  const analysisActions = useAnalysisActions(analysis, regenerateAnalysis, () => setReportedId(note.id));
  const organization = useRecord('organizations', note.orgId);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { isEditable } = analysis;
  const hasTranscript = note.transcriptVersion > 0;
  const [isPlayerCompact, setIsPlayerCompact] = useState(hasTranscript);
  const find = useFind(analysis);
  const isFinding = find.query !== null;
  const [tabName, selectTab] = useSelectedTab(
    hasTranscript && startMs !== undefined,
    find.context.currentMatch,
  );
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
  function openFind() {
    find.setQuery('');
    setIsPlayerCompact(true);
  }
  const findAction = { icon: Search, label: 'Find in this note', onPress: openFind };
  const menuAction = { icon: EllipsisVertical, label: 'More actions', onPress: () => setIsMenuVisible(true) };

  return (
    <Screen
      header={
        isFinding ? (
          <FindField find={find} />
        ) : (
          <Header
            title={getNoteTitle(note)}
            caption={caption.filter(Boolean).join(' · ')}
            onBack={() => navigation.goBack()}
            actions={isEditable ? [findAction, editAction, menuAction] : [findAction, menuAction]}
          />
        )
      }
      footer={
        note.audio && (
          <NotePlayer
            note={note}
            chapters={analysis.chapters}
            isCompact={isPlayerCompact}
            onCompactChange={setIsPlayerCompact}
          />
        )
      }
      footerPadded={false}
    >
      {(note.audio !== null || hasTranscript) && (
        <NoteTabBar analysis={analysis} tabName={tabName} onSelectTab={selectTab} />
      )}
      <FindContext value={find.context}>
        <NoteTabView
          analysis={analysis}
          tabName={tabName}
          onSelectTab={selectTab}
          onUserScroll={() => hasTranscript && setIsPlayerCompact(true)}
        />
      </FindContext>
      {isFinding ? (
        <FindControls find={find} />
      ) : (
        <>
          {/* Suggestions scan the whole transcript, so they wait until it is shown, and appear below it. */}
          {analysis.segments.length > 0 && !analysis.isLoading && (
            <Deferred>
              <NoteSuggestions note={note} />
            </Deferred>
          )}
          <ConflictBanner recordId={note.id} inset />
          <RegenerationBanner
            analysis={analysis}
            isRegenerating={isRegenerating}
            onRegenerate={regenerateAnalysis}
          />
        </>
      )}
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

  return isAvailable ? (
    <NoteContent key={noteId} note={note} startMs={startMs} />
  ) : (
    <UnavailableNote note={note} />
  );
}
