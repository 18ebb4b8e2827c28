import { defineErrors } from '@cuemark/domain';

export const createImportError = defineErrors({
  import_empty: 'This file is empty.',
  import_unreadable: "This file couldn't be read. If it's in cloud storage, download it first.",
  import_unsupported:
    "This kind of file can't be imported. Choose audio, an image, a PDF, a Word document or text.",
  import_video: 'This is a video. Export its sound as an audio file, then import that.',
  import_corrupt_audio: 'This audio file is damaged or has no sound in it.',
  import_storage_full: "There isn't enough free space on this device for this file.",
  import_not_attachable: "Audio can't be attached. Import it from the Notes list instead.",
});
