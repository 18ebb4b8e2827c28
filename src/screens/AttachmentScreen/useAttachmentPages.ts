import { useQuery } from '@tanstack/react-query';
import { STORED_ATTACHMENT_TEXTS } from '../../assistant';
import { useLocalRow } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

const NO_PAGES: readonly string[] = [];

/** Empty until this device has the attachment's extracted text. */
export function useAttachmentPages(attachmentId: string): readonly string[] {
  const { attachmentTexts } = useServices();
  const isStored = useLocalRow(STORED_ATTACHMENT_TEXTS, attachmentId) !== undefined;
  const { data: pages = NO_PAGES } = useQuery({
    queryKey: ['attachmentPages', attachmentId],
    queryFn: () => attachmentTexts.readPages(attachmentId),
    enabled: isStored,
  });
  return pages;
}
