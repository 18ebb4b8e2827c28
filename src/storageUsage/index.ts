export { measureNonMediaBytes } from './measureNonMediaBytes';
export {
  measureStorageUsage,
  sumAudioBytes,
  type StorageItem,
  type StorageUsage,
} from './measureStorageUsage';
export { removeUploadedAudio } from './removeUploadedAudio';
