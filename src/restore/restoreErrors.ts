import { defineErrors } from '@cuemark/domain';

export const createRestoreError = defineErrors({
  restore_not_export: "This file isn't a Cuemark export. Choose a zip that Export everything made.",
  restore_too_large: 'This file is too large. An export holds up to 4 GB, with up to 256 MB of records.',
  restore_needs_space: "There isn't enough free space on this device. An import needs twice its file's size.",
  restore_needs_download: 'Your account is still downloading to this phone. Import once Sync is up to date.',
});
