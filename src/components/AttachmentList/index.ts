export { AttachmentList } from './AttachmentList';
export { AttachmentTimestamp } from './AttachmentTimestamp';
