import { useState } from 'react';
import { AttachmentList, ProcessingPanel, ScrollContainer, Text } from '../../components';
import type { AnalysisProps } from '../../hooks/useNoteAnalysis';
import { useServices } from '../../hooks/useServices';
import { MarkerGroup } from './MarkerGroup';
import { NoteBody } from './NoteBody';
import { NoteDetails } from './NoteDetails';
import { useStyles } from './NoteDetailScreen.styles';

/** The header truncates a longer title on most phones. */
const MAX_HEADER_TITLE_LENGTH = 24;

/** The user's own material: text, markers, attachments and details. */
export function OverviewTab({ analysis }: AnalysisProps) {
  const styles = useStyles();
  const { note, isEditable } = analysis;
  const { account } = useServices();
  // Read once: moving the panel would remount it while it waits for a sign-in.
  const [isBodyFirst] = useState(account === null && note.body.trim() !== '');
  const processingPanel = note.audio && <ProcessingPanel note={note} />;
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      {note.title.length > MAX_HEADER_TITLE_LENGTH && <Text variant="headline">{note.title}</Text>}
      {!isBodyFirst && processingPanel}
      <NoteBody note={note} isEditable={isEditable} />
      <MarkerGroup analysis={analysis} />
      {isBodyFirst && processingPanel}
      <AttachmentList
        parent={{ noteId: note.id, scope: { userId: note.ownerId, orgId: note.orgId } }}
        readOnly={!isEditable}
      />
      <NoteDetails note={note} isEditable={isEditable} />
    </ScrollContainer>
  );
}
