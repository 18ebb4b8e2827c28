import { deleteAccountContract } from '@cuemark/domain';
import { createPublicCallable, requireIdToken } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import type { AccountDeletionHook } from '../hooks';
import { deleteAccount } from './deleteAccount';

export { accountDeletionSweep } from './deleteAccount';

export function createAccountFunctions(
  context: ServerContext,
  deletionHooks: readonly AccountDeletionHook[] = [],
) {
  return {
    // A device that lost the reply repeats the call after its user is deleted.
    deleteAccount: createPublicCallable(
      deleteAccountContract,
      (_input, request) => deleteAccount(context, requireIdToken(request).uid, deletionHooks),
      { timeoutSeconds: 540, secrets: [SECRETS.mediaToken] },
    ),
  };
}
