import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import type { FilePicker, PickResult } from '../types';

const PHOTO_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.8,
  // iOS otherwise returns HEIC, which not every Android phone can decode.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function toPickResult({ assets }: ImagePicker.ImagePickerResult): PickResult {
  if (!assets) return { kind: 'cancelled' };
  const files = assets.map((asset) => ({
    uri: asset.uri,
    fileName: asset.fileName ?? 'Photo.jpg',
    mime: asset.mimeType ?? null,
    sizeBytes: asset.fileSize ?? 0,
  }));
  return { kind: 'picked', files };
}

export const expoFilePicker: FilePicker = {
  async pickDocuments({ mimeTypes, allowsMultiple }) {
    // Neither copied nor encoded here: the size limit is checked before any copy.
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: allowsMultiple,
      copyToCacheDirectory: false,
      base64: false,
    });
    if (!assets) return { kind: 'cancelled' };
    const files = assets.map(({ uri, name, mimeType, size }) => ({
      uri,
      fileName: name,
      mime: mimeType ?? null,
      sizeBytes: size ?? 0,
    }));
    return { kind: 'picked', files };
  },
  async pickPhotos({ allowsMultiple }) {
    // The system's picker runs outside the app and needs no permission.
    return toPickResult(
      await ImagePicker.launchImageLibraryAsync({
        ...PHOTO_OPTIONS,
        allowsMultipleSelection: allowsMultiple,
      }),
    );
  },
  async capturePhoto() {
    if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) return { kind: 'permission_denied' };
    return toPickResult(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS));
  },
  async consumePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickResult(result) : { kind: 'cancelled' };
  },
};
