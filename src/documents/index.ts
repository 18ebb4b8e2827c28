export * from './documentModel';
export {
  createDocumentSharing,
  type DocumentFormat,
  type DocumentSharing,
  type FileType,
} from './documentSharing';
export { formatPlainText } from './formatPlainText';
