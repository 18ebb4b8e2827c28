import {
  type Attachment,
  attachmentSchema,
  type AttachmentText,
  createMediaError,
  HOUR_MS,
  SECOND_MS,
  type TextStatus,
} from '@cuemark/domain';
import { runWithAllowance } from '../../data/ledgers/allowances';
import { assertEntitled } from '../../data/ledgers/payments';
import type { ServerContext } from '../../data/common/context';
import { findRecord } from '../../data/common/findRecord';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { addSyncStamp, getScopeCollection, isLiveRecord } from '../../data/common/records';
import { ExtractionError } from '../../engines/extraction/extractionError';
import { extractPages } from '../../engines/extraction/extractPages';
import { assertWithinLimit } from '../../engines/extraction/limits';

const RATE_LIMIT = { name: 'extractAttachmentText', maxCount: 300, windowMs: HOUR_MS };
const DOWNLOAD_TIMEOUT_MS = 45 * SECOND_MS;

async function downloadContent(
  { mediaServer }: ServerContext,
  { id, remoteUrl }: Attachment,
): Promise<Uint8Array> {
  if (remoteUrl === null) throw createMediaError('media_not_uploaded', `attachmentId ${id} has no remoteUrl`);
  const response = await fetch(await mediaServer.createDownloadUrl(remoteUrl), {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  try {
    if (!response.ok) {
      throw createMediaError(
        'media_transfer_failed',
        `Download of attachmentId ${id} returned status ${response.status}`,
      );
    }
    assertWithinLimit('sizeBytes', Number(response.headers.get('content-length')));
    return new Uint8Array(await response.arrayBuffer());
  } finally {
    if (!response.bodyUsed) await response.body?.cancel();
  }
}

async function readText(
  context: ServerContext,
  attachment: Attachment,
): Promise<{ textStatus: TextStatus; pages: string[] }> {
  try {
    const pages = await extractPages({
      content: await downloadContent(context, attachment),
      kind: attachment.kind,
    });
    return { textStatus: pages.some(Boolean) ? 'extracted' : 'empty', pages };
  } catch (error) {
    if (error instanceof ExtractionError) return { textStatus: error.code, pages: [] };
    throw error;
  }
}

/** Idempotent. Any entitled reader may ask, because a teammate who added the file may have no plan. */
export async function extractAttachmentText(
  context: ServerContext,
  userId: string,
  attachmentId: string,
): Promise<TextStatus> {
  const { firestore } = context;
  const { record, snapshot, scope } = await findRecord(firestore, userId, {
    collection: 'attachments',
    recordId: attachmentId,
    schema: attachmentSchema,
  });
  await assertEntitled(context, scope, { feature: 'ai' });
  if (record.textStatus !== 'none') return record.textStatus;
  await consumeRateLimit(context, RATE_LIMIT, userId);

  const { textStatus, pages } = await runWithAllowance(context, scope, 'extraction', () =>
    readText(context, record),
  );
  return firestore.runTransaction(async (transaction) => {
    // The attachment can have been removed or moved during the extraction.
    if (!isLiveRecord(await transaction.get(snapshot.ref))) return 'none';
    if (textStatus === 'extracted') {
      const text: AttachmentText = {
        id: attachmentId,
        noteId: record.noteId,
        productId: record.productId,
        pages,
      };
      transaction.set(getScopeCollection(firestore, scope, 'attachmentTexts').doc(attachmentId), text);
    }
    transaction.update(snapshot.ref, addSyncStamp({ textStatus }));
    return textStatus;
  });
}
