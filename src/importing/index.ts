export { addAttachments, type AttachmentParent } from './addAttachments';
export { ANY_MIME_TYPE } from './fileFormats';
export { createImporter, type Importer } from './importer';
export { pickAttachments, runPickerRequest, startPhotoRecovery } from './photoRecovery';
