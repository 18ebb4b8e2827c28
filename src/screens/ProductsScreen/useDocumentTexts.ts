import { useQuery } from '@tanstack/react-query';
import { STORED_ATTACHMENT_TEXTS } from '../../assistant';
import { useLocalRows } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { readDocumentTexts } from '../../products';
import { getObjectId } from '../../utils/getObjectId';

/** The text of the workspace's product attachments. The texts are in memory only while `isSearching`. */
export function useDocumentTexts(orgId: string | null, isSearching: boolean) {
  const { database, attachmentTexts } = useServices();
  const storedTexts = useLocalRows(STORED_ATTACHMENT_TEXTS);
  const { data: texts } = useQuery({
    queryKey: ['documentTexts', orgId, getObjectId(storedTexts), isSearching],
    queryFn: () =>
      readDocumentTexts(database.getTable('attachments').findBy('orgId', orgId), (id) =>
        attachmentTexts.readPages(id),
      ),
    enabled: isSearching && storedTexts.length > 0,
  });
  return texts;
}
