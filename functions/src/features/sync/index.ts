import { removeRecordsContract } from '@cuemark/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { createCallable } from '../callable';
import type { ServerContext } from '../../data/common/context';
import type { RemovalHook } from '../hooks';
import { purgeExpiredRecords } from './purge';
import { removeRecords } from './removeRecords';

export function createSyncFunctions(context: ServerContext, removalHooks: readonly RemovalHook[] = []) {
  return {
    removeRecords: createCallable(removeRecordsContract, (input, { userId }) =>
      removeRecords(context, userId, input, removalHooks),
    ),
    purgeExpiredRecords: onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 1800 }, () =>
      purgeExpiredRecords(context),
    ),
  };
}
