import { useEffect, useState } from 'react';
import { STORED_ATTACHMENT_TEXTS } from '../../assistant';
import { useLocalRows } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { readDocumentTexts } from '../../products';
import { runInBackground } from '../../utils/logError';

/** The text of the workspace's product attachments. The files are read only while `isSearching`. */
export function useDocumentTexts(orgId: string | null, isSearching: boolean) {
  const { database, attachmentTexts } = useServices();
  const storedTexts = useLocalRows(STORED_ATTACHMENT_TEXTS);
  const [texts, setTexts] = useState<ReadonlyMap<string, string>>();
  useEffect(() => {
    if (!isSearching || storedTexts.length === 0) return;
    let isCurrent = true;
    const attachments = database.getTable('attachments').findBy('orgId', orgId);
    runInBackground(
      'Reading the text of product attachments',
      readDocumentTexts(attachments, (id) => attachmentTexts.readPages(id)).then(
        (result) => isCurrent && setTexts(result),
      ),
    );
    return () => {
      isCurrent = false;
      setTexts(undefined);
    };
  }, [database, attachmentTexts, orgId, isSearching, storedTexts]);
  return texts;
}
