import { type AssistantSelection, type Attachment, sumBy } from '@cuemark/domain';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import pluralize from 'pluralize';
import { useState } from 'react';
import { getSelectedAttachments } from '../../assistant';
import { Banner, useAsyncAction, useToast } from '../../components';
import { useEntitlements } from '../../hooks/useEntitlements';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { formatFileSize } from '../../utils/format';
import { getObjectId } from '../../utils/getObjectId';
import { debounceQuery } from '../../utils/queryOptions';

const LOOKUP_DELAY_MS = 200;

function useUnreadFiles(selection: AssistantSelection): readonly Attachment[] {
  const { database, textExtraction } = useServices();
  const attachments = useRecords('attachments');
  const notes = useRecords('notes');
  const { data: files = [] } = useQuery({
    queryKey: ['unreadFiles', selection, getObjectId(attachments), getObjectId(notes)],
    // The lookup accesses every attachment's file, which would delay a tab switch or another screen's save.
    queryFn: debounceQuery(LOOKUP_DELAY_MS, () =>
      textExtraction.findUnreadFiles(getSelectedAttachments(database, selection)),
    ),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return files;
}

/** Private files are read only when the user asks, so the Assistant has to offer it. */
export function UnreadFilesBanner({ selection }: { selection: AssistantSelection }) {
  const { textExtraction, mediaTransfers } = useServices();
  const { showErrorToast } = useToast();
  const { hasAi } = useEntitlements();
  const files = useUnreadFiles(selection);
  const localFiles = files.filter(({ remoteUrl }) => remoteUrl === null);
  const [dismissedIds, setDismissedIds] = useState<readonly string[]>([]);
  const [includeFiles, isIncluding] = useAsyncAction(async () => {
    if (localFiles.length === 0 || mediaTransfers.canUpload()) await textExtraction.includeFiles(files);
    else showErrorToast('Uploads are set to Wi-Fi only. Connect to Wi-Fi, or change this in Me.');
  });

  if (isIncluding)
    return (
      <Banner icon={FileUp} title="Reading your files…" message="Scans and photos take a little longer." />
    );
  if (!hasAi || files.every(({ id }) => !selection.focus && dismissedIds.includes(id))) return null;
  const size = formatFileSize(sumBy(localFiles, ({ sizeBytes }) => sizeBytes));
  const uploadText = localFiles.length > 0 ? `uploads ${size} and ` : '';
  return (
    <Banner
      icon={FileUp}
      title={`${pluralize('file', files.length, true)} ${pluralize('is', files.length)} ${localFiles.length === files.length ? 'only on this device' : 'not read yet'}`}
      message={`Answers and search can use the text. This ${uploadText}takes ${files.length} of your scans. Nothing is shared.`}
      action={{ label: 'Include', onPress: includeFiles }}
      onClose={
        selection.focus ? undefined : () => setDismissedIds([...dismissedIds, ...files.map(({ id }) => id)])
      }
    />
  );
}
