import { getNoteTitle, type Note } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import { type ComponentType, useState } from 'react';
import { type AnalysisProps, useNoteAnalysis } from '../../hooks/useNoteAnalysis';
import { useObservable } from '../../hooks/useObservable';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { AnalysisGuard, type AnalysisGuardProps } from '../AnalysisGuard';
import { Header } from '../Header';
import { NotePlayer } from '../NotePlayer';
import { Screen } from '../Screen';
import { UnavailableScreen } from '../UnavailableScreen';

interface LayoutProps extends Omit<AnalysisGuardProps, 'analysis'> {
  title: string;
  /** Fills the area between the header and the player, and scrolls by itself. */
  Content: ComponentType<AnalysisProps>;
}

function AnalysisLayout({ note, title, Content, ...guardProps }: LayoutProps & { note: Note }) {
  const navigation = useNavigation();
  const analysis = useNoteAnalysis(note);
  const isInPlayer = useObservable(useServices().player.store, ({ noteId }) => noteId === note.id);
  const [isPlayerCompact, setIsPlayerCompact] = useState(true);
  return (
    <Screen
      header={<Header title={title} caption={getNoteTitle(note)} onBack={() => navigation.goBack()} />}
      footer={
        isInPlayer && (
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
      <AnalysisGuard analysis={analysis} {...guardProps}>
        <Content analysis={analysis} />
      </AnalysisGuard>
    </Screen>
  );
}

/** A full screen for one of a note's AI outputs. The player appears once playback starts. */
export function AnalysisScreen({ noteId, ...layoutProps }: LayoutProps & { noteId: string }) {
  const note = useRecord('notes', noteId);
  if (note?.deletedAt !== null) return <UnavailableScreen noun="note" />;
  return <AnalysisLayout key={noteId} note={note} {...layoutProps} />;
}
