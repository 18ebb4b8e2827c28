import { deleteAccountContract } from '@cuemark/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../common/callable';
import type { ServerContext } from '../common/context';
import { type AccountDeletionHook, deleteAccount, finishAccountDeletions } from './deleteAccount';

export function createAccountFunctions(
  context: ServerContext,
  deletionHooks: readonly AccountDeletionHook[] = [],
) {
  return {
    deleteAccount: createCallable(
      deleteAccountContract,
      (_input, { userId }) => deleteAccount(context, userId, deletionHooks),
      { timeoutSeconds: 540 },
    ),
    finishAccountDeletions: onSchedule({ schedule: 'every day 04:00', timeoutSeconds: 1800 }, () =>
      finishAccountDeletions(context),
    ),
  };
}
