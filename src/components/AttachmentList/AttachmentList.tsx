import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { useRecordsBy } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import {
  ANY_MIME_TYPE,
  type AttachmentParent,
  type ImportFailure,
  pickAttachments,
  RefusedFilesError,
} from '../../importing';
import type { PickedFile } from '../../types';
import { ActionSheet } from '../ActionSheet';
import { RefusedFilesSheet } from '../RefusedFilesSheet';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsItem } from '../SettingsItem';
import { useAsyncAction } from '../useAsyncAction';
import { useFilePicker } from '../useFilePicker';
import { AttachmentRow } from './AttachmentRow';

interface AttachmentListProps {
  /** Names a note or a product. */
  parent: AttachmentParent;
  title?: string;
  readOnly?: boolean;
}

export function AttachmentList({ parent, title = 'Attachments', readOnly = false }: AttachmentListProps) {
  const services = useServices();
  const navigation = useNavigation();
  const { capturePhoto, pickPhotos, pickDocuments } = useFilePicker();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [failures, setFailures] = useState<readonly ImportFailure[]>([]);
  const parentField = parent.noteId ? 'noteId' : 'productId';
  const attachments = useRecordsBy('attachments', parentField, parent[parentField] ?? null);
  const [attachFiles, isAttaching] = useAsyncAction(async (pickFiles: () => Promise<PickedFile[]>) =>
    pickAttachments(services, parent, pickFiles).catch((error: unknown) => {
      if (!(error instanceof RefusedFilesError)) throw error;
      setFailures(error.failures);
    }),
  );
  if (readOnly && attachments.length === 0) return null;

  const sources = [
    { label: 'Take photo', icon: Camera, pickFiles: capturePhoto },
    { label: 'Choose photos', icon: Images, pickFiles: () => pickPhotos({ allowsMultiple: true }) },
    {
      label: 'Choose files',
      icon: FileText,
      pickFiles: () => pickDocuments({ mimeTypes: [ANY_MIME_TYPE], allowsMultiple: true }),
    },
  ];
  return (
    <>
      <SettingsGroup title={title}>
        {[...attachments]
          .sort((left, right) => left.createdAt - right.createdAt)
          .map((attachment) => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              onPress={() => navigation.navigate('Attachment', { attachmentId: attachment.id })}
            />
          ))}
        {!readOnly && (
          <SettingsItem
            title="Add attachment"
            icon={Paperclip}
            busy={isAttaching}
            onPress={() => setIsSheetVisible(true)}
          />
        )}
      </SettingsGroup>
      <ActionSheet
        visible={isSheetVisible}
        title="Add attachment"
        onClose={() => setIsSheetVisible(false)}
        actions={sources.map(({ pickFiles, ...action }) => ({
          ...action,
          onPress: () => attachFiles(pickFiles),
        }))}
      />
      <RefusedFilesSheet failures={failures} operation="attached" onClose={() => setFailures([])} />
    </>
  );
}
