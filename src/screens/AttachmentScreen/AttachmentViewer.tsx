import type { Attachment } from '@cuemark/domain';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image } from 'react-native';
import { Button, EmptyState, Stack, useAsyncAction } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useStyles } from './AttachmentScreen.styles';
import { DocumentText } from './DocumentText';
import { useAttachmentPages } from './useAttachmentPages';

interface AttachmentViewerProps {
  attachment: Attachment;
  uri: string;
  pageNumber?: number;
}

/** Shows an image or a document's extracted text, and hands the file itself to the system's viewer. */
export function AttachmentViewer({
  attachment: { id, kind, fileName, mime },
  uri,
  pageNumber,
}: AttachmentViewerProps) {
  const styles = useStyles();
  const { sharing } = useServices().dependencies;
  const pages = useAttachmentPages(id);
  const [hasImageFailed, setHasImageFailed] = useState(false);
  const [openFile, isOpening] = useAsyncAction(() => sharing.openFile({ uri, fileName, mime }));
  const openAction = { label: 'Open in viewer', icon: ExternalLink, busy: isOpening, onPress: openFile };

  if (kind !== 'image' && pages.length > 0) {
    return (
      <Stack style={styles.viewer}>
        <DocumentText pages={pages} initialPageNumber={pageNumber} />
        <Button {...openAction} variant="tinted" />
      </Stack>
    );
  }
  if (kind !== 'image') {
    const message = pageNumber
      ? `The cited passage is on page ${pageNumber}.`
      : "Documents open in your device's viewer.";
    return <EmptyState icon={FileText} title={fileName} message={message} action={openAction} />;
  }
  if (hasImageFailed) {
    return (
      <EmptyState
        icon={ImageOff}
        title="No preview"
        message="Cuemark can't show this image on this device."
        action={openAction}
      />
    );
  }
  return (
    <Stack style={styles.viewer}>
      <Image
        source={{ uri }}
        accessible
        aria-label={fileName}
        resizeMode="contain"
        onError={() => setHasImageFailed(true)}
        style={styles.image}
      />
      <Button {...openAction} variant="tinted" />
    </Stack>
  );
}
