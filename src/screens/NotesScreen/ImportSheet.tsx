import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { ActionSheet, useAsyncAction, useFilePicker } from '../../components';
import { useServices } from '../../hooks/useServices';
import { ANY_MIME_TYPE } from '../../importing';
import type { PickedFile } from '../../types';
import { runInBackground } from '../../utils/logError';

export function ImportSheet(sheetProps: { visible: boolean; onClose: () => void }) {
  const { importer } = useServices();
  const { pickDocuments, pickPhotos } = useFilePicker();

  // The action ends with the picker, so more files can be queued during a long import.
  const [startImport] = useAsyncAction(async (pickFiles: () => Promise<PickedFile[]>) => {
    runInBackground('Importing files', importer.importFiles(await pickFiles()));
  });

  return (
    <ActionSheet
      {...sheetProps}
      title="Import"
      actions={[
        {
          label: 'Choose files',
          description: 'Audio, video, subtitles, images or documents, up to 500 MB each',
          icon: FolderOpen,
          onPress: () =>
            startImport(() => pickDocuments({ mimeTypes: [ANY_MIME_TYPE], allowsMultiple: true })),
        },
        {
          label: 'Choose photos',
          description: 'Whiteboards, slides and scans from your photo library',
          icon: Images,
          onPress: () => startImport(() => pickPhotos({ allowsMultiple: true })),
        },
      ]}
    />
  );
}
