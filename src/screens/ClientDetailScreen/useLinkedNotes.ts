import type { Client, Note } from '@cuemark/domain';
import { useRecordsBy } from '../../hooks/useRecords';
import { listLibraryNotes } from '../../notes';

/** Newest first, without the trashed ones. */
export function useLinkedNotes({ id, orgId }: Client): readonly Note[] {
  return listLibraryNotes(useRecordsBy('notes', 'clientId', id), orgId);
}
