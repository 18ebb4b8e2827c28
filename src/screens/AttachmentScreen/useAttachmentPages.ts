import { useEffect, useState } from 'react';
import { STORED_ATTACHMENT_TEXTS } from '../../assistant';
import { useLocalRow } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { runInBackground } from '../../utils/logError';

/** Empty until this device has the attachment's extracted text. */
export function useAttachmentPages(attachmentId: string): readonly string[] {
  const { attachmentTexts } = useServices();
  const isStored = useLocalRow(STORED_ATTACHMENT_TEXTS, attachmentId) !== undefined;
  const [pages, setPages] = useState<readonly string[]>([]);
  useEffect(() => {
    if (isStored)
      runInBackground('Reading attachment text', attachmentTexts.readPages(attachmentId).then(setPages));
  }, [attachmentTexts, attachmentId, isStored]);
  return pages;
}
