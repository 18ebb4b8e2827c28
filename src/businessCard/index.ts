export * from './businessCardDetails';
export { encodeQrCode } from './encodeQrCode';
export { formatVCard } from './formatVCard';
export { saveBusinessCardDetails, setBusinessCardPhoto } from './updateBusinessCard';
