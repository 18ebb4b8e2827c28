import type { Attachment } from '@cuemark/domain';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useMediaUri } from '../../hooks/useMediaUri';
import { Thumbnail } from '../Thumbnail';

export function AttachmentThumbnail({ attachment, size }: { attachment: Attachment; size: number }) {
  const isImage = attachment.kind === 'image';
  const { uri } = useMediaUri(isImage ? { collection: 'attachments', recordId: attachment.id } : null);
  return <Thumbnail imageUri={uri} icon={isImage ? ImageIcon : FileText} shape="square" size={size} />;
}
