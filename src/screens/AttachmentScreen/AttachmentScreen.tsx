import { type Attachment, getMissingTextReason } from '@cuemark/domain';
import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {
  AttachmentTimestamp,
  Banner,
  ErrorState,
  Header,
  LoadingState,
  MediaBars,
  MinorEmptyState,
  Screen,
  useAsyncAction,
  useConfirm,
  useHasActiveMedia,
} from '../../components';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import type { ScreenProps } from '../../types';
import { formatFileSize } from '../../utils/format';
import { getErrorMessage } from '../../utils/getErrorMessage';
import { AttachmentViewer } from './AttachmentViewer';

function AttachmentContent({ attachment, pageNumber }: { attachment: Attachment; pageNumber?: number }) {
  const { id, fileName, mime, sizeBytes } = attachment;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { database, dependencies } = useServices();
  const { uri, error, retry } = useMediaUri({ collection: 'attachments', recordId: id });
  const progress = useTransferProgress(id);
  const hasActiveMedia = useHasActiveMedia();

  const [shareFile] = useAsyncAction((fileUri: string) =>
    dependencies.sharing.shareFile({ uri: fileUri, fileName, mime }),
  );
  const [removeAttachment] = useAsyncAction(async () => {
    const message = "The file is deleted from Cuemark. This can't be undone.";
    if (
      !(await confirm({
        title: 'Remove this attachment?',
        message,
        confirmLabel: 'Remove',
        destructive: true,
      }))
    )
      return;
    await database.runTransaction((transaction) => transaction.remove('attachments', id));
    navigation.goBack();
  });

  const actions = [
    ...(uri ? [{ icon: Share, label: 'Share', onPress: () => shareFile(uri) }] : []),
    ...(attachment.ownerId === database.ownerId
      ? [{ icon: Trash, label: 'Remove attachment', onPress: removeAttachment }]
      : []),
  ];
  const missingTextReason = getMissingTextReason(attachment);

  function renderContent() {
    if (uri) return <AttachmentViewer attachment={attachment} uri={uri} pageNumber={pageNumber} />;
    if (error)
      return <ErrorState title="Can't open this file" message={getErrorMessage(error)} onRetry={retry} />;
    return (
      <LoadingState label={progress === null ? 'Opening' : `Downloading ${Math.round(progress * 100)}%`} />
    );
  }

  return (
    <Screen
      header={
        <Header
          title={fileName}
          caption={formatFileSize(sizeBytes)}
          onBack={() => navigation.goBack()}
          actions={actions}
        />
      }
      footer={hasActiveMedia && <MediaBars />}
      footerPadded={false}
    >
      {missingTextReason && <Banner tone="warning" title="Not searchable" message={missingTextReason} />}
      <AttachmentTimestamp attachment={attachment} />
      {renderContent()}
    </Screen>
  );
}

export function AttachmentScreen({ route, navigation }: ScreenProps<'Attachment'>) {
  const attachment = useRecord('attachments', route.params.attachmentId);
  if (attachment)
    return (
      <AttachmentContent key={attachment.id} attachment={attachment} pageNumber={route.params.pageNumber} />
    );
  return (
    <Screen header={<Header title="Attachment" onBack={() => navigation.goBack()} />}>
      <MinorEmptyState icon={FileX} message="This attachment is no longer available." />
    </Screen>
  );
}
