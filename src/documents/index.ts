export * from './documentModel';
export {
  createDocumentSharing,
  type DocumentFormat,
  type DocumentSharing,
  type FileType,
  getSender,
} from './documentSharing';
export { formatPlainText } from './formatPlainText';
