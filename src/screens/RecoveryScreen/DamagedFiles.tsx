import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import pluralize from 'pluralize';
import { SettingsGroup, SettingsItem, useAsyncAction, useConfirm } from '../../components';
import { useServices } from '../../hooks/useServices';
import { removeDamagedFiles, shareDamagedFiles } from '../../recovery';
import { formatFileSize } from '../../utils/format';

interface DamagedFilesProps {
  fileCount: number;
  sizeBytes: number;
  onDeleted: () => void;
}

export function DamagedFiles({ fileCount, sizeBytes, onDeleted }: DamagedFilesProps) {
  const { files, dependencies } = useServices();
  const confirm = useConfirm();
  const [shareFiles, isSharing] = useAsyncAction(() => shareDamagedFiles(files, dependencies.sharing));
  const [deleteFiles] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${pluralize('damaged file', fileCount, true)}?`,
      message: "Your notes and recordings stay. Whatever Cuemark couldn't read is gone for good.",
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await removeDamagedFiles(files).finally(onDeleted);
  });
  return (
    <SettingsGroup
      title="Set aside"
      footnote={`${pluralize('damaged file', fileCount, true)}, ${formatFileSize(sizeBytes)}. Cuemark no longer uses damaged files, but they can still hold parts of your notes.`}
    >
      <SettingsItem icon={Share} title="Save a copy" chevron={false} busy={isSharing} onPress={shareFiles} />
      <SettingsItem
        icon={Trash}
        title="Delete damaged files"
        destructive
        disabled={isSharing}
        onPress={deleteFiles}
      />
    </SettingsGroup>
  );
}
