import {
  canTransition,
  createCommonError,
  DAY_MS,
  getPrivateScope,
  groupBy,
  noteSchema,
  type RestoredResults,
  splitTranscript,
  sumValues,
} from '@cuemark/domain';
import type { ServerContext } from '../../data/common/context';
import { consumeRateLimit, type RateLimit } from '../../data/common/rateLimit';
import { addSyncStamp, getScopeCollection, parseRecord } from '../../data/common/records';
import { writeOutputs, writeTranscript } from './writeResults';

const RATE_LIMIT: RateLimit = { name: 'restoreNoteResults', maxCount: 2000, windowMs: DAY_MS };
/** Below Firestore's 1 MiB per document and 10 MiB per commit. */
const MAX_DOCUMENT_BYTES = 1_000_000;
const MAX_TOTAL_BYTES = 4_000_000;

function assertSizeWithinLimits({ noteId, segments, outputs }: RestoredResults): void {
  const sizes = [...splitTranscript(noteId, segments), ...outputs].map((item) =>
    Buffer.byteLength(JSON.stringify(item)),
  );
  const [documentBytes, totalBytes] = [Math.max(...sizes), sumValues(sizes)];
  if (documentBytes > MAX_DOCUMENT_BYTES || totalBytes > MAX_TOTAL_BYTES)
    throw createCommonError(
      'invalid_input',
      `documentBytes ${documentBytes} or totalBytes ${totalBytes} is over its limit`,
    );
}

export async function restoreNoteResults(
  context: ServerContext,
  userId: string,
  results: RestoredResults,
): Promise<null> {
  const { firestore } = context;
  const { noteId, suggestedTitle, segments, outputs } = results;
  assertSizeWithinLimits(results);
  await consumeRateLimit(context, RATE_LIMIT, userId);
  const reference = getScopeCollection(firestore, getPrivateScope(userId), 'notes').doc(noteId);
  await firestore.runTransaction(async (transaction) => {
    const note = parseRecord(noteSchema, await transaction.get(reference));
    if (!note) throw createCommonError('not_found', `${reference.path} does not exist`);
    if (!canTransition(note.status, 'job_started')) return;
    writeTranscript(context, transaction, note, segments);
    for (const drafts of groupBy(outputs, ({ kind, skillId }) => `${kind}/${skillId}`).values())
      writeOutputs(context, transaction, note, drafts, drafts[0]?.skillId);
    transaction.update(reference, addSyncStamp({ status: 'processed', suggestedTitle }));
  });
  return null;
}
