import { removeRecordsContract } from '@cuemark/domain';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import { SECRETS } from '../../data/common/environment';
import type { RemovalHook } from '../hooks';
import { removeRecords } from './removeRecords';

export { PURGE_SWEEPS } from './purge';

export function createSyncFunctions(context: ServerContext, removalHooks: readonly RemovalHook[] = []) {
  return {
    removeRecords: createCallable(
      removeRecordsContract,
      (input, { userId }) => removeRecords(context, userId, input, removalHooks),
      { secrets: [SECRETS.mediaToken] },
    ),
  };
}
