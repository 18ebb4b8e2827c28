export { addAttachments, type AttachmentParent } from './addAttachments';
export { createImporter, type Importer } from './importer';
export { removeStagedImports } from './storePickedFile';
