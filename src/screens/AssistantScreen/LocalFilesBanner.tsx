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

function useLocalOnlyFiles(selection: AssistantSelection): readonly Attachment[] {
  const { database, textExtraction } = useServices();
  const attachments = useRecords('attachments');
  const notes = useRecords('notes');
  const { data: files = [] } = useQuery({
    queryKey: ['localOnlyFiles', selection, getObjectId(attachments), getObjectId(notes)],
    // The lookup accesses every attachment's file, which would delay a tab switch or another screen's save.
    queryFn: debounceQuery(LOOKUP_DELAY_MS, () =>
      textExtraction.findLocalOnlyFiles(getSelectedAttachments(database, selection)),
    ),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return files;
}

/** Private files leave the device only when the user asks, so the Assistant has to offer it. */
export function LocalFilesBanner({ selection }: { selection: AssistantSelection }) {
  const { textExtraction, mediaTransfers } = useServices();
  const { showErrorToast } = useToast();
  const { hasAi } = useEntitlements();
  const files = useLocalOnlyFiles(selection);
  const [dismissedIds, setDismissedIds] = useState<readonly string[]>([]);
  const [includeFiles, isIncluding] = useAsyncAction(async () => {
    if (mediaTransfers.canUpload()) await textExtraction.includeFiles(files);
    else showErrorToast('Uploads are set to Wi-Fi only. Connect to Wi-Fi, or change this in Me.');
  });

  if (isIncluding)
    return (
      <Banner icon={FileUp} title="Reading your files…" message="Scans and photos take a little longer." />
    );
  if (!hasAi || files.every(({ id }) => !selection.focus && dismissedIds.includes(id))) return null;
  const size = formatFileSize(sumBy(files, ({ sizeBytes }) => sizeBytes));
  return (
    <Banner
      icon={FileUp}
      title={`${pluralize('file', files.length, true)} ${pluralize('is', files.length)} only on this device`}
      message={`Upload ${files.length === 1 ? 'it' : 'them'} (${size}) so that answers and search can use the text. Nothing is shared.`}
      action={{ label: 'Include', onPress: includeFiles }}
      onClose={
        selection.focus ? undefined : () => setDismissedIds([...dismissedIds, ...files.map(({ id }) => id)])
      }
    />
  );
}
