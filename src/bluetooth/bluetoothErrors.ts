import { defineErrors } from '@cuemark/domain';

export const createBluetoothError = defineErrors({
  device_unreachable: "Couldn't connect. Check that the device is on and nearby, then try again.",
  device_incompatible: "This device isn't compatible with Cuemark.",
  device_metadata_invalid: "Its details couldn't be read.",
  device_format_unsupported: "Its audio format isn't supported.",
  device_checksum_mismatch: 'It arrived damaged.',
  device_storage_full: "There isn't enough space on this phone.",
});
