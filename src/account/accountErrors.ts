import { defineErrors } from '@cuemark/domain';

export const createAccountError = defineErrors({
  recording_in_progress: 'Stop the recording first, then try again.',
  export_needs_space: "There isn't enough free space on this device for the export.",
});
