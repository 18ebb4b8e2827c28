import { type convertAudioPartContract, createMediaError, DAY_MS } from '@cuemark/domain';
import type { z } from 'zod';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { findMediaRecord } from '../../data/media/mediaRecords';
import { encodePlayablePart } from '../../engines/transcription/audio/encodePlayablePart';
import { readTranscriptionOptions } from '../../engines/transcription/options';

/** 25 hours of audio. Conversion uses no minutes, so this bounds its cost. */
const RATE_LIMIT = { name: 'convertAudioPart', maxCount: 300, windowMs: DAY_MS };

export async function convertAudioPart(
  context: ServerContext,
  userId: string,
  { noteId, partIndex }: z.output<typeof convertAudioPartContract.input>,
) {
  const { remoteUrl } = await findMediaRecord(context.firestore, userId, {
    collection: 'notes',
    recordId: noteId,
  });
  if (remoteUrl === null) throw createMediaError('media_not_uploaded', `noteId ${noteId} has no remoteUrl`);
  await consumeRateLimit(context, RATE_LIMIT, userId);
  const source = { url: await context.mediaServer.createDownloadUrl(remoteUrl) };
  const part = await encodePlayablePart(readTranscriptionOptions().ffmpegPath, source, partIndex);
  return { adtsBase64: part.toString('base64') };
}
