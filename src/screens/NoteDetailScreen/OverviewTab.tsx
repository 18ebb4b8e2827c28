import { getNoteTitle } from '@cuemark/domain';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  AnalysisGuard,
  AppointmentOffers,
  AttachmentList,
  ClientLinkOffer,
  Deferred,
  NoteComments,
  ProcessingPanel,
  ScrollContainer,
  Text,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { MAX_INLINE_FONT_SCALE } from '../../theme';
import { FoldedDetails } from './FoldedDetails';
import { MarkerGroup } from './MarkerGroup';
import { NoteBody } from './NoteBody';
import { NoteBrief } from './NoteBrief';
import { useStyles } from './NoteDetailScreen.styles';
import type { TabProps } from './types';

/** In dp, to estimate whether the header truncates the title. */
const HEADER_BUTTONS_WIDTH = 208;
const HEADER_CHARACTER_WIDTH = 9;

/** What came out of the recording, then the user's own material, then the details. */
export function OverviewTab(tabProps: TabProps) {
  const styles = useStyles();
  const { analysis } = tabProps;
  const { note, isEditable } = analysis;
  const { account } = useServices();
  // Read once: moving the panel would remount it while it waits for a sign-in.
  const [isBodyFirst] = useState(account === null && note.body.trim() !== '');
  const processingPanel = note.audio && <ProcessingPanel note={note} />;
  const title = getNoteTitle(note);
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = title.length * HEADER_CHARACTER_WIDTH * Math.min(fontScale, MAX_INLINE_FONT_SCALE);
  const isTitleTruncated = titleWidth > width - HEADER_BUTTONS_WIDTH;
  const brief = <NoteBrief {...tabProps} />;
  return (
    <ScrollContainer contentStyle={styles.tabContent}>
      {isTitleTruncated && <Text variant="headline">{title}</Text>}
      {!isBodyFirst && processingPanel}
      {note.status === 'processed' ? (
        <AnalysisGuard analysis={analysis} icon={Newspaper} unprocessedMessage="" needsNotes={false}>
          {brief}
        </AnalysisGuard>
      ) : (
        brief
      )}
      <NoteComments note={note} />
      {/* These scan the transcript. */}
      {!analysis.isLoading && (
        <Deferred>
          <ClientLinkOffer note={note} />
          <AppointmentOffers note={note} />
        </Deferred>
      )}
      <NoteBody note={note} isEditable={isEditable} />
      <MarkerGroup analysis={analysis} />
      {isBodyFirst && processingPanel}
      <Deferred>
        <AttachmentList
          parent={{ noteId: note.id, scope: { userId: note.ownerId, orgId: note.orgId } }}
          readOnly={!isEditable}
        />
        <FoldedDetails analysis={analysis} />
      </Deferred>
    </ScrollContainer>
  );
}
