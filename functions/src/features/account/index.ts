import { deleteAccountContract } from '@cuemark/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { createPublicCallable, requireIdToken } from '../callable';
import type { ServerContext } from '../../data/common/context';
import type { AccountDeletionHook } from '../hooks';
import { deleteAccount, finishAccountDeletions } from './deleteAccount';

export function createAccountFunctions(
  context: ServerContext,
  deletionHooks: readonly AccountDeletionHook[] = [],
) {
  return {
    // A device that lost the reply repeats the call after its user is deleted.
    deleteAccount: createPublicCallable(
      deleteAccountContract,
      (_input, request) => deleteAccount(context, requireIdToken(request).uid, deletionHooks),
      { timeoutSeconds: 540 },
    ),
    finishAccountDeletions: onSchedule({ schedule: 'every day 04:00', timeoutSeconds: 1800 }, () =>
      finishAccountDeletions(context),
    ),
  };
}
