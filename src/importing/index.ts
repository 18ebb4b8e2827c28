export { addAttachments, type AttachmentParent } from './addAttachments';
export { ANY_MIME_TYPE } from './fileFormats';
export { createImporter, type Importer } from './importer';
export { getFailureMessage, type ImportFailure, RefusedFilesError } from './importErrors';
export { startIncomingFileImport } from './incomingFiles';
export { pickAttachments, runPickerRequest, startPhotoRecovery } from './photoRecovery';
