import { ScrollContainer } from '../../components';
import { AttachmentList } from '../../components/AttachmentList';
import { ProcessingPanel } from '../../components/ProcessingPanel';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { MarkerGroup } from './MarkerGroup';
import { NoteBody } from './NoteBody';
import { NoteDetails } from './NoteDetails';
import { useStyles } from './NoteDetailScreen.styles';

/** The user's own material: text, markers, attachments and details. */
export function OverviewTab({ analysis }: AnalysisProps) {
  const styles = useStyles();
  const { note, isEditable } = analysis;
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      {note.audio && <ProcessingPanel note={note} />}
      <NoteBody note={note} isEditable={isEditable} />
      <MarkerGroup analysis={analysis} />
      <AttachmentList
        parent={{ noteId: note.id, scope: { userId: note.ownerId, orgId: note.orgId } }}
        readOnly={!isEditable}
      />
      <NoteDetails note={note} isEditable={isEditable} />
    </ScrollContainer>
  );
}
