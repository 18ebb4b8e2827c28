import { createId } from '@cuemark/domain';
import { dequal } from 'dequal';
import { File, Paths } from 'expo-file-system';
import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
  type ResolvedSharePayload,
} from 'expo-sharing';
import type { PickedFile, Sharing } from '../types';

function toPickedFile({
  value,
  contentUri,
  originalName,
  contentMimeType,
  contentSize,
}: ResolvedSharePayload): PickedFile {
  if (contentUri) {
    // Android reports Java's form of a file URI, which has one slash.
    const uri = contentUri.replace(/^file:\/(?!\/)/, 'file:///');
    return {
      uri,
      fileName: originalName ?? 'Shared file',
      mime: contentMimeType,
      sizeBytes: contentSize ?? 0,
    };
  }
  const textFile = new File(Paths.cache, `${createId()}.txt`);
  textFile.write(value);
  return { uri: textFile.uri, fileName: 'Shared text.txt', mime: 'text/plain', sizeBytes: textFile.size };
}

export const consumeIncomingFiles: Sharing['consumeIncomingFiles'] = async (importFiles) => {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  await importFiles((await getResolvedSharedPayloadsAsync()).map(toPickedFile));
  // Clearing deletes the files on iOS, including those of a share that arrived during the import.
  if (dequal(getSharedPayloads(), payloads)) clearSharedPayloads();
};
