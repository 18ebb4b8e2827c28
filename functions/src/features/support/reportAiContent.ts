import {
  AI_OUTPUT_COLLECTIONS,
  type AiReport,
  createCommonError,
  DAY_MS,
  deriveId,
  getPrivateScope,
  noteSchema,
} from '@cuemark/domain';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { readMessage } from '../../data/assistant/history';
import type { ServerContext } from '../../data/common/context';
import { findRecord } from '../../data/common/findRecord';
import { consumeRateLimit } from '../../data/common/rateLimit';
import { getScopeCollection } from '../../data/common/records';

const RATE_LIMIT = {
  name: 'reportAiContent',
  maxCount: 20,
  windowMs: DAY_MS,
  userMessagePrefix: "You've sent a lot of reports today. You can send more",
};
const REPORT_RETENTION_MS = 90 * DAY_MS;
const MAX_CONTENT_LENGTH = 200_000;

async function readContent(
  firestore: Firestore,
  userId: string,
  { kind, recordId }: AiReport,
): Promise<string> {
  if (kind === 'answer') return (await readMessage(firestore, userId, recordId))?.text ?? '';
  const { scope } = await findRecord(firestore, userId, {
    collection: 'notes',
    recordId,
    schema: noteSchema,
  });
  const snapshots = await Promise.all(
    AI_OUTPUT_COLLECTIONS.map((name) =>
      getScopeCollection(firestore, scope, name).where('noteId', '==', recordId).get(),
    ),
  );
  return snapshots
    .flatMap(({ docs }) => docs)
    .map((output) => JSON.stringify(output.get('content')))
    .join('\n');
}

/** The report is under the user's document, which no rule lets a device read, so it is deleted with the account. */
export async function reportAiContent(
  context: ServerContext,
  userId: string,
  report: AiReport,
): Promise<null> {
  const { firestore, now } = context;
  await consumeRateLimit(context, RATE_LIMIT, userId);
  const content = await readContent(firestore, userId, report);
  if (!content) throw createCommonError('not_found', `${report.kind} ${report.recordId} has no AI content`);
  const reference = getScopeCollection(firestore, getPrivateScope(userId), 'aiReports').doc(
    deriveId(JSON.stringify(report)),
  );
  await reference.set({
    ...report,
    content: content.slice(0, MAX_CONTENT_LENGTH),
    createdAt: now(),
    deleteAt: Timestamp.fromMillis(now() + REPORT_RETENTION_MS),
  });
  warn('AI content was reported', {
    code: 'ai_content_reported',
    reason: report.reason,
    path: reference.path,
  });
  return null;
}
