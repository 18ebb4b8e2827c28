import { createAccountFunctions } from './features/account';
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
  createFollowUpRemovalHook,
  createOrganizationFunctions,
} from './features/organizations';
import { createProcessingFunctions } from './features/processing';
import { createSyncFunctions, PURGE_SWEEPS } from './features/sync';

interface FunctionDependencies {
  context: ServerContext;
  purchaseVerifier: PurchaseVerifier;
  /** Upper bound of the tasks that each processing queue runs at once. */
  maxConcurrentTaskCount: number;
}

export function createFunctions({ context, purchaseVerifier, maxConcurrentTaskCount }: FunctionDependencies) {
  return {
    ...createAuthFunctions(context),
    ...createCapabilityFunctions(),
    ...createAccountFunctions(context, [createAccountDeletionHook(context)]),
    ...createMediaFunctions(context),
    ...createBillingFunctions(context, purchaseVerifier),
    ...createProcessingFunctions(context, maxConcurrentTaskCount),
    ...createSyncFunctions(context, [createFollowUpRemovalHook(context), createAnswerRemovalHook(context)]),
    ...createMaintenanceFunctions(context, PURGE_SWEEPS),
    ...createOrganizationFunctions(context),
    ...createExtractionFunctions(context),
    ...createAssistantFunctions(context),
  };
}
