import { CHUNK_FORMATS } from '@cuemark/domain';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { ServerContext } from '../common/context';
import type { TusGrant } from '../common/mediaServerClient';
import { readPages } from '../common/records';
import {
  CLOSED_SESSION_FIELDS,
  getLiveChunks,
  liveChunkSchema,
  type LiveSession,
  readLiveSession,
} from './liveSessions';

/** At most 19 MB of PCM. */
const CHUNKS_PER_PAGE = 60;

/**
 * Writes the audio that a live session has received to the start of the note's upload, so that the device resumes
 * after it. `fileStart` holds the file's header, which depends on its final length. Resumable.
 */
export async function copyLiveChunks(
  { firestore, mediaServer, now }: ServerContext,
  reference: DocumentReference,
  { grant, sizeBytes, fileStart }: { grant: TusGrant; sizeBytes: number; fileStart: Uint8Array },
): Promise<void> {
  const session = await readLiveSession(reference);
  if (!session || session.storedByteCount === 0 || session.expiresAt <= now()) return;
  const { fileHeaderLength, extractStoredBytes } = CHUNK_FORMATS[session.format];
  if (fileStart.length < fileHeaderLength) return;
  await reference.update(CLOSED_SESSION_FIELDS);

  let offset = await mediaServer.openUpload(grant, sizeBytes);
  async function writeBytes(bytes: Uint8Array, endOffset: number): Promise<void> {
    const startOffset = endOffset - bytes.length;
    if (offset < startOffset || offset >= Math.min(endOffset, sizeBytes)) return;
    const missingBytes = bytes.subarray(offset - startOffset, sizeBytes - startOffset);
    await mediaServer.appendToUpload(grant, offset, missingBytes);
    offset += missingBytes.length;
  }

  await writeBytes(fileStart.subarray(0, fileHeaderLength), fileHeaderLength);
  const query = getLiveChunks(reference)
    .where('endOffset', '>', offset - fileHeaderLength)
    .orderBy('endOffset');
  for await (const page of readPages(query, CHUNKS_PER_PAGE)) {
    const chunks = page.map((document) => liveChunkSchema.parse(document.data()));
    await writeBytes(
      Buffer.concat(chunks.map(({ frames }) => extractStoredBytes(frames))),
      fileHeaderLength + chunks.at(-1)!.endOffset,
    );
  }
  // If the file then fails its checksum, the device's next upload is whole.
  await reference.update({ storedByteCount: 0 } satisfies Partial<LiveSession>);
  await firestore.recursiveDelete(getLiveChunks(reference));
}
