import type { GlobalOptions } from 'firebase-functions/options';
import { accountDeletionSweep, createAccountFunctions } from './features/account';
import { createAnswerRemovalHook, createAssistantFunctions } from './features/assistant';
import { createAuthFunctions } from './features/auth';
import { createBillingFunctions, type PurchaseVerifier } from './features/billing';
import { createCapabilityFunctions } from './features/capabilities';
import type { ServerContext } from './data/common/context';
import { createExtractionFunctions } from './features/extraction';
import { createMaintenanceFunctions } from './features/maintenance';
import { createMediaFunctions } from './features/media';
import {
  createAccountDeletionHook,
  createClientRemovalHook,
  createCommentRemovalHook,
  createOrganizationFunctions,
} from './features/organizations';
import { createProcessingFunctions } from './features/processing';
import { createSupportFunctions } from './features/support';
import { createSyncFunctions, PURGE_SWEEPS } from './features/sync';

export const SWEEPS = [accountDeletionSweep, ...PURGE_SWEEPS];

interface FunctionDependencies {
  context: ServerContext;
  purchaseVerifier: PurchaseVerifier;
  /** Upper bound of the tasks that each processing queue runs at once. */
  maxConcurrentTaskCount: number;
  /** Memory of an instance that runs the speech models. */
  processingMemory?: GlobalOptions['memory'];
}

export function createFunctions({
  context,
  purchaseVerifier,
  maxConcurrentTaskCount,
  processingMemory,
}: FunctionDependencies) {
  const deletionHooks = [createAccountDeletionHook(context)];
  return {
    ...createAuthFunctions(context),
    ...createCapabilityFunctions(),
    ...createAccountFunctions(context, deletionHooks),
    ...createSupportFunctions(context, deletionHooks),
    ...createMediaFunctions(context),
    ...createBillingFunctions(context, purchaseVerifier),
    ...createProcessingFunctions(context, maxConcurrentTaskCount, processingMemory),
    ...createSyncFunctions(context, [
      createClientRemovalHook(context),
      createCommentRemovalHook(context),
      createAnswerRemovalHook(context),
    ]),
    ...createMaintenanceFunctions(context, SWEEPS),
    ...createOrganizationFunctions(context),
    ...createExtractionFunctions(context),
    ...createAssistantFunctions(context),
  };
}
