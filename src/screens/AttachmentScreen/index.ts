export { AttachmentScreen } from './AttachmentScreen';
