export { AttachmentThumbnail } from './AttachmentThumbnail';
