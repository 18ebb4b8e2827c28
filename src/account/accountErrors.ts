import { defineErrors } from '@cuemark/domain';

export const createAccountError = defineErrors({
  recording_in_progress: 'Stop the recording first, then try again.',
  export_too_large: 'The export would be larger than 4 GB. Share or delete some recordings first.',
  export_needs_space: "There isn't enough free space on this device for the export.",
});
