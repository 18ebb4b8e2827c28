import { defineErrors, hasErrorCode } from '@cuemark/domain';

const FILE_ERROR_MESSAGES = {
  device_file_unreadable: "The device couldn't read it.",
  device_metadata_invalid: "The device saved its details in a format that Cuemark can't read.",
  device_format_unsupported: "Its audio format isn't supported.",
  device_checksum_mismatch: 'It arrived damaged.',
  device_storage_full: "There isn't enough space on this phone.",
};

export const createBluetoothError = defineErrors({
  device_unreachable: "Couldn't connect. Check that the device is on and nearby, then try again.",
  device_incompatible: "This device isn't compatible with Cuemark.",
  ...FILE_ERROR_MESSAGES,
});

/** True when `error` concerns one file, and the link remains usable for the others. */
export function isFileError(error: unknown): boolean {
  return hasErrorCode(error, 'file_too_large', ...Object.keys(FILE_ERROR_MESSAGES));
}
