import { defineErrors } from '@cuemark/domain';

export const createStorageError = defineErrors({
  database_unreadable: "Your data on this device couldn't be read. Nothing has been deleted.",
  database_too_new: 'Your data was saved by a newer version of Cuemark. Update the app to open it.',
  database_closed: "The account changed, so this wasn't saved. Try again.",
  save_failed: "This couldn't be saved. Check that your device has free space and try again.",
});
