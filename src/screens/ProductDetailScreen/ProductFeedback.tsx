import type { Product } from '@cuemark/domain';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo } from 'react';
import {
  FeedbackGroups,
  NoteRow,
  PagedGroup,
  SettingsItem,
  useAsyncAction,
  usePdfSharing,
} from '../../components';
import { useDatabaseReader } from '../../hooks/useDatabaseReader';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useVisits } from '../../hooks/useVisits';
import { listLibraryNotes } from '../../notes';
import { formatDate } from '../../utils/format';
import { createOwnerReport, listFeedback } from '../../visits';
import type { Workspace } from '../../workspaces';

/** What was said in the notes that link to `product`, and the report for its owner. */
export function ProductFeedback({ product, workspace }: { product: Product; workspace: Workspace }) {
  const { dependencies } = useServices();
  const sharePdf = usePdfSharing();
  const allNotes = useRecords('notes');
  const notes = useMemo(
    () =>
      listLibraryNotes(
        allNotes.filter(({ productIds }) => productIds.includes(product.id)),
        product.orgId,
      ),
    [allNotes, product.id, product.orgId],
  );
  // In a note about several products, an opinion can concern any of them.
  const viewingNotes = notes.filter(({ productIds }) => productIds.length === 1);
  const { visits, isLoading } = useVisits(viewingNotes);
  const clients = useDatabaseReader().getTable('clients');
  const [shareReport, isSharing] = useAsyncAction(() => {
    const sources = { product, workspace, clients: clients.getAll(), notes, visits };
    return sharePdf(createOwnerReport(sources, dependencies.clock.now()));
  });

  function describeNote(noteId: string): string {
    const { createdAt = 0, clientId } = notes.find(({ id }) => id === noteId) ?? {};
    return [clients.get(clientId ?? '')?.name, formatDate(createdAt)].filter(Boolean).join(' · ');
  }

  return (
    <>
      <FeedbackGroups feedback={listFeedback(visits)} describeNote={describeNote} />
      <PagedGroup
        title="Viewings"
        footnote={
          viewingNotes.length < Math.max(1, notes.length)
            ? `Feedback comes from recordings that are linked to ${product.name} alone. Link one in a note's details.`
            : undefined
        }
        items={notes}
        renderItem={(note) => <NoteRow key={note.id} note={note} />}
      >
        <SettingsItem
          icon={FileText}
          title="Report for the owner"
          description="A PDF of the interest and feedback, without names"
          busy={isSharing || isLoading}
          onPress={shareReport}
        />
      </PagedGroup>
    </>
  );
}
