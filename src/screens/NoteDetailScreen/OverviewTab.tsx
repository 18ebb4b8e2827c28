import { ScrollContainer, SettingsGroup } from '../../components';
import { AttachmentList } from '../../components/AttachmentList';
import { ProcessingPanel } from '../../components/ProcessingPanel';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import { NoteBody } from './NoteBody';
import { NoteDetails } from './NoteDetails';
import { useStyles } from './NoteDetailScreen.styles';
import { MarkerRow } from './TimelineRows';

/** The user's own material: text, markers, attachments and details. */
export function OverviewTab({ analysis: { note, isEditable } }: AnalysisProps) {
  const styles = useStyles();
  const { player } = useServices();
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      {note.audio && <ProcessingPanel note={note} />}
      <NoteBody note={note} isEditable={isEditable} />
      {note.markers.length > 0 && (
        <SettingsGroup title="Markers">
          {note.markers.map((marker) => (
            <MarkerRow
              key={marker.id}
              marker={marker}
              onPlay={(startMs) => player.playAt(note.id, startMs)}
            />
          ))}
        </SettingsGroup>
      )}
      <AttachmentList
        parent={{ noteId: note.id, scope: { userId: note.ownerId, orgId: note.orgId } }}
        readOnly={!isEditable}
      />
      <NoteDetails note={note} isEditable={isEditable} />
    </ScrollContainer>
  );
}
