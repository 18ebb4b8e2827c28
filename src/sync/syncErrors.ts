import { defineErrors } from '@cuemark/domain';

export const createSyncError = defineErrors({
  merge_too_large: 'Together with the edits from your other device, this is too long. Shorten it to sync it.',
  update_required: 'This was changed by a newer version of Cuemark. Update the app to sync it.',
});
