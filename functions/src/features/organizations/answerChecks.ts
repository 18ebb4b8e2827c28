import type { DocumentReference } from 'firebase-admin/firestore';
import { removeInaccessibleAnswers } from '../../data/assistant/history';
import { logFailure } from '../../data/common/logFailure';

export const ANSWER_CHECKS = 'answerChecks';

/** Users whose stored Assistant answers may cite records that they can no longer read. Stored until it has succeeded. */
export interface AnswerCheck {
  orgId: string;
  userIds: string[];
}

/** Never rejects: a failed check stays stored, and the daily job runs it again. */
export async function runAnswerCheck(
  reference: DocumentReference,
  { orgId, userIds }: AnswerCheck,
): Promise<void> {
  try {
    await Promise.all(
      userIds.map((userId) => removeInaccessibleAnswers(reference.firestore, { orgId, userId })),
    );
    await reference.delete();
  } catch (error) {
    logFailure('runAnswerCheck', error, { orgId });
  }
}
