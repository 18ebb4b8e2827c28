import { AppError, defineErrors } from '@cuemark/domain';
import { getErrorMessage } from '../utils/getErrorMessage';

export const createImportError = defineErrors({
  import_empty: 'This file is empty.',
  import_unreadable: "This file couldn't be read. If it's in cloud storage, download it first.",
  import_unsupported:
    "This kind of file can't be imported. Choose audio, video, subtitles, an image, a PDF, an Office document or text.",
  import_damaged: 'This file is damaged. Download or export it again, then try once more.',
  import_silent_video: 'This video has no sound.',
  import_protected: 'This file has a password. Save a copy without one, then try that.',
  import_subtitles_too_long: 'These subtitles are too long. The limit is 2 MB and 20,000 captions.',
  import_storage_full: "There isn't enough free space on this device for this file.",
  import_not_attachable: "Audio and video can't be attached. Import this from the Notes list instead.",
});

export interface ImportFailure {
  fileName: string;
  error: unknown;
}

export const getFailureMessage = ({ error }: ImportFailure) =>
  getErrorMessage(error, "This file couldn't be saved. Check your free space and try again.");

export class RefusedFilesError extends AppError {
  constructor(readonly failures: readonly ImportFailure[]) {
    super(
      'import_files_refused',
      `failureCount is ${failures.length}`,
      failures.map((failure) => `${failure.fileName}: ${getFailureMessage(failure)}`).join('\n'),
      { cause: failures[0]?.error },
    );
  }
}
